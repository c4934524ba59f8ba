// Writes the About screen's list of libraries, by licence.
import { readFileSync, writeFileSync } from "node:fs";

const manifestOf = (folder: string) =>
  JSON.parse(readFileSync(`${folder}/package.json`, "utf8"));

const byLicence: Record<string, string[]> = {};
for (const name of Object.keys(manifestOf(".").dependencies))
  (byLicence[manifestOf(`node_modules/${name}`).license] ??= []).push(name);
writeFileSync(
  "constants/credits/libraries.json",
  `${JSON.stringify(byLicence, null, 2)}\n`,
);
