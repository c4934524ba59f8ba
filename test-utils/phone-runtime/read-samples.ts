import "./globals";

import { fromBase64 } from "@exodus/bytes/base64.js";

import type { Picture } from "@/native";
import {
  openSource,
  type ReaderDeps,
} from "@/services/imports/readers/open-source";
import { linesOf } from "@/services/imports/readers/source";
import type { DiaryRecord } from "@/services/database";

/** Files by name, in Base64. */
declare const SAMPLES: Record<string, string>;
declare const CHARACTER_MAPS: string;
declare function print(line: string): void;

async function read(name: string, bytes: Uint8Array) {
  const deps = {
    files: {
      size: async () => bytes.length,
      read: async (_: string, offset = 0, length = Infinity) =>
        bytes.slice(offset, offset + length),
    },
    system: {
      now: () => new Date(),
      timeZone: () => "UTC",
      locales: () => ["en-US"],
    },
    device: { bundledAssets: { read: async () => fromBase64(CHARACTER_MAPS) } },
    ai: {
      ocr: async ({ width, height }: Picture) => [
        `A scan of ${width} by ${height}`,
      ],
    },
  };
  const source = await openSource(
    deps as unknown as ReaderDeps,
    { sourcePath: name } as DiaryRecord,
    true,
  );
  return (await linesOf(source)).map(({ text }) => text);
}

void (async () => {
  const results: Record<string, unknown> = {};
  for (const [name, content] of Object.entries(SAMPLES))
    results[name] = await read(name, fromBase64(content)).catch(
      (error: Error) => [error.message, error.cause].filter(Boolean).join(" "),
    );
  print(JSON.stringify(results));
})();
