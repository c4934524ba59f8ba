import { globSync, readFileSync } from "node:fs";

import { MESSAGES } from "./i18n";

const PLURAL = /_(zero|one|two|few|many|other)$/;
// The watch's and the widgets' own texts are checked against their native sources.
const NATIVE_TEXTS = /^watch\.(wrist|launch)\./;
const SOURCES = "{app,desktop,plugins,src}/**/*.{ts,tsx,js}";

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );
const placeholdersOf = (text) =>
  [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

const english = new Map(flatten(MESSAGES.en));
const keys = [
  ...new Set([...english.keys()].map((key) => key.replace(PLURAL, ""))),
];

describe.each(Object.keys(MESSAGES))("%s", (language) => {
  const texts = new Map(flatten(MESSAGES[language]));

  test("has every key in every plural form that it needs, and no other key", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const needed = new Set(
      keys.flatMap((key) =>
        english.has(key) ? [key] : forms.map((form) => `${key}_${form}`),
      ),
    );
    expect({
      missing: [...needed].filter((key) => !texts.get(key)?.trim()),
      extra: [...texts.keys()].filter((key) => !needed.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test("has the placeholders of the English", () => {
    const differing = [...texts].filter(([key, text]) => {
      const original = english.get(key.replace(PLURAL, "_other")) ?? text;
      // A singular may spell its number out.
      const compared = (source) =>
        String(
          placeholdersOf(source).filter(
            (name) => !(key.endsWith("_one") && name === "{{count}}"),
          ),
        );
      return compared(text) !== compared(original);
    });
    expect(differing).toEqual([]);
  });
});

test("every key is used", () => {
  const files = [...globSync(SOURCES), ...globSync("app.config.*")].filter(
    (file) => !file.includes(".test."),
  );
  const code = files.map((file) => readFileSync(file, "utf8")).join("\n");
  const templates = [...code.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .split(/\$\{.*?\}/s)
          .map((part) => part.replace(/\W/g, "\\$&"))
          .join("[\\w.-]+")}$`,
      ),
  );
  const isUsed = (key) =>
    code.includes(`"${key}"`) ||
    templates.some((template) => template.test(key));
  expect(keys.filter((key) => !NATIVE_TEXTS.test(key) && !isUsed(key))).toEqual(
    [],
  );
});
