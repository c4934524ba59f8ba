// Packs the character maps that Chinese, Japanese and Korean PDFs need into the asset that ships in the app.
// Usage: npm pack pdfjs-dist && tar xzf pdfjs-dist-*.tgz && npx tsx scripts/pack-character-maps.ts package/cmaps
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { zipSync } from "fflate";

const folder = process.argv[2];
const maps = readdirSync(folder).map((name) => [
  name,
  readFileSync(path.join(folder, name)),
]);
writeFileSync(
  "assets/pdf/character-maps.bin",
  zipSync(Object.fromEntries(maps), { level: 9, mtime: "2020-01-01" }),
);
