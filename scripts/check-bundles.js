const fs = require("node:fs");
const path = require("node:path");

const { QUIETLY, ROOT, tool } = require("./setup/shell");

const OUTPUT = path.join(ROOT, "dist/phones");
const PLATFORMS = ["ios", "android"];

const NEEDED = [
  "node_modules/@siteed/sherpa-onnx.rn/",
  "node_modules/@siteed/audio-studio/",
  "node_modules/llama.rn/",
  "src/native/photo-engine/phone.ts",
  "node_modules/expo-sqlite/",
  "src/native/open-device.ts",
];
const BARRED = [
  /^(desktop|e2e|bench|scripts|test-utils|src\/native\/bridge)\//,
  /^(?!node_modules).*(\.(test|web)\.tsx?|\/(node|browser)(-[\w-]+)?\.ts)$/,
  /^node_modules\/(sherpa-onnx-node|node-llama-cpp|onnxruntime-node|sharp|fast-check)\//,
];
/** In megabytes, for each platform. Hermes maps the code at launch, and the assets are fonts, tables and the speech detector. */
const BUDGETS = { code: 22, assets: 7 };
const TEST_ONLY_MODELS = /smollm|whisper-(base|tiny)/i;

function assetBytes(platform) {
  const { fileMetadata } = JSON.parse(
    fs.readFileSync(`${OUTPUT}/metadata.json`, "utf8"),
  );
  const files = new Set(
    fileMetadata[platform].assets.map((asset) => asset.path),
  );
  return [...files].reduce(
    (sum, file) => sum + fs.statSync(path.join(OUTPUT, file)).size,
    0,
  );
}

function faultsOf(platform) {
  const [map] = fs.globSync(`${OUTPUT}/_expo/static/js/${platform}/*.map`);
  const sources = JSON.parse(fs.readFileSync(map, "utf8")).sources.map(
    (source) => source.replace(ROOT, "").replace(/^\//, ""),
  );
  const code = fs.readFileSync(map.replace(/\.map$/, ""), "latin1");
  const sizes = Object.entries({
    code: code.length / 1e6,
    assets: assetBytes(platform) / 1e6,
  });
  const worded = ([part, size]) => `${size.toFixed(1)} MB of ${part}`;
  console.log(
    `${platform}: ${sources.length} modules, ${sizes.map(worded).join(", ")}`,
  );
  return [
    ...sizes
      .filter(([part, size]) => size > BUDGETS[part])
      .map(
        (over) =>
          `has ${worded(over)}, and its budget is ${BUDGETS[over[0]]} MB`,
      ),
    ...NEEDED.filter(
      (part) => !sources.some((source) => source.startsWith(part)),
    ).map((part) => `lacks ${part}`),
    ...sources
      .filter((source) => BARRED.some((rule) => rule.test(source)))
      .map((source) => `holds ${source}`),
    ...(code.match(TEST_ONLY_MODELS)?.slice(0, 1) ?? []).map(
      (name) => `names the test model ${name}`,
    ),
  ].map((fault) => `The ${platform} bundle ${fault}`);
}

/** Exports both phone bundles. Each must hold the phone's engines and nothing of the computer's or the tests', within its budget. */
function checkBundles() {
  process.env.EXPO_OFFLINE = "1";
  tool(
    "expo",
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...["--source-maps", "--output-dir", OUTPUT],
      // Hermes's compiler has no build for Linux on Arm.
      ...(process.platform === "linux" && process.arch !== "x64"
        ? ["--no-bytecode"]
        : []),
    ],
    QUIETLY,
  );
  const faults = PLATFORMS.flatMap(faultsOf);
  if (faults.length) throw new Error(faults.join("\n"));
}

module.exports = { checkBundles };
