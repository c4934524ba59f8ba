import {
  docx,
  japaneseAt,
  latinAt,
  odt,
  pdf,
  pptx,
  scanOf,
  wordParagraph,
  xlsx,
  zipOf,
} from "@/test-utils/import-samples/import-samples";
import { readAsOnPhone } from "@/test-utils/phone-runtime/phone-runtime";

test("every reader runs with only a phone's globals", async () => {
  const scan = await scanOf("Scan");
  const samples = {
    "a.docx": [docx(wordParagraph("Café 東京")), "Café 東京"],
    "a.xlsx": [
      xlsx("A", [
        [
          [1599.9, "#,##0.00"],
          [45376, "d-mmm-yy"],
        ],
      ]),
      "1,599.90 | 25-Mar-24",
    ],
    "a.pptx": [pptx([["Goals"]]), "Goals"],
    "a.odt": [odt("<text:p>Plan</text:p>"), "Plan"],
    "a.rtf": [String.raw`{\rtf1\ansicpg932 \'93\'8c\'8b\'9e}`, "東京"],
    "a.csv": ["a;1,5\n", "a | 1,5"],
    "a.md": ["# *Plan*", "Plan"],
    "shift-jis.txt": [
      Buffer.from("938c8b9e82c589ef8b6382aa82a082e882dc82b7", "hex"),
      "東京で会議があります",
    ],
    "utf-16.txt": [Buffer.from("\ufeff내일 봐요", "utf16le"), "내일 봐요"],
    "chat.zip": [
      zipOf({ "_chat.txt": "[25/03/2024, 9:15:00\u202fPM] Ana: Hello" }),
      "Hello",
    ],
    "latin.pdf": [pdf([latinAt(72, 700, "Minutes")]), "Minutes"],
    "japanese.pdf": [pdf([japaneseAt(72, 700, "東京で会議")]), "東京で会議"],
    "scan.pdf": [pdf([scan]), `A scan of ${scan.width} by ${scan.height}`],
  };
  const each = (pick) =>
    Object.fromEntries(
      Object.entries(samples).map(([name, sample]) => [name, pick(sample)]),
    );
  expect(await readAsOnPhone(each(([content]) => content))).toEqual(
    each(([, text]) => [text]),
  );
});
