import {
  docx,
  importFile,
  japaneseAt,
  latinAt,
  odt,
  pdf,
  pptx,
  wordParagraph,
  xlsx,
  zipOf,
} from "@/test-utils/import-samples/import-samples";
import { openTestDiary } from "@/test-utils/test-diary";
import { withErrorText } from "@/localization";

let diary;
beforeAll(async () => (diary = await openTestDiary()));

const anchored = ({ lines }) =>
  lines.map(({ text, anchor }) => [text, anchor?.number ?? anchor?.name]);
const textsOf = async (name, content) =>
  (await importFile(diary, name, content)).texts;

test("DOCX: pages, tables and footers, without deleted text or the second copy of a text box", async () => {
  const cell = (text) => `<w:tc>${wordParagraph(text)}</w:tc>`;
  const record = await importFile(
    diary,
    "Lease.docx",
    docx(
      `<w:p><w:r><w:t>Rent &amp; e</w:t><w:noBreakHyphen/><w:t>mail</w:t></w:r><w:del><w:r><w:delText>gone</w:delText></w:r></w:del><w:r><w:br w:type="page"/></w:r></w:p>
     <w:p><w:r><w:lastRenderedPageBreak/><w:t>Second page</w:t></w:r></w:p>
     <w:p><mc:Choice>${wordParagraph("Box")}</mc:Choice><mc:Fallback>${wordParagraph("Box")}</mc:Fallback></w:p>
     <w:tbl><w:tr>${cell("Rent")}${cell("")}${cell("900")}</w:tr></w:tbl>`,
      "Draft",
    ),
  );
  expect(record).toMatchObject({
    type: "document",
    title: "Lease",
    createdAt: "2023-04-05T06:07:08.000Z",
  });
  expect(anchored(record)).toEqual([
    ["Rent & e-mail", 1],
    ["Second page", 2],
    ["Box", 2],
    ["Rent |  | 900", 2],
    ["Draft", undefined],
  ]);
});

test("ODT: pages, and a footnote that leaves its sentence whole", async () => {
  const record = await importFile(
    diary,
    "a.odt",
    odt(
      `<text:h>Plan</text:h><text:p><text:soft-page-break/>We<text:s/>leave<text:note><text:note-citation>1</text:note-citation><text:note-body><text:p>By train.</text:p></text:note-body></text:note> at noon.</text:p>`,
    ),
  );
  expect(anchored(record)).toEqual([
    ["Plan", 1],
    ["By train.", 2],
    ["We leave at noon.", 2],
  ]);
});

test("PPTX: slides in the order shown", async () => {
  expect(
    anchored(
      await importFile(
        diary,
        "a.pptx",
        pptx([["Goals"], [], ["Budget", "Risks"]]),
      ),
    ),
  ).toEqual([
    ["Goals", 1],
    ["Budget", 3],
    ["Risks", 3],
  ]);
});

test("XLSX: numbers and dates as the sheet shows them, under a title and empty rows", async () => {
  const rows = [
    ["Costs"],
    [],
    [
      null,
      "東京",
      [1599.9, "#,##0.00"],
      [0.025, "0.0%"],
      null,
      [45376.5, "d-mmm-yy h:mm"],
      0.1 + 0.2,
      4917155501001,
    ],
  ];
  expect(anchored(await importFile(diary, "a.xlsx", xlsx("Q1", rows)))).toEqual(
    [
      ["Costs", "Q1"],
      [
        "| 東京 | 1,599.90 | 2.5% |  | 25-Mar-24 12:00 | 0.3 | 4917155501001",
        "Q1",
      ],
    ],
  );
  expect(
    await textsOf(
      "mac.xlsx",
      xlsx("A", [[[43914, "yyyy-mm-dd"]]], { date1904: true }),
    ),
  ).toEqual(["2024-03-25"]);
});

test.each([
  ["commas", 'Item,Price\n"Tea, green","1,50"\nRice,2'],
  [
    "semicolons and decimal commas",
    "Item;Price\r\nTea, green;1,50\r\nRice;2\r\n",
  ],
  [
    "tabs, old Mac line ends and empty rows",
    "Item\tPrice\r\r\t\rTea, green\t1,50\rRice\t2",
  ],
  [
    "Excel's separator line and a byte order mark",
    "\ufeffsep=;\nItem;Price\nTea, green;1,50\nRice;2",
  ],
  [
    "UTF-16",
    Buffer.from("\ufeffItem\tPrice\nTea, green\t1,50\nRice\t2", "utf16le"),
  ],
])("CSV with %s reads like a clean one", async (_, content) => {
  expect(await textsOf("a.csv", content)).toEqual([
    "Item | Price",
    "Tea, green | 1,50",
    "Rice | 2",
  ]);
});

