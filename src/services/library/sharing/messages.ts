import { i18n } from "@/localization";
import {
  nameOfRecord,
  RECAP_SECTIONS,
  type DayRecap,
  type RecapLine,
  type RecapSection,
} from "@/models";
import type { DiaryRecord } from "@/services/database";
import { joinSentences } from "@/services/text";

import { factsOf, PLAIN_TEXT, type RecordContents } from "./formats";
import { formats, itemText, summaryBlocks, tickOf } from "./summary-text";

// Notes and recaps as the text of a message.

const HEADING_END = "\0";
const MESSAGE = {
  ...PLAIN_TEXT,
  heading: (text: string) => text + HEADING_END,
};
/** A heading stands directly above its list. */
const joinBlocks = (blocks: string[]) =>
  blocks.join("\n\n").replaceAll(`${HEADING_END}\n`, "");

/** A record's notes alone, with who was there and who owns what. */
export function notesAsMessage({
  record,
  speakers,
  summary,
}: RecordContents): string {
  const present = speakers.map(({ label }) => label).join(", ");
  const heading = [
    PLAIN_TEXT.title(nameOfRecord(record)),
    factsOf(record),
    ...(speakers.length > 1
      ? [i18n.t("notes.present", { names: present })]
      : []),
  ];
  return joinBlocks([heading.join("\n"), ...summaryBlocks(summary, MESSAGE)]);
}

function sectionText(section: RecapSection, lines: RecapLine[]): string {
  const texts = lines.map(({ text }) => text).filter(Boolean);
  if (section === "people" || section === "mentioned" || section === "places")
    return texts.join(", ");
  return lines
    .map((line) => {
      const text = line.meaning ? `${line.text}: ${line.meaning}` : line.text;
      const owner = section === "said" ? line.speaker : line.owner;
      return MESSAGE.item(itemText({ ...line, text, owner }), tickOf(line));
    })
    .join("\n");
}

/** A day's recap, without its health figures and weather. */
export function recapAsMessage(
  { dayKey, overview, overviewState, sectionsJson }: DayRecap,
  records: DiaryRecord[],
): string {
  const format = formats();
  const blocks = overview.map((block) => {
    const record = records.find(({ id }) => id === block.recordId);
    const time =
      record?.dayKey === dayKey
        ? `${format.time(record.createdAt, record.timeZone)} · `
        : "";
    return `${record ? `${time}${nameOfRecord(record)}\n` : ""}${itemText(block)}`;
  });
  return joinBlocks([
    format.fullDay(dayKey),
    ...(overviewState === "written"
      ? [joinSentences(overview.map(itemText))]
      : blocks),
    ...RECAP_SECTIONS.flatMap((section) => {
      const text = sectionText(section, sectionsJson[section] ?? []);
      return text
        ? [MESSAGE.heading(i18n.t(`recap.section.${section}`)), text]
        : [];
    }),
    ...(overview.some(({ isWritten }) => isWritten)
      ? [i18n.t("notes.written")]
      : []),
  ]);
}
