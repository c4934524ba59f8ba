import { docx, odt, pptx, wordParagraph, xlsx, zipOf } from "./office";
import { latinAt, pdf } from "./pdf";

const WORDS =
  "we agreed that the new budget will start in May and Ana should call the bank about our lease before next week".split(
    " ",
  );

/** The same sentence for the same number, and seldom one twice. */
const sentence = (number: number, words = 12) =>
  `Item ${number} ${Array.from({ length: words }, (_, index) => WORDS[(number * 7 + index * (1 + (number % 5))) % WORDS.length]).join(" ")}.`;

const many = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));
const paragraphs = (count: number, wrap: (text: string) => string) =>
  many(count, (index) => wrap(sentence(index, 40))).join("");
const sentAt = (index: number) =>
  new Date(Date.UTC(2021, 0, 13) + index * 3_600_000).toISOString();

const whatsApp = (count: number) =>
  many(
    count,
    (index) =>
      `${sentAt(index).replace(/^(\d+)-(\d+)-(\d+)T(.{5}).*/, "$3/$2/$1, $4")} - P${index % 4}: ${sentence(index, index % 12)}`,
  ).join("\n");

/** Each format at a usual size, times `scale`. */
export const SIZED_SAMPLES: Record<
  string,
  { usual: string; make(scale: number): string | Uint8Array }
> = {
  "whatsapp.txt": {
    usual: "2,000 messages",
    make: (scale) => whatsApp(2000 * scale),
  },
  "whatsapp.zip": {
    usual: "2,000 messages",
    make: (scale) => zipOf({ "_chat.txt": whatsApp(2000 * scale) }),
  },
  "line.txt": {
    usual: "2,000 messages",
    make: (scale) =>
      many(
        2000 * scale,
        (index) =>
          `${index % 24 ? "" : `\n${sentAt(index).slice(0, 10)}\n`}${sentAt(index).slice(11, 16)}\tP${index % 4}\t${sentence(index, index % 12)}`,
      ).join("\n"),
  },
  "kakaotalk.txt": {
    usual: "2,000 messages",
    make: (scale) =>
      many(
        2000 * scale,
        (index) =>
          `${sentAt(index).replace(/^(\d+)-(\d+)-(\d+)T(.{5}).*/, "$1년 $2월 $3일 $4")}, P${index % 4} : 내일 ${index}번 회의에서 만나요`,
      ).join("\n"),
  },
  "telegram.json": {
    usual: "2,000 messages",
    make: (scale) =>
      JSON.stringify({
        type: "personal_chat",
        id: 1,
        messages: many(2000 * scale, (index) => ({
          date: sentAt(index).slice(0, 19),
          from: `P${index % 4}`,
          text: sentence(index, index % 12),
        })),
      }),
  },
  "report.pdf": {
    usual: "10 pages",
    make: (scale) =>
      pdf(
        many(10 * scale, (page) =>
          many(50, (row) =>
            latinAt(72, 750 - row * 13, sentence(page * 50 + row, 14)),
          ).join(""),
        ),
      ),
  },
  "report.docx": {
    usual: "200 paragraphs",
    make: (scale) => docx(paragraphs(200 * scale, wordParagraph)),
  },
  "report.odt": {
    usual: "200 paragraphs",
    make: (scale) =>
      odt(paragraphs(200 * scale, (text) => `<text:p>${text}</text:p>`)),
  },
  "report.rtf": {
    usual: "200 paragraphs",
    make: (scale) =>
      `{\\rtf1${paragraphs(200 * scale, (text) => `{\\f0\\fs22 ${text} caf\\'e9}\\par\n`)}}`,
  },
  "report.md": {
    usual: "200 paragraphs",
    make: (scale) => paragraphs(200 * scale, (text) => `**Note** ${text}\n\n`),
  },
  "report.txt": {
    usual: "200 paragraphs",
    make: (scale) => paragraphs(200 * scale, (text) => `${text}\n\n`),
  },
  "costs.xlsx": {
    usual: "1,000 rows",
    make: (scale) =>
      xlsx(
        "Costs",
        many(1000 * scale, (row) => [
          sentence(row, 3),
          [45000 + row, "d-mmm-yy"],
          [row * 1.5, "#,##0.00"],
          row,
        ]),
      ),
  },
  "costs.csv": {
    usual: "1,000 rows",
    make: (scale) =>
      many(
        1000 * scale,
        (row) => `"${sentence(row, 3)}";${sentAt(row)};${row},5`,
      ).join("\r\n"),
  },
  "talk.pptx": {
    usual: "20 slides",
    make: (scale) =>
      pptx(
        many(20 * scale, (slide) =>
          many(6, (row) => sentence(slide * 6 + row)),
        ),
      ),
  },
};