test("CSV: a title above the header, and a stray quote, lose no rows", async () => {
  expect(
    await textsOf("a.csv", "Prices, March\n\nItem;Price\nTea;1\nRice;2"),
  ).toEqual(["Prices, March", "Item | Price", "Tea | 1", "Rice | 2"]);
  const rows = Array.from(
    { length: 9000 },
    (_, index) => `${index},"a\nb",5" nail`,
  );
  expect(await textsOf("b.csv", rows.join("\n"))).toEqual(
    rows.map((_, index) => `${index} | a b | 5" nail`),
  );
});

test.each([
  [
    "Windows-1252",
    Buffer.from("Mañana iré a la reunión con el señor Muñoz.", "latin1"),
    "Mañana iré a la reunión con el señor Muñoz.",
  ],
  [
    "Shift_JIS",
    Buffer.from("938c8b9e82c589ef8b6382aa82a082e882dc82b7", "hex"),
    "東京で会議があります",
  ],
  [
    "GBK",
    Buffer.from("ced2c3c7c3f7ccecd4dab1b1bea9bfaabbe1", "hex"),
    "我们明天在北京开会",
  ],
  [
    "EUC-KR",
    Buffer.from("b3bbc0cf20bcadbfefbfa1bcad20b8b8b3aabfe4", "hex"),
    "내일 서울에서 만나요",
  ],
  [
    "UTF-8 with a stray zero",
    "Call Zoë at the café.\0\n",
    "Call Zoë at the café.",
  ],
  [
    "a start like a bitmap's",
    "BMW service is on Monday at the café",
    "BMW service is on Monday at the café",
  ],
])("text in %s", async (_, content, text) =>
  expect(await textsOf("a.txt", content)).toEqual([text]),
);

test("text: wrapped lines are joined, and a long paragraph is cut between sentences", async () => {
  const wrapped =
    "The committee met on Tuesday and agreed that the new budget\nwill start in May.\nmilk\neggs";
  expect(await textsOf("a.txt", wrapped)).toEqual([
    wrapped.split("\n", 2).join(" "),
    "milk",
    "eggs",
  ]);
  const sentence = "This sentence is one of very many in a single paragraph.";
  const texts = await textsOf("b.txt", `${sentence} `.repeat(40));
  expect(texts.join(" ")).toBe(Array(40).fill(sentence).join(" "));
  expect(
    texts.every((text) => text.length <= 500 && text.endsWith("paragraph.")),
  ).toBe(true);
});

test("Markdown reads as it is shown", async () => {
  const markdown =
    "# Plan\n\nCall **Ana** about\n[the flat][1] & 1 < 2.\n\n- [x] Pack\n  - Socks\n\n| A | B |\n|---|---|\n| 1 | 2 |\n\n```\na <b>\nc\n```\n\n[1]: https://a.example";
  expect(await textsOf("a.md", markdown)).toEqual([
    "Plan",
    "Call Ana about [the flat][1] & 1 < 2.",
    "☑ Pack",
    "Socks",
    "A | B",
    "1 | 2",
    "a <b>\nc",
    "[1]: https://a.example",
  ]);
});

test("RTF: code pages by font, Unicode, fields and tables, without pictures or styles", async () => {
  const rtf = String.raw`{\rtf1\ansi\ansicpg1252{\fonttbl{\f0 Arial;}{\f1\fcharset128 Mincho;}}{\*\generator x}
Caf\'e9 \{1\} {\f1\'93\'8c\'8b\'9e\'83A}{\pict 00ff}\par
\uc1\u-10179?\u-8704? {\field{\*\fldinst HYPERLINK "x"}{\fldrslt link}}\par
\trowd\intbl Tea\cell 2\cell\row\pard End}`;
  expect(await textsOf("a.rtf", rtf)).toEqual([
    "Café {1} 東京ア",
    "😀 link",
    "Tea | 2",
    "End",
  ]);
});

test("a Japanese PDF with no embedded font gives its text", async () => {
  const record = await importFile(
    diary,
    "a.pdf",
    pdf([
      latinAt(72, 700, "Minutes"),
      "",
      japaneseAt(72, 700, "東京で会議があります"),
    ]),
  );
  expect(anchored(record)).toEqual([
    ["Minutes", 1],
    ["東京で会議があります", 3],
  ]);
});

