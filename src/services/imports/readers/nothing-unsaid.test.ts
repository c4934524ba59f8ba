import { unzipSync } from "fflate";

import { errorTextOf } from "@/localization";
import {
  docx,
  importFile,
  latinAt,
  odt,
  pdf,
  scanOf,
  wordParagraph,
  zipOf,
} from "@/test-utils/import-samples/import-samples";
import { openTestDiary } from "@/test-utils/test-diary";

let diary;
beforeAll(async () => (diary = await openTestDiary()));

const latin1 = (text) => Buffer.from(text, "latin1");
const related = (type, target) =>
  `<Relationship Id="${target}" Type="x/${type}" Target="${target}"/>`;
const cell = (text, properties = "") =>
  `<w:tc><w:tcPr>${properties}</w:tcPr>${wordParagraph(text)}</w:tc>`;

// prettier-ignore
test.each([
  ["a log with labels", "a.txt", "02/05/2025 07:00 - Swam\n02/05/2025 13:00 - Vet: all well\n03/05/2025 08:00 - Rain", null],
  ["page and line breaks", "a.txt", "end\fstart", ["end\nstart"]],
  ["colour codes", "a.txt", "\x1b[32mDone\x1b[0m", ["Done"]],
  ["a pound sign", "a.csv", latin1("Fare,Cost\nBus,£2"), ["Fare | Cost", "Bus | £2"]],
  ["a few accents", "a.txt", latin1("Thé à 5h chez Noé"), ["Thé à 5h chez Noé"]],
  ["a stray quote", "a.csv", 'A,B\n"big" box,1\n"open,2\n"c, d",3', ["A | B", '"big" box | 1', '"open | 2', "c, d | 3"]],
  ["one column of amounts", "a.csv", "Summe\n7,25\n1.000,10 €", null],
  ["an empty first column", "a.csv", ",,A,B\n,,,2", ["A | B", "| 2"]],
  ["tags as words", "a.md", "Add a <style> tag.\n\nThen 2*3*4.", ["Add a <style> tag.", "Then 2*3*4."]],
  ["numbers, struck words and links", "a.md", "2001. Moved.\n\n~~Lunch~~ [map](https://a.example)", ["2001. Moved.", "~~Lunch~~ map (https://a.example)"]],
  ["merged cells", "a.html", "<table><tr><td rowspan=2>A<td colspan=2>B<td>C<tr><td>1<td>2<td>3</table>", ["A | B |  | C", "| 1 | 2 | 3"]],
  ["a numbered list", "a.html", "<ol start=3 type=a><li><p>Pay</p><li><s>Sign</s></ol>", ["c. Pay", "d. ~~Sign~~"]],
  ["merged cells", "a.docx", docx(`<w:tr>${cell("A", '<w:gridSpan w:val="2"/>')}${cell("B")}</w:tr><w:tr><w:trPr><w:gridBefore w:val="2"/></w:trPr>${cell("9")}</w:tr>`), ["A |  | B", "|  | 9"]],
  ["struck words", "a.docx", docx("<w:p><w:r><w:rPr><w:strike/></w:rPr><w:t>Monday</w:t></w:r><w:r><w:t> Friday</w:t></w:r></w:p>"), ["~~Monday~~ Friday"]],
  ["struck words", "a.rtf", String.raw`{\rtf1 {\strike Mon\'64ay} Friday \deleted gone\deleted0 stays}`, ["~~Monday~~ Friday stays"]],
  ["empty cells", "a.pdf", pdf([[["Item", "Paid", "Owed"], ["Fuel", "", "40"], ["", "15", ""], ["Ferry", "90", ""]].flatMap((row, y) => row.map((text, x) => latinAt(72 + 120 * x, 700 - 15 * y, text))).join("")]), ["Item | Paid | Owed", "Fuel |  | 40", "| 15", "Ferry | 90"]],
  ["merged cells", "a.odt", odt("<table:table-row><table:table-cell><text:p>A</text:p></table:table-cell><table:covered-table-cell/><table:table-cell><text:p>B</text:p></table:table-cell></table:table-row>"), ["A |  | B"]],
  ["a numbered list", "b.odt", odt('<text:list-style style:name="L"><text:list-level-style-number text:level="1" style:num-format="I" style:num-suffix="."/></text:list-style><text:list text:style-name="L"><text:list-item><text:p>One</text:p></text:list-item><text:list-item><text:p>Two</text:p></text:list-item></text:list>'), ["I. One", "II. Two"]],
])("%s in %s", async (_, name, content, texts) => {
  expect(await importFile(diary, name, content)).toMatchObject({
    type: "document",
    problem: null,
    texts: texts ?? content.split("\n"),
  });
});

