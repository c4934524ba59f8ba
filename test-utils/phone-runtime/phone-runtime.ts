import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import vm from "node:vm";

import { build, type Plugin } from "esbuild";

import { temporaryFolder } from "../test-diary";

const PACKAGES = path.join(__dirname, "../../node_modules");

/** What V8 has and Hermes has not. */
const TAKE_AWAY = `
  for (const name of ["WebAssembly", "SharedArrayBuffer", "Atomics", "Iterator", "Float16Array", "FinalizationRegistry"]) delete globalThis[name];
  for (const name of ["Segmenter", "PluralRules", "RelativeTimeFormat", "DisplayNames", "ListFormat"]) delete Intl[name];
  const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].keys()));
  for (const name of Object.getOwnPropertyNames(iterators)) delete iterators[name];
  for (const name of ["union", "intersection", "difference", "isSubsetOf", "isDisjointFrom"]) delete Set.prototype[name];
  delete Array.prototype.toSorted; delete Array.fromAsync; delete Promise.try; delete RegExp.escape;
  delete ArrayBuffer.prototype.transfer; delete ArrayBuffer.prototype.transferToFixedLength;
`;

/** Like Metro on a phone, takes a file's `.native` twin, and the build of jschardet that metro.config.js names. */
const phoneFiles: Plugin = {
  name: "phone-files",
  setup({ onResolve }) {
    onResolve({ filter: /^\.|^jschardet$/ }, ({ path: name, resolveDir }) => {
      if (name === "jschardet")
        return {
          path: path.join(PACKAGES, "jschardet/dist/jschardet.esm.min.js"),
        };
      const twin = path
        .resolve(resolveDir, name)
        .replace(/\.js$/, ".native.js");
      return twin.endsWith(".native.js") && existsSync(twin)
        ? { path: twin }
        : undefined;
    });
  },
};

async function programFor(samples: Record<string, Uint8Array | string>) {
  const base64 = (content: Uint8Array | string) =>
    Buffer.from(content).toString("base64");
  const encoded = Object.fromEntries(
    Object.entries(samples).map(([name, content]) => [name, base64(content)]),
  );
  const maps = base64(
    readFileSync(path.join(__dirname, "../../assets/pdf/character-maps.bin")),
  );
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, "read-samples.ts")],
    bundle: true,
    write: false,
    format: "iife",
    platform: "neutral",
    plugins: [phoneFiles],
    // exifreader names these for Node, and its `browser` field has Metro leave them out.
    external: ["fs", "http", "https", "@xmldom/xmldom"],
    conditions: ["react-native"],
    mainFields: ["react-native", "browser", "main"],
    target: "es2020",
    // Hermes mishandles some async functions, which Expo rewrites too.
    supported: {
      "async-await": false,
      "async-generator": false,
      "for-await": false,
      "dynamic-import": false,
    },
    logLevel: "error",
  });
  return `var SAMPLES = ${JSON.stringify(encoded)}, CHARACTER_MAPS = "${maps}";\n${outputFiles[0].text}`;
}

/**
 * Reads files with only a phone's globals: in the Hermes that VOICE_DIARY_HERMES names, or else in a bare V8
 * context. Gives each file's lines, or its error.
 */
export async function readAsOnPhone(
  samples: Record<string, Uint8Array | string>,
) {
  const program = await programFor(samples);
  const hermes = process.env.VOICE_DIARY_HERMES;
  if (hermes) {
    const file = path.join(temporaryFolder(), "program.js");
    writeFileSync(file, program);
    return JSON.parse(
      execFileSync(hermes, ["-w", "-lazy", "-Xes6-block-scoping", file], {
        encoding: "utf8",
        maxBuffer: Infinity,
      }),
    );
  }
  return new Promise((resolve) => {
    const print = (line: string) => resolve(JSON.parse(line));
    vm.runInNewContext(TAKE_AWAY + program, {
      print,
      setTimeout,
      clearTimeout,
      TextEncoder,
      atob,
      btoa,
    });
  });
}
