// Writes the About screen's list of libraries, and their licence texts.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { SHIPPED_PACKAGES } from "./shipped-packages";

const read = (file: string) =>
  readFileSync(file, "utf8").replaceAll("\r", "").trim();
const write = (name: string, value: unknown) =>
  writeFileSync(
    `src/constants/credits/${name}.json`,
    `${JSON.stringify(value, null, 2)}\n`,
  );
const filesIn = (folder: string) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => `${folder}/${name}`)
    .sort();

// Keyed by licence for the standard texts, and by package for those that bring their own.
const texts = Object.fromEntries(
  filesIn("scripts/licences").map((file) => [
    path.parse(file).name,
    read(file),
  ]),
);

const libraries = SHIPPED_PACKAGES.map((title) => {
  const folder = `node_modules/${title}`;
  const { license, author } = JSON.parse(read(`${folder}/package.json`));
  const own = filesIn(folder).filter((file) =>
    /\/(licen[cs]e|copying|notice)[^/]*$/i.test(file),
  );
  if (own.length) texts[title] = own.map(read).join("\n\n");
  const holder: string | undefined = author?.name ?? author;
  return {
    title,
    licence: license.replace(/[()]/g, ""),
    holder: own.length ? undefined : holder?.replace(/ [<(].*/, ""),
  };
});

write("libraries", libraries);
write("licence-texts", texts);
