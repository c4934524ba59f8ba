import fs from "node:fs";
import path from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

import texts from "@/localization/en/watch.json";

registerDynamicLanguage({ kotlin, swift });

const ROOT = path.join(__dirname, "..");
const read = (file) => fs.readFileSync(path.join(ROOT, file), "utf8");
const find = (pattern) => fs.globSync(pattern, { cwd: ROOT });

function syntaxErrors(language, source) {
  const errors = [];
  const visit = (node) => {
    const { start, end } = node.range();
    // The parser also recovers by inventing a token, which then has no length.
    const isInvented = start.index === end.index && !node.isNamed();
    if (node.kind() === "ERROR" || isInvented)
      errors.push(
        `line ${start.line + 1}: ${node.text().slice(0, 80) || `missing ${node.kind()}`}`,
      );
    else node.children().forEach(visit);
  };
  visit(parse(language, source).root());
  return errors;
}

test.each([
  ["swift", "struct A { func b( { }"],
  ["swift", "struct A { func b() { }"],
  ["kotlin", "class A { fun b( { }"],
])("the %s parser notices a fault in %s", (language, source) => {
  expect(syntaxErrors(language, source)).not.toEqual([]);
});

test.each(find("{targets,modules,plugins}/**/*.{swift,kt}"))(
  "%s parses",
  (file) => {
    expect(
      syntaxErrors(file.endsWith(".kt") ? "kotlin" : "swift", read(file)),
    ).toEqual([]);
  },
);

test("the watch, the widgets and the shortcuts use exactly the texts that exist for them", () => {
  const sources = find("targets/**/*.{swift,xml}").map(read).join("\n");
  const used = [
    ...sources.matchAll(/(?:"|@string\/)(wrist|launch)[._](\w+)"/g),
  ].map(([, group, name]) => `${group}.${name}`);
  const existing = ["wrist", "launch"].flatMap((group) =>
    Object.keys(texts[group]).map((name) => `${group}.${name}`),
  );
  expect(new Set(used)).toEqual(new Set(existing));
});

test("the Siri intent and the Android shortcut leave the note that the app looks for", () => {
  const [, note] = /REQUEST = "(\w+)"/.exec(
    read("src/native/record-request/record-request.ts"),
  );
  expect(read("targets/widget/_shared/RecordIntent.swift")).toContain(
    `"${note}"`,
  );
  expect(read("targets/android/RecordActivity.kt")).toContain(`"${note}"`);
});