test.each(["a column at a time", "across the columns"])(
  "PDF: two columns drawn %s read down each column",
  async (order) => {
    const lines = [
      "The committee met on Tuesday morning and",
      "agreed that the budget for the coming year",
      "should be kept at its present level until the re-",
      "view of the building has been finished and",
      "the members have had time to read about it",
      "and to send their questions to the secretary",
      "who will gather them in a single list before",
      "the next meeting is held in the town hall.",
    ];
    const drawn = lines.map((text, index) =>
      latinAt(index < 4 ? 72 : 320, 700 - (index % 4) * 12, text),
    );
    const page =
      order === "across the columns"
        ? [0, 4, 1, 5, 2, 6, 3, 7].map((index) => drawn[index])
        : drawn;
    expect(
      await textsOf(
        "a.pdf",
        pdf([latinAt(250, 740, "Minutes") + page.join("")]),
      ),
    ).toEqual(["Minutes", lines.join(" ").replace("re- view", "review")]);
  },
);

test("a raised digit does not join the number before it", async () => {
  const run = (text, style = "") =>
    `<w:r><w:rPr>${style}</w:rPr><w:t>${text}</w:t></w:r>`;
  const paragraph = `<w:p>${run("10")}${run("2", '<w:vertAlign w:val="superscript"/>')}${run(" by 3")}</w:p>`;
  expect(await textsOf("a.docx", docx(paragraph))).toEqual(["10² by 3"]);
  expect(
    await textsOf(
      "a.pdf",
      pdf(["BT /L 10 Tf 72 700 Td (750) Tj /L 6 Tf 17 4 Td (1) Tj ET"]),
    ),
  ).toEqual(["750¹"]);
});

test("the content decides the kind, not the name", async () => {
  expect(
    await textsOf("photo.jpg", pdf([latinAt(72, 700, "A PDF after all")])),
  ).toEqual(["A PDF after all"]);
  expect(
    await textsOf("attachment", docx(wordParagraph("No extension"))),
  ).toEqual(["No extension"]);
});

describe("a bad file fails, and names the cause", () => {
  const whole = docx(wordParagraph("Some text of a document. ".repeat(50)));
  const compound = (name) =>
    Buffer.concat([
      Buffer.from("d0cf11e0a1b11ae1", "hex"),
      Buffer.alloc(504),
      Buffer.from(name, "utf16le"),
    ]);
  /** Rewrites the size that the archive states for each entry that has `real` bytes. */
  function restated(entries, real, stated) {
    const zip = Buffer.from(entries);
    for (let at = 0; at < zip.length - 4; at++)
      if (zip.readUInt32LE(at) === real) zip.writeUInt32LE(stated, at);
    return zip;
  }
  const spaces = zipOf({ "_chat.txt": " ".repeat(3_000_000) });
  const flipped = Buffer.from(whole);
  flipped[flipped.indexOf("word/document.xml") + 60] ^= 4;

  test.each([
    ["empty.docx", "", "is empty"],
    ["empty.mp3", "", "is empty"],
    ["blank.txt", " \n\n", "has no text"],
    ["blank.docx", docx(wordParagraph("")), "has no text"],
    ["blank.pdf", pdf([""]), "has no text"],
    ["cut.docx", whole.subarray(0, -40), "damaged"],
    ["flipped.docx", flipped, "damaged"],
    [
      "cut.pdf",
      pdf([latinAt(72, 700, "One"), latinAt(72, 700, "Two")]).subarray(0, -400),
      "damaged",
    ],
    ["cut.rtf", "{\\rtf1 Some text", "damaged"],
    [
      "cut.json",
      '{"name": "B", "type": "personal_chat", "id": 1, "messages": [{"text": "a',
      "damaged",
    ],
    ["page.pdf", "<html>Please sign in</html>", "damaged"],
    ["cut.jpg", Buffer.from("ffd8ffe000104a464946", "hex"), "damaged"],
    [
      "locked.odt",
      odt("<text:p>x</text:p>", "<manifest:encryption-data/>"),
      "password-protected",
    ],
    ["locked.xlsx", compound("EncryptedPackage"), "password-protected"],
    ["old.doc", compound("WordDocument"), "older Office file"],
    [
      "program.exe",
      Uint8Array.from({ length: 3000 }, (_, index) => (index * index) % 251),
      "not supported",
    ],
    ["photos.zip", zipOf({ "a.jpg": "x" }), "no chat export"],
    [
      "bomb.zip",
      restated(spaces, 3_000_000, 4_000_000_000),
      "too large when unpacked. The limit is 20 MB",
    ],
    ["understated-bomb.zip", restated(spaces, 3_000_000, 1000), "damaged"],
    [
      "long.pdf",
      pdf(Array(5001).fill("")),
      "too many pages. The limit is 5,000",
    ],
    ["long.txt", "a\n".repeat(500_001), "too much text"],
  ])("%s", async (name, content, cause) => {
    const record = await importFile(await openTestDiary(), name, content);
    expect(withErrorText(record)).toMatchObject({
      status: "failed",
      errorText: expect.stringContaining(cause),
      texts: [],
    });
  });
});
