import fc from "fast-check";

import { docx, wordParagraph, xlsx } from "@/test-utils/import-samples/office";

import { segmentLines } from "../read-job/segment-lines";

import { readZipFile } from "./archive/zip-file";
import { linesOf } from "./source";
import { readTextFile } from "./text/text-file";

const system = {
  now: () => new Date("2026-06-15T12:00:00Z"),
  locales: () => ["en-GB"],
  timeZone: () => "UTC",
};

async function read(content, extension) {
  const files = {
    read: async (_, offset, length) => content.slice(offset, offset + length),
  };
  const source =
    typeof content === "string"
      ? await readTextFile(Buffer.from(`\ufeff${content}`), extension, system)
      : await readZipFile({ files, system, extension, bytes: content.length });
  return segmentLines(await linesOf(source));
}

/** Each "§" becomes a word of its own: Aw1z, Aw2z and so on. */
function planted(template) {
  const words = [];
  const text = template.replaceAll("§", () => {
    words.push(`Aw${words.length + 1}z`);
    return words.at(-1);
  });
  return { text, words };
}

const keepsEveryWord = (templates, extension) =>
  fc.assert(
    fc.asyncProperty(templates, async (template) => {
      const { text, words } = planted(template);
      const found = (await read(text, extension))
        .map((line) => `${line.sender ?? ""} ${line.text}`)
        .join(" ");
      expect(found.match(/Aw\d+z/g) ?? []).toEqual(words);
    }),
    { seed: 18, numRuns: 300 },
  );

const mixOf = (...pieces) =>
  fc
    .array(fc.constantFrom("§ ", "§", "\n", ...pieces), {
      maxLength: 60,
      size: "max",
    })
    .map((parts) => parts.join(""));

test("a text keeps every word, in order", () =>
  keepsEveryWord(
    mixOf(
      "\r",
      "\r\n",
      "\f",
      "\v",
      "\t",
      ". ",
      "。",
      "😀",
      "x".repeat(180),
      "03/04/2025 10:00 - ",
      ": ",
    ),
    "txt",
  ));

test("Markdown keeps every word, in order", () =>
  keepsEveryWord(
    mixOf(
      ...'\n\n,# ,> ,- ,1. ,7) ,    ,*,**,_,~~,`,\n```,\n~~~,[,],(,),![,](,]: ,<,>,<script>,<title>,<!--,-->,|,\n|-|-|\n,\n---\n,",\\,&,[^1]'.split(
        ",",
      ),
      "[§](§ '§')",
      ">".repeat(120),
    ),
    "md",
  ));

test("a CSV file keeps every word, in order, however it is quoted", () =>
  keepsEveryWord(
    mixOf(",", ",", ";", "\t", '"', '""', "|", "\r\n", "1,5"),
    "csv",
  ));

test.each([
  ["WhatsApp", "", (day, time) => `${day}/03/2025, ${time} - `, ": "],
  [
    "WhatsApp for iOS",
    "",
    (day, time) => `[${day}/03/2025, ${time}:00] `,
    ": ",
  ],
  [
    "LINE",
    "[LINE] Chat history with Ana\n\n2025/03/13(Thu)\n",
    (_, time) => `${time}\t`,
    "\t",
  ],
  ["KakaoTalk", "", (day, time) => `2025년 3월 ${day}일 ${time}, `, " : "],
])("a %s chat keeps every word, in order", (_, heading, stamp, colon) => {
  const row = fc
    .tuple(
      fc.option(
        fc.tuple(
          fc.constantFrom(13, 14, 28, 99),
          fc.constantFrom("09:05", "21:40"),
        ),
        { freq: 4 },
      ),
      fc.constantFrom(
        ...["Ana", "Ben", "Ana", "§"].map((name) => name + colon),
        "",
      ),
      fc.constantFrom(
        "§",
        "§ §:",
        '"§',
        '§"',
        "§: §",
        "2025/03/14",
        "",
        "Ben left",
      ),
    )
    .map(
      ([time, sender, text]) => (time ? stamp(...time) : "") + sender + text,
    );
  const chats = fc.array(row, { maxLength: 20, size: "max" });
  return keepsEveryWord(
    chats.map((rows) => heading + rows.join("\n")),
    "txt",
  );
});

const quoted = (cell) =>
  /[",;\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
const rowsOf = (row, cell) => (rows) =>
  rows.map((cells) => row(cells.map(cell).join(""))).join("");
const oneRow = (cell) => cell.replace("\n", " ");

const TABLE_WRITERS = {
  csv: (rows) => rows.map((row) => row.map(quoted).join(",")).join("\n"),
  tsv: (rows) => rows.map((row) => row.map(quoted).join("\t")).join("\r\n"),
  md: (rows) =>
    rows
      .map((row) => `| ${row.map(oneRow).join(" | ")} |`)
      .toSpliced(1, 0, "|---|")
      .join("\n"),
  html: rowsOf(
    (cells) => `<tr>${cells}</tr>`,
    (cell) => `<td>${cell}</td>`,
  ),
  xlsx: (rows) =>
    xlsx(
      "A",
      rows.map((row) => row.map((cell) => cell || null)),
    ),
  docx: (rows) =>
    docx(
      rowsOf(
        (cells) => `<w:tr>${cells}</w:tr>`,
        (cell) => `<w:tc>${wordParagraph(cell)}</w:tc>`,
      )(rows),
    ),
};

test.each(Object.entries(TABLE_WRITERS))(
  "a table's values stay under their headings: %s",
  (extension, write) => {
    const cell = fc.constantFrom(
      "",
      "",
      "",
      "Tea",
      "12,50",
      '55" TV',
      "a; b",
      "one\ntwo",
    );
    const tables = fc
      .constantFrom(2, 3, 25)
      .chain((width) =>
        fc.array(fc.array(cell, { minLength: width, maxLength: width }), {
          minLength: 1,
        }),
      );
    return fc.assert(
      fc.asyncProperty(tables, async (body) => {
        const rows = [body[0].map((_, column) => `H${column}`), ...body];
        const found = (await read(write(rows), extension)).map(({ text }) => {
          const cells = text.split("|");
          return rows[0].map((_, column) => cells[column]?.trim() ?? "");
        });
        expect(found).toEqual(
          rows.filter((row) => row.some(Boolean)).map((row) => row.map(oneRow)),
        );
      }),
      { seed: 18, numRuns: 30 },
    );
  },
);
