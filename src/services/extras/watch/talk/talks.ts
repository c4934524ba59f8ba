import { joinSamples } from "@/utils";
import { SAMPLE_RATE } from "@/constants";
import { DiaryError, i18n } from "@/localization";
import type { Assistant } from "@/services/recall/assistant";
import type { Core } from "@/services/pipeline";
import type { Segment } from "@/services/database";

import type { Interpreter } from "../../interpreter";
import type { WordBook } from "../../words";
import type { Fields, Line, Purpose } from "../messages/messages";

export type TalkDeps = Core & {
  assistant: Assistant;
  interpreter: Interpreter;
  words: WordBook;
};
type Lines = Fields<typeof Line>[];

/** What the phone does with one stream of the watch's microphone. Each call gives the lines that are new. */
export interface Talk {
  feed(samples: Int16Array): Promise<Lines>;
  end(): Promise<Lines>;
  /** The watch is gone, and nobody waits for an answer. */
  abandon(): Promise<unknown>;
}

const MOST_SAMPLES = 60 * SAMPLE_RATE;
const MOST_QUOTES = 3;

function answerAtEnd(
  answer: (samples: Int16Array) => Promise<Lines[number]>,
): Talk {
  const pieces: Int16Array[] = [];
  let length = 0;
  return {
    async feed(samples) {
      if ((length += samples.length) > MOST_SAMPLES)
        throw new DiaryError("watch.tooLong");
      pieces.push(samples);
      return [];
    },
    end: async () => [await answer(joinSamples(pieces))],
    abandon: async () => {},
  };
}

const ask = ({ assistant, settings }: TalkDeps) =>
  answerAtEnd(async (samples) => {
    const heard = await assistant.hear(samples);
    if (!heard) throw new DiaryError("watch.nothingHeard");
    const { text, basis, quotes } = await assistant.ask(heard);
    // The watch has no quote cards, so the closest passage is read out after the doubt.
    const rows =
      basis === "closest" ? [text, quotes[0].text] : text.split("\n");
    const short =
      basis === "written" ? text : rows.slice(0, MOST_QUOTES).join("\n");
    return { heard, text: short, lang: settings.get().nativeLang, speak: true };
  });

const drill = ({ words, settings }: TalkDeps, wordId: string) =>
  answerAtEnd(async (samples) => {
    const { heard, isRight } = await words.checkRepeat(wordId, samples);
    const text = i18n.t(isRight ? "watch.right" : "watch.wrong");
    return { heard, text, lang: settings.get().uiLang, speak: true };
  });

async function interpret(
  { interpreter, settings }: TalkDeps,
  isCall: boolean,
): Promise<Talk> {
  const {
    interpreterLang: otherLang,
    interpreterSpeaks,
    uiLang,
  } = settings.get();
  if (!otherLang) throw new DiaryError("watch.noLanguage");
  const lines: Lines = [];
  const onTurn = ({ text: heard, translatedText, translatedLang }: Segment) =>
    void lines.push({
      heard,
      text: translatedText ?? i18n.t("watch.untranslated"),
      lang: translatedLang ?? uiLang,
      speak: interpreterSpeaks && translatedText !== null,
    });
  const session = await interpreter.start({
    otherLang,
    external: true,
    oneWay: isCall,
    onTurn,
  });
  return {
    feed: async (samples) => (await session.feed(samples), lines.splice(0)),
    end: async () => (await session.stop(), lines.splice(0)),
    abandon: () => session.stop(),
  };
}

export async function beginTalk(
  deps: TalkDeps,
  purpose: (typeof Purpose.options)[number],
  wordId?: string,
) {
  if (purpose === "ask") return ask(deps);
  if (purpose !== "drill") return interpret(deps, purpose === "call");
  if (!wordId) throw new DiaryError("watch.mismatch");
  return drill(deps, wordId);
}
