import { i18n } from "@/localization";
import { nameOfRecord } from "@/models";
import { formatDuration } from "@/utils";
import type {
  DiaryRecord,
  Gap,
  Marker,
  Segment,
  Speaker,
} from "@/services/database";
import type { RecordSummary } from "@/services/summaries/notes";

import { anchorLabel, transcriptRows, type TranscriptRow } from "../timeline";

import {
  formats,
  itemText,
  summaryBlocks,
  type SummaryNotation,
} from "./summary-text";

export interface RecordContents {
  record: DiaryRecord;
  segments: Segment[];
  speakers: Pick<Speaker, "id" | "label">[];
  markers: Marker[];
  gaps: Gap[];
  summary: RecordSummary;
}

interface Notation extends SummaryNotation {
  title(text: string): string;
  byline(text: string): string;
  translation(text: string): string;
  /** Between the lines of one card. */
  lineBreak: string;
}

export const oneLine = (text: string) => text.replace(/\s+/g, " ").trim();
export const labelsOf = ({ speakers }: Pick<RecordContents, "speakers">) =>
  new Map<string | null, string>(speakers.map(({ id, label }) => [id, label]));
const joinFacts = (facts: (string | null | undefined | false)[]) =>
  facts.filter(Boolean).join(" · ");

export const factsOf = (record: DiaryRecord) =>
  joinFacts([
    formats().dateTime(record.createdAt, record.timeZone),
    record.durationMs !== null && formatDuration(record.durationMs),
    record.placeLabel,
  ]);

function asDocument(contents: RecordContents, write: Notation): string {
  const { record, summary } = contents;
  const format = formats();
  const labels = labelsOf(contents);
  const isTimed = record.durationMs !== null;

  function blockOf(row: TranscriptRow) {
    if (row.kind === "marker")
      return `\n\n${write.byline(joinFacts([i18n.t("record.markerAt", { time: formatDuration(row.atMs) }), row.label]))}`;
    if (row.kind === "gap")
      return `\n\n${write.byline(i18n.t(`record.gap.${row.reason}`, { length: format.span(row.lengthMs) }))}`;
    const { speakerId, startMs, sentAt, anchor, text, translatedText } =
      row.segment;
    const byline =
      row.opensCard &&
      joinFacts([
        labels.get(speakerId),
        anchor && anchorLabel(anchor),
        sentAt
          ? format.dateTime(sentAt, record.timeZone)
          : isTimed && formatDuration(startMs),
      ]);
    const lines = [
      byline && write.byline(byline),
      write.plain(text),
      translatedText &&
        write.translation(
          itemText({
            text: translatedText,
            isRough: row.segment.translationState === "rough",
          }),
        ),
    ];
    return (
      (row.opensCard ? "\n\n" : write.lineBreak) +
      lines.filter(Boolean).join(write.lineBreak)
    );
  }

  const transcript = transcriptRows(contents).map(blockOf).join("");
  const blocks = [
    write.title(nameOfRecord(record)),
    write.plain(factsOf(record)),
    ...summaryBlocks(summary, write),
  ];
  if (transcript)
    blocks.push(
      write.heading(i18n.t(isTimed ? "record.transcript" : "record.text")) +
        transcript,
    );
  return `${blocks.join("\n\n")}\n`;
}

export const PLAIN_TEXT: Notation = {
  plain: (text) => text,
  title: oneLine,
  heading: (text) => `— ${text} —`,
  item: (text, done) =>
    `${done === null ? "•" : done ? "☑" : "☐"} ${oneLine(text)}`,
  byline: (text) => `[${oneLine(text)}]`,
  translation: (text) => `→ ${text}`,
  lineBreak: "\n",
};

export const recordAsText = (contents: RecordContents) =>
  asDocument(contents, PLAIN_TEXT);

const MARKDOWN_BREAK = "  \n";

/** Makes text show as itself in Markdown. */
export const escapeMarkdown = (text: string) =>
  text
    .split(/[\r\n]+/)
    .map((line) =>
      line
        .trim()
        .replace(/[\\`*_[\]<>#|~&$]|^[-+=]/g, "\\$&")
        .replace(/^(\d+)([.)])/, "$1\\$2"),
    )
    .filter(Boolean)
    .join(MARKDOWN_BREAK);

const inline = (text: string) => escapeMarkdown(oneLine(text));

export const recordAsMarkdown = (contents: RecordContents) =>
  asDocument(contents, {
    plain: escapeMarkdown,
    title: (text) => `# ${inline(text)}`,
    heading: (text) => `## ${inline(text)}`,
    item: (text, done) =>
      `- ${done === null ? "" : done ? "[x] " : "[ ] "}${inline(text)}`,
    byline: (text) => `**${inline(text)}**`,
    translation: (text) => `*${inline(text)}*`,
    lineBreak: MARKDOWN_BREAK,
  });
