import { UNKNOWN_LANGUAGE } from "@/constants";
import type { Statement } from "@/native";
import { baseLanguage, eachPaced } from "@/utils";
import type { Core } from "@/services/pipeline";
import { inReadersScript } from "@/services/text";
import {
  daysIn,
  draftSpeaker,
  segmentWrites,
  speakersOf,
  speakerWrites,
  type DiaryRecord,
} from "@/services/database";

import type { SourceLine } from "../readers/source";

import { languagesOfLines, type Surroundings } from "./line-languages";
import { segmentLines } from "./segment-lines";

/** What the lines stored so far add up to. */
export interface Tally {
  lines: number;
  charactersByLang: Record<string, number>;
  around: Surroundings | null;
}

export const NO_LINES: Tally = { lines: 0, charactersByLang: {}, around: null };

export const mainLanguage = ({ charactersByLang }: Tally) =>
  Object.entries(charactersByLang).sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;

/** The statements that add lines to a record, with a speaker for each new sender. */
export async function storeLines(
  { database, segments, settings, system }: Core,
  { id: recordId, timeZone }: DiaryRecord,
  read: SourceLine[],
  before: Tally,
): Promise<{ writes: Statement[]; tally: Tally }> {
  const { nativeLang } = settings.get();
  // Someone who reads neither Chinese script has no use for a converted document.
  const readsChinese = baseLanguage(nativeLang) === "zh";
  const lines = await segmentLines(read);
  const { langs, around } = await languagesOfLines(
    lines,
    before.around,
    nativeLang,
  );
  const charactersByLang = { ...before.charactersByLang };
  const speakerIds = new Map(
    (await speakersOf(database, recordId)).map(({ label, id }) => [label, id]),
  );
  const dayOf = daysIn(timeZone);
  const writes: Statement[] = [];

  function speakerIdOf(label: string) {
    if (!speakerIds.has(label)) {
      const speaker = draftSpeaker(system, { recordId, label });
      writes.push(speakerWrites.add(speaker));
      speakerIds.set(label, speaker.id);
    }
    return speakerIds.get(label)!;
  }

  await eachPaced(
    lines,
    ({ text, sender, sentAt = null, anchor = null }, index) => {
      const lang = langs[index];
      if (lang !== UNKNOWN_LANGUAGE)
        charactersByLang[lang] = (charactersByLang[lang] ?? 0) + text.length;
      const segment = segments.draft({
        recordId,
        text: readsChinese ? inReadersScript(text, lang, nativeLang) : text,
        lang,
        speakerId: sender ? speakerIdOf(sender) : null,
        sentAt,
        sentDay: sentAt && dayOf(sentAt),
        anchor,
      });
      writes.push(segmentWrites.add(segment));
    },
  );
  return {
    writes,
    tally: { lines: before.lines + lines.length, charactersByLang, around },
  };
}
