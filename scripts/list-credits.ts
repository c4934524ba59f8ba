// Writes the About screen's list of libraries, by licence.
import { readFileSync, writeFileSync } from "node:fs";

import { SHIPPED_PACKAGES } from "./shipped-packages";

const manifestOf = (folder: string) =>
  JSON.parse(readFileSync(`${folder}/package.json`, "utf8"));

const byLicence: Record<string, string[]> = {};
for (const name of SHIPPED_PACKAGES)
  (byLicence[manifestOf(`node_modules/${name}`).license] ??= []).push(name);
writeFileSync(
  "src/constants/credits/libraries.json",
  `${JSON.stringify(byLicence, null, 2)}\n`,
);
