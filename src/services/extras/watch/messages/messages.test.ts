import fs from "node:fs";
import path from "node:path";

import examples from "./examples.json";
import * as formats from "./messages";

const swift = fs.readFileSync(
  path.join(__dirname, "../../../../../targets/watch/Messages.swift"),
  "utf8",
);
const bodyOf = (name) =>
  new RegExp(`^(?:struct|enum) ${name}: .*\\{\\n([^}]*)`, "m").exec(swift)[1];

/** Each field with its JSON type, and a question mark where it may be absent. */
function swiftFields(name) {
  const types = { Int: "number", Bool: "boolean" };
  const fields = [
    ...bodyOf(name).matchAll(/var (\w+)(?:: (\S+?)(\?)?$| = )/gm),
  ];
  return Object.fromEntries(
    fields.map(([, field, type = "Int", optional = ""]) => [
      field,
      (type.startsWith("[") ? "array" : (types[type] ?? "string")) + optional,
    ]),
  );
}

function zodFields(format) {
  const shapes = (format.options ?? [format]).map(({ shape }) => shape);
  const fields = shapes.flatMap(Object.entries).map(([field, rule]) => {
    const { type, value } = rule.type === "optional" ? rule.unwrap() : rule;
    const jsonType = { literal: typeof value, enum: "string" }[type] ?? type;
    const always = shapes.every(
      (shape) => shape[field] && shape[field].type !== "optional",
    );
    return [field, jsonType + (always ? "" : "?")];
  });
  return Object.fromEntries(fields);
}

test.each([...swift.matchAll(/^struct (\w+)/gm)].map(([, name]) => name))(
  "%s has the same fields and types in Swift and TypeScript",
  (name) => expect(swiftFields(name)).toEqual(zodFields(formats[name])),
);

test("Swift and TypeScript agree on the version, the kinds and the purposes", () => {
  const cases = (name) => /case (.*)/.exec(bodyOf(name))[1].split(", ");
  expect(swift).toContain(`let messageVersion = ${formats.MESSAGE_VERSION}\n`);
  expect(cases("Purpose")).toEqual(formats.Purpose.options);
  expect(cases("RequestKind")).toEqual(
    formats.Request.options.map(({ shape }) => shape.kind.value),
  );
});

test.each(Object.entries(examples))(
  "the examples of %s read back whole, and not under another version",
  (name, messages) => {
    for (const message of messages) {
      expect(formats.unpack(formats[name], JSON.stringify(message))).toEqual(
        message,
      );
      expect(
        formats.unpack(
          formats[name],
          JSON.stringify({ ...message, version: 2 }),
        ),
      ).toBeNull();
      expect(Object.keys(swiftFields(name))).toEqual(
        expect.arrayContaining(Object.keys(message)),
      );
    }
  },
);
