import type { InterfaceLanguage } from "@/constants";
import { i18n } from "@/localization";
import { formatsFor } from "@/localization/formats/formats";
import { NOTE_KINDS } from "@/models";
import { formatDuration } from "@/utils";
import type {
  DiaryRecord,
  Gap,
  Marker,
  Segment,
  Speaker,
} from "@/services/database";
import type { NoteItem } from "@/services/summaries/notes/notes";

import { anchorLabel, transcriptRows, type TranscriptRow } from "../timeline";

export interface RecordContents {
  record: DiaryRecord;
  segments: Segment[];
  speakers: Pick<Speaker, "id" | "label">[];
  markers: Marker[];
  gaps: Gap[];
  notes: Pick<NoteItem, "kind" | "text" | "done">[];
}

/** How a kind of document writes each part. Every string that it gets is the user's, and must stay text. */
interface Notation {
  plain(text: string): string;
  title(text: string): string;
  heading(text: string): string;
  item(text: string, done: boolean | null): string;
  byline(text: string): string;
  translation(text: string): string;
  /** Between the lines of one card. */
  lineBreak: string;
}

const oneLine = (text: string) => text.replace(/\s+/g, " ").trim();
const labelsOf = ({ speakers }: RecordContents) =>
  new Map<string | null, string>(speakers.map(({ id, label }) => [id, label]));
const joinFacts = (facts: (string | null | undefined | false)[]) =>
  facts.filter(Boolean).join(" · ");

function asDocument(contents: RecordContents, write: Notation): string {
  const { record, notes } = contents;
  const format = formatsFor(i18n.language as InterfaceLanguage);
  const labels = labelsOf(contents);
  const isTimed = record.durationMs !== null;

  function blockOf(row: TranscriptRow) {
    if (row.kind === "marker")
      return `\n\n${write.byline(i18n.t("record.markerAt", { time: formatDuration(row.atMs) }))}`;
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
      translatedText && write.translation(translatedText),
    ];
    return (
      (row.opensCard ? "\n\n" : write.lineBreak) +
      lines.filter(Boolean).join(write.lineBreak)
    );
  }

  const facts = joinFacts([
    format.dateTime(record.createdAt, record.timeZone),
    isTimed && formatDuration(record.durationMs!),
    record.placeLabel,
  ]);
  const noteBlocks = NOTE_KINDS.flatMap((kind) => {
    const items = notes
      .filter((note) => note.kind === kind)
      .map(({ text, done }) => write.item(text, kind === "todo" ? done : null));
    return items.length
      ? [write.heading(i18n.t(`notes.kind.${kind}`)), items.join("\n")]
      : [];
  });
  const transcript = transcriptRows(contents).map(blockOf).join("");
  const blocks = [write.title(record.title), write.plain(facts), ...noteBlocks];
  if (transcript)
    blocks.push(
      write.heading(i18n.t(isTimed ? "record.transcript" : "record.text")) +
        transcript,
    );
  return `${blocks.join("\n\n")}\n`;
}

export const recordAsText = (contents: RecordContents) =>
  asDocument(contents, {
    plain: (text) => text,
    title: oneLine,
    heading: (text) => `— ${text} —`,
    item: (text, done) =>
      `${done === null ? "•" : done ? "☑" : "☐"} ${oneLine(text)}`,
    byline: (text) => `[${oneLine(text)}]`,
    translation: (text) => `→ ${text}`,
    lineBreak: "\n",
  });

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

function cueTime(ms: number) {
  const hours = String(Math.floor(ms / 3_600_000)).padStart(2, "0");
  return `${hours}:${new Date(ms).toISOString().slice(14, 23).replace(".", ",")}`;
}

// SubRip has no escapes, so what a player would take for a tag or a time is swapped for a look-alike.
const cueText = (text: string) =>
  oneLine(text).replaceAll("-->", "→").replace(/</g, "＜").replace(/\{/g, "｛");

/** SubRip. Speakers are named when there are several. */
export function recordAsSubtitles(contents: RecordContents): string {
  const labels = labelsOf(contents);
  return contents.segments
    .map(({ startMs, endMs, speakerId, text }, index) => {
      const speaker = labels.size > 1 && labels.get(speakerId);
      return `${index + 1}\n${cueTime(startMs)} --> ${cueTime(Math.max(endMs, startMs + 1))}\n${cueText(speaker ? `${speaker}: ${text}` : text)}\n`;
    })
    .join("\n");
}
