// Writes the About screen's list of libraries, by licence.
import { readFileSync, writeFileSync } from "node:fs";

import { SHIPPED_PACKAGES } from "./shipped-packages";

const manifestOf = (folder: string) =>
  JSON.parse(readFileSync(`${folder}/package.json`, "utf8"));

// These name a file in place of a licence.
const READ_FROM_FILE: Record<string, string> = {
  "tiny-segmenter": "BSD-3-Clause",
};

const byLicence: Record<string, string[]> = {};
for (const name of SHIPPED_PACKAGES)
  (byLicence[
    READ_FROM_FILE[name] ?? manifestOf(`node_modules/${name}`).license
  ] ??= []).push(name);
writeFileSync(
  "constants/credits/libraries.json",
  `${JSON.stringify(byLicence, null, 2)}\n`,
);
