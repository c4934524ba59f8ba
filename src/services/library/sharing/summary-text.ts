import type { InterfaceLanguage } from "@/constants";
import { i18n } from "@/localization";
import { formatsFor } from "@/localization/formats/formats";
import { NOTE_KINDS, type NoteKind } from "@/models";
import {
  inOrderOfTalk,
  KIND_FACTS,
  type RecordSummary,
} from "@/services/summaries/notes";
import { joinSentences } from "@/services/text";
import { formatDuration } from "@/utils";

/** How a kind of document writes a summary's parts. Every string that it gets is the user's, and must stay text. */
export interface SummaryNotation {
  plain(text: string): string;
  heading(text: string): string;
  item(text: string, done: boolean | null): string;
}

export const formats = () => formatsFor(i18n.language as InterfaceLanguage);

interface Item {
  text: string;
  kind?: NoteKind | null;
  owner?: string | null;
  dueDay?: string | null;
  isRough?: boolean;
}

/** A line with its owner and its day, and a mark if it rests on a rough translation. */
export function itemText({ text, owner, dueDay, isRough }: Item): string {
  const remarks = [
    dueDay &&
      i18n.t("notes.due", {
        day: formats().date(`${dueDay}T12:00:00Z`, "UTC"),
      }),
    isRough && i18n.t("record.translation.rough"),
  ].filter(Boolean);
  return `${owner && !text.replace(/^The /, "").startsWith(`${owner} `) ? `${owner}: ` : ""}${text}${remarks.length ? ` (${remarks.join(", ")})` : ""}`;
}

export const tickOf = ({
  kind,
  done,
}: {
  kind?: NoteKind | null;
  done?: boolean;
}) => (kind && KIND_FACTS[kind].isTask ? Boolean(done) : null);

/** A record's notes in the order of the talk, without the key points that its overview has word for word. */
export const notesToShow = ({ overview, notes }: RecordSummary) =>
  inOrderOfTalk(notes).filter(
    ({ kind, text }) =>
      KIND_FACTS[kind].isOutcome ||
      !overview.some((line) => line.text.includes(text)),
  );

/** The overview, the topics and each kind of note, as blocks of a document. */
export function summaryBlocks(
  summary: RecordSummary,
  write: SummaryNotation,
): string[] {
  const { overview, topics } = summary;
  const notes = notesToShow(summary);
  const list = (heading: string, items: string[]) =>
    items.length ? [write.heading(heading), items.join("\n")] : [];
  const isWritten = [...overview, ...notes].some(
    ({ origin }) => origin === "written",
  );
  return [
    ...(overview.length
      ? [write.plain(joinSentences(overview.map(itemText)))]
      : []),
    ...list(
      i18n.t("notes.topics"),
      topics.map(({ text, startMs }) =>
        write.item(
          startMs === null ? text : `${formatDuration(startMs)} ${text}`,
          null,
        ),
      ),
    ),
    ...NOTE_KINDS.flatMap((kind) =>
      list(
        i18n.t(`notes.kind.${kind}`),
        notes
          .filter((note) => note.kind === kind)
          .map((note) => write.item(itemText(note), tickOf(note))),
      ),
    ),
    ...(isWritten ? [write.plain(i18n.t("notes.written"))] : []),
  ];
}