test("an accent far into a file is read, and bytes that fit no encoding are named", async () => {
  const start = `${"Nothing odd here. ".repeat(25)}\n`.repeat(500);
  const late = await importFile(
    diary,
    "a.txt",
    latin1(`${start}Café in Zürich`),
  );
  expect(late.texts.at(-1)).toBe("Café in Zürich");
  const mixed = Buffer.concat([
    Buffer.from("\ufeffZoë\n"),
    latin1("Café noir"),
  ]);
  expect(errorTextOf(await importFile(diary, "b.txt", mixed))).toContain(
    "Some characters could not be read",
  );
});

test("Markdown full of unclosed emphasis is read", async () => {
  const { texts } = await importFile(diary, "a.md", "_b\n".repeat(40_000));
  expect(texts.join(" ").split(" ")).toHaveLength(40_000);
});

test("Word's clauses get their numbers, from a paragraph or from its style", async () => {
  const level = (at, format, pattern) =>
    `<w:lvl w:ilvl="${at}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${pattern}"/></w:lvl>`;
  const clause = (properties, text) =>
    `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
  const outer = '<w:pStyle w:val="Clause"/>';
  const inner = '<w:numPr><w:ilvl w:val="1"/><w:numId w:val="4"/></w:numPr>';
  const file = zipOf({
    "_rels/.rels": related("officeDocument", "word/document.xml"),
    "word/_rels/document.xml.rels":
      related("numbering", "numbering.xml") + related("styles", "styles.xml"),
    "word/styles.xml":
      '<w:style w:styleId="Clause"><w:numId w:val="4"/></w:style>',
    "word/numbering.xml": `<w:abstractNum w:abstractNumId="0">${level(0, "decimal", "%1.")}${level(1, "lowerLetter", "%1(%2)")}</w:abstractNum>
      <w:num w:numId="4"><w:abstractNumId w:val="0"/></w:num>`,
    "word/document.xml": [outer, inner, inner, "", outer, inner]
      .map((place) => clause(place, "Text"))
      .join(""),
    "word/media/image1.png": "x",
  });
  const record = await importFile(diary, "a.docx", file);
  expect(record.texts).toEqual([
    "1. Text",
    "1(a) Text",
    "1(b) Text",
    "Text",
    "2. Text",
    "2(a) Text",
  ]);
  expect(errorTextOf(record)).toContain("pictures, charts and media");
});

test("a workbook's comments and formulas are read, and its hidden sheet is named", async () => {
  const sheet = (name, state) =>
    `<sheet name="${name}" state="${state}" r:id="${name}.xml"/>`;
  const file = zipOf({
    "_rels/.rels": related("officeDocument", "xl/workbook.xml"),
    "xl/workbook.xml": sheet("Rota", "visible") + sheet("Wages", "hidden"),
    "xl/_rels/workbook.xml.rels":
      related("worksheet", "Rota.xml") + related("worksheet", "Wages.xml"),
    "xl/Rota.xml":
      '<row><c r="B1"><v>4</v></c><c r="C1"><f>B1*2</f><v/></c></row>',
    "xl/_rels/Rota.xml.rels": related("comments", "comments.xml"),
    "xl/comments.xml":
      '<comment ref="B1"><text><t>Ask Ben</t></text></comment>',
    "xl/Wages.xml": "<row><c><v>5000</v></c></row>",
  });
  const record = await importFile(diary, "a.xlsx", file);
  expect(record.texts).toEqual(["4 | =B1*2", "B1: Ask Ben"]);
  expect(errorTextOf(record)).toBe("Hidden sheets that were left out: Wages.");
});

const said = ({ lines }) => lines.map(({ sender, text }) => [sender, text]);

test("a chat keeps the dated lines inside a message, and a notice that it does not know", async () => {
  const plan =
    "the plan\n20/05/2025, 08:00 - Ferry: pier 2\n21/05/2025, 09:00 - Ben left";
  const unknown = "14/05/2025, 18:03 - Cas heeft de groep verlaten";
  const chat = [
    `14/05/2025, 18:00 - Ana: ${plan}`,
    "14/05/2025, 18:01 - Ben: fine",
    "14/05/2025, 18:02 - Ana added Cas",
    unknown,
    "14/05/2025, 18:04 - Ana: good",
  ].join("\n");
  const record = await importFile(
    diary,
    "a.zip",
    zipOf({ "_chat.txt": chat, "1.opus": "x" }),
  );
  expect(said(record)).toEqual([
    ["Ana", plan],
    ["Ben", "fine"],
    [undefined, unknown],
    ["Ana", "good"],
  ]);
  expect(errorTextOf(record)).toContain("Attachments that were not read: 1.");
});

test.each([
  ["a label with nothing after it", "Things to pack:"],
  ["a long list of names", `Ana added ${"Ben, ".repeat(50)}and others`],
  ["a year that has not come", "x\n14/05/2325, 18:00 - Ana: soon"],
])("a chat keeps %s", async (_, text) => {
  const rows = ["Ana: a", "Ben: b", text, "Ana: c"].map(
    (row) => `14/05/2025, 18:00 - ${row}`,
  );
  const { lines } = await importFile(
    await openTestDiary(),
    "a.txt",
    rows.join("\n"),
  );
  expect(lines[2]).toMatchObject({ text: rows[2], sentDay: "2025-05-14" });
});

test("a LINE message keeps its timed lines, and a lone quote swallows no others", async () => {
  const chat =
    '2025/05/15(Thu)\n09:00\tAna\t"trains\n10:15\tYork\n2025/05/16\n11:40\tLeeds"\n09:01\tBen\t"so\n09:02\tAna\t5"';
  expect(said(await importFile(diary, "a.txt", chat))).toEqual([
    ["Ana", "trains\n10:15\tYork\n2025/05/16\n11:40\tLeeds"],
    ["Ben", '"so'],
    ["Ana", '5"'],
  ]);
});

test("a Korean chat with decomposed letters and no-break spaces is a chat", async () => {
  const chat =
    "민수 님과 카카오톡 대화\n2025년 6월 25일 오후 1:30, 민수 : 안녕";
  const record = await importFile(
    diary,
    "chat.txt",
    chat.normalize("NFD").replaceAll(" ", "\u00a0"),
  );
  expect([record.title, said(record)]).toEqual(["민수", [["민수", "안녕"]]]);
});

test("a chat stamped in Arabic digits is a chat", async () => {
  const { lines } = await importFile(
    diary,
    "a.txt",
    "\u200f٢٥\u200f/٦\u200f/٢٠٢٥، ١:٣٠ م - نور: الغرفة ٣",
  );
  expect(lines).toMatchObject([
    { sender: "نور", text: "الغرفة ٣", sentDay: "2025-06-25" },
  ]);
});

test.each([
  [
    "headings",
    "a.csv",
    "Debit,Credit,Memo\nThu,Fri,Sat\n40,,Rent paid for the flat",
    ["en", "en", "en"],
  ],
  [
    "fillers",
    "a.txt",
    "We could make the case from rubber.\nOh dear. Yeah, mm-hmm.\nSolar cell. No",
    ["en", "en", "en"],
  ],
  [
    "a foreign line",
    "a.txt",
    "We could make the case from rubber, as we said before.\nNos vemos en la plaza",
    ["en", "es"],
  ],
  [
    "vowel marks",
    "a.txt",
    "كَتَبَ الْوَلَدُ رِسَالَةً طَوِيلَةً إِلَى صَدِيقِهِ.\nתּוֹדָה רַבָּה לְךָ",
    ["ar", "he"],
  ],
])("the language of lines with %s", async (_, name, content, langs) => {
  const { lines } = await importFile(diary, name, content);
  expect(lines.map(({ lang }) => lang)).toEqual(langs);
});

test.each([
  [
    "export.zip",
    zipOf({
      "manifest.json": "{}",
      "diary.json": "{}",
      "a/files/source.txt": "x",
    }),
    "Restore from an export",
  ],
  [
    "spans.html",
    `<table>${"<tr><td rowspan=9999 colspan=16000>".repeat(500)}`,
    "too much text",
  ],
  ["row.csv", "1,".repeat(600_000), "row of the table is too long"],
  ["deep.html", "<div>".repeat(5000), "damaged"],
  ["deep.rtf", `{\\rtf1${"{".repeat(5000)}`, "damaged"],
])("%s is refused", async (name, content, cause) => {
  expect(errorTextOf(await importFile(diary, name, content))).toContain(cause);
});

test.each([
  ["is empty", ""],
  [
    "stops halfway",
    `<w:document><w:body>${wordParagraph("Dear Ana,")}<w:p><w:r><w:t>the`,
  ],
])("a document whose main part %s is refused as damaged", async (_, body) => {
  const parts = unzipSync(docx("", wordParagraph("Page 1")));
  const file = zipOf({ ...parts, "word/document.xml": body });
  const record = await importFile(diary, "a.docx", file);
  expect([record.status, record.problem.code]).toEqual([
    "failed",
    "imports.error.damaged",
  ]);
});

test("a picture beside a PDF's text is named", async () => {
  const beside = latinAt(72, 700, "The plan of the garden");
  const file = pdf([{ ...(await scanOf("Shed")), beside }]);
  const record = await importFile(diary, "a.pdf", file);
  expect(record.texts).toEqual(["The plan of the garden"]);
  expect(errorTextOf(record)).toContain("pictures");
});
