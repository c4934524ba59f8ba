import { DiaryError } from "@/localization";
import type { ChatTurn, Quote } from "@/models";
import { baseLanguage, dayKeyOf } from "@/utils";
import type { StoredTurn } from "@/services/database";
import type { AssistantExtras } from "@/services/pipeline";
import { joinSentences } from "@/services/text";

import { forPrompt } from "./answer/prompt";
import { unwrittenAnswer } from "./answer/unwritten";
import { UNWRITTEN, writeAnswer } from "./answer/write";
import { createHistory, withQuotes } from "./history";
import { prepareToUnderstand, understand } from "./question/question";
import { readQuotes, withLaterMark } from "./quotes";
import { findEvidence } from "./retrieval/evidence";
import type { RetrievalDeps } from "./retrieval/retrieval";

const LONGEST_QUESTION = 1000;
const TURNS_REMEMBERED = 6;
const MOST_LOOKUPS = 3;

interface AskOptions {
  /** Neither reads nor writes the chat's history. */
  afresh?: boolean;
  /** Answers from this record alone. */
  aboutRecordId?: string | null;
  /** Ends the answer with what has passed the checks so far. */
  signal?: AbortSignal;
  /** Gets the quotes as soon as they are found, then the text as each sentence passes the checks. */
  onProgress?(answer: { text: string; quotes: Quote[] }): void;
}

const wordsOf = (quote: Quote | null) =>
  quote && [quote.text, quote.note?.text].join();

export type Assistant = ReturnType<typeof createAssistant>;

export function createAssistant(deps: RetrievalDeps & AssistantExtras) {
  const { ai, database, online, records, settings, system } = deps;
  const history = createHistory(deps);

  const draftTurn = (
    given: Pick<StoredTurn, "role" | "text" | "aboutRecordId"> &
      Partial<StoredTurn>,
  ): StoredTurn => ({
    id: system.newId(),
    viaCloud: false,
    basis: null,
    remarks: [],
    replyTo: null,
    createdAt: system.now().toISOString(),
    ...given,
  });

  /** Reads the last of these questions, and finds its evidence. */
  async function gather(
    questions: string[],
    recordId: string | null,
    onProgress: AskOptions["onProgress"],
  ) {
    const { nativeLang } = settings.get();
    const todayKey = dayKeyOf(system.now(), system.timeZone());
    const named = await database.query<{ label: string }>(
      "SELECT DISTINCT label FROM speakers WHERE NOT labelIsDefault",
    );
    const people = named.map(({ label }) => label);
    const setting = { nativeLang, todayKey, labels: people };
    await prepareToUnderstand();
    const alone = understand(questions.slice(-1), setting);
    let question = understand(questions, setting);
    let evidence = await findEvidence(deps, question, recordId, async (plans) =>
      onProgress?.({
        text: "",
        quotes: (await readQuotes(database, plans)).filter(
          (quote) => quote !== null,
        ),
      }),
    );
    // The "it" of "Did it snow?" points at nothing, which shows when the earlier subject has no answer.
    if (question.follows && alone.topic.length && evidence.basis !== "quotes") {
      const own = await findEvidence(deps, alone, recordId);
      if (own.basis === "quotes") {
        question = alone;
        evidence = own;
      }
    }
    const lang =
      question.lang === baseLanguage(nativeLang) ? nativeLang : question.lang;
    return {
      evidence,
      brief: {
        question: question.text,
        follows: question.follows,
        lang,
        todayKey,
        people,
      },
    };
  }

  async function ask(
    typed: string,
    { afresh, aboutRecordId = null, signal, onProgress }: AskOptions = {},
  ): Promise<ChatTurn> {
    const question = draftTurn({
      role: "user",
      text: typed.trim(),
      aboutRecordId,
    });
    if (!question.text) throw new DiaryError("assistant.emptyQuestion");
    if (question.text.length > LONGEST_QUESTION)
      throw new DiaryError("assistant.tooLong", { most: LONGEST_QUESTION });
    if (aboutRecordId) await records.require(aboutRecordId);
    const before = afresh ? [] : await history.latest(TURNS_REMEMBERED);
    const asked = [...before, question].filter(
      (turn) => turn.role === "user" && turn.aboutRecordId === aboutRecordId,
    );
    const { evidence, brief } = await gather(
      asked.map(({ text }) => text),
      aboutRecordId,
      onProgress,
    );

    const found = await readQuotes(database, evidence.plans);
    const quotes = found.filter((quote) => quote !== null);
    onProgress?.({ text: "", quotes });

    const [{ sentences, viaCloud, remarks, ...outcome }, lookup] =
      await Promise.all([
        quotes.length && !evidence.isFinal
          ? writeAnswer(
              deps,
              {
                ...brief,
                ...forPrompt(quotes, evidence, brief),
              },
              {
                signal,
                onSentences: (some) =>
                  onProgress?.({ text: joinSentences(some), quotes }),
              },
            )
          : { ...UNWRITTEN, sentences: evidence.sentences ?? [] },
        online.lookUp(question.text),
      ]);

    const { lead, later, ...unwritten } = unwrittenAnswer(
      evidence,
      quotes,
      outcome,
    );
    const first = sentences.length
      ? []
      : [lead, later].flatMap((quote) => quote ?? []);
    const order = [...new Set([...first, ...quotes])];
    const plans = order.map((quote) => {
      const plan = evidence.plans[found.indexOf(quote)];
      return first.includes(quote)
        ? withLaterMark(plan, quote === later)
        : plan;
    });
    // A line may have been edited or deleted while the answer was written.
    const now = await readQuotes(database, plans);
    const isWritten =
      sentences.length > 0 &&
      order.every((quote, at) => wordsOf(quote) === wordsOf(now[at]));
    const answer = draftTurn({
      role: "assistant",
      replyTo: question.id,
      aboutRecordId,
      text: isWritten ? joinSentences(sentences) : "",
      basis: isWritten ? "written" : unwritten.basis,
      viaCloud,
      remarks: [
        ...remarks,
        ...lookup.results
          .slice(0, MOST_LOOKUPS)
          .map(({ title, text, url }) => ({
            text: `${title}: ${text} (${url})`,
          })),
        ...(lookup.note ? [lookup.note] : []),
      ],
    });
    const isRecordGone = aboutRecordId && !(await records.get(aboutRecordId));
    if (!afresh && !isRecordGone)
      await history.save(
        question,
        answer,
        plans.filter((_, at) => now[at]),
      );
    return withQuotes(
      answer,
      now.filter((quote) => quote !== null),
    );
  }

  return {
    ask,
    history: history.latest,
    clear: history.clear,
    /** A spoken question as text, which is empty when no words were heard. */
    hear: async (samples: Int16Array) =>
      (await ai.transcribe(samples, { likelyLang: settings.get().nativeLang }))
        .text,
  };
}
