import { DiaryError, i18n } from "@/localization";
import type { ChatTurn, Quote } from "@/models";
import { dayKeyOf, messageOf } from "@/utils";
import type { StoredTurn } from "@/services/database";
import type { AssistantExtras } from "@/services/pipeline";

import { writeInCloud, writeLocally, type Brief, type Written } from "./answer";
import { createHistory, quotesOf, withQuotes } from "./history";
import { prepareToUnderstand, understand } from "./question/question";
import { chooseEvidence } from "./retrieval/evidence";
import { rankLines, type RetrievalDeps } from "./retrieval/retrieval";

export const LONGEST_QUESTION = 1000;
const TURNS_REMEMBERED = 6;
const MOST_LOOKUPS = 3;
const UNWRITTEN: Written = { sentences: [], isRefused: false };

interface AskOptions {
  /** Neither reads nor writes the chat's history. */
  afresh?: boolean;
  /** Ends the answer with what has passed the checks so far. */
  signal?: AbortSignal;
  /** Gets the quotes as soon as they are found, then the text as each sentence passes the checks. */
  onProgress?(answer: { text: string; quotes: Quote[] }): void;
}

const whenAborted = (signal?: AbortSignal) =>
  new Promise<null>((resolve) =>
    signal?.addEventListener("abort", () => resolve(null)),
  );

export type Assistant = ReturnType<typeof createAssistant>;

export function createAssistant(deps: RetrievalDeps & AssistantExtras) {
  const { ai, database, online, settings, system } = deps;
  const { embeddings, writer } = ai;
  const history = createHistory(deps);
  const joined = (sentences: string[]) =>
    sentences.join(/^(?:zh|ja)/.test(settings.get().nativeLang) ? "" : " ");

  const draftTurn = (
    given: Pick<StoredTurn, "role" | "text"> & Partial<StoredTurn>,
  ): StoredTurn => ({
    id: system.newId(),
    viaCloud: false,
    basis: null,
    remarks: [],
    replyTo: null,
    createdAt: system.now().toISOString(),
    ...given,
  });

  async function gather(
    questions: string[],
  ): Promise<Brief & { isSure: boolean }> {
    const { nativeLang } = settings.get();
    const todayKey = dayKeyOf(system.now(), system.timeZone());
    const named = await database.query<{ label: string }>(
      "SELECT DISTINCT label FROM speakers WHERE NOT labelIsDefault",
    );
    const people = named.map(({ label }) => label);
    await prepareToUnderstand();
    const question = understand(questions, {
      nativeLang,
      todayKey,
      labels: people,
    });
    const { lines, isSure } = chooseEvidence(
      await rankLines(deps, question),
      question,
    );
    const quotes = await quotesOf(
      database,
      lines.map(({ id }) => id),
    );
    return { questions, quotes, nativeLang, todayKey, people, isSure };
  }

  /** Asks cloud AI where the user has allowed it, and the writer where that gives nothing. */
  async function write(
    brief: Brief,
    remarks: string[],
    { signal, onProgress }: AskOptions,
  ) {
    const remark =
      (key: "cloudFailed" | "writerFailed") => (error: unknown) => {
        if (!signal?.aborted)
          remarks.push(i18n.t(`assistant.${key}`, { cause: messageOf(error) }));
        return null;
      };
    if (!brief.quotes.length) return { ...UNWRITTEN, viaCloud: false };
    if ((await online.cloud.state()) === "ready" && !signal?.aborted) {
      const written = await Promise.race([
        writeInCloud(online.cloud, embeddings, brief).catch(
          remark("cloudFailed"),
        ),
        whenAborted(signal),
      ]);
      if (written?.sentences.length || written?.isRefused)
        return { ...written, viaCloud: true };
      if (written) remarks.push(i18n.t("assistant.cloudUnchecked"));
    }
    if (signal?.aborted || !(await writer.available()))
      return { ...UNWRITTEN, viaCloud: false };
    const show = (sentences: string[]) =>
      onProgress?.({ text: joined(sentences), quotes: brief.quotes });
    const written = await writeLocally(ai, brief, show, signal).catch(
      remark("writerFailed"),
    );
    return { ...(written ?? UNWRITTEN), viaCloud: false };
  }

  async function ask(
    typed: string,
    options: AskOptions = {},
  ): Promise<ChatTurn> {
    const question = draftTurn({ role: "user", text: typed.trim() });
    if (!question.text) throw new DiaryError("assistant.emptyQuestion");
    if (question.text.length > LONGEST_QUESTION)
      throw new DiaryError("assistant.tooLong", { most: LONGEST_QUESTION });
    const before = options.afresh ? [] : await history.latest(TURNS_REMEMBERED);
    const brief = await gather(
      [...before, question].flatMap(({ role, text }) =>
        role === "user" ? text : [],
      ),
    );
    options.onProgress?.({ text: "", quotes: brief.quotes });

    const remarks: string[] = [];
    const [{ sentences, isRefused, viaCloud }, lookup] = await Promise.all([
      write(brief, remarks, options),
      online.lookUp(question.text),
    ]);
    remarks.push(
      ...lookup.results
        .slice(0, MOST_LOOKUPS)
        .map(({ title, text, url }) => `${title}: ${text} (${url})`),
      ...(lookup.note ? [lookup.note] : []),
    );

    // A line may have been edited or deleted while the answer was written.
    const quotes = await quotesOf(
      database,
      brief.quotes.map(({ segmentId }) => segmentId),
    );
    const isWritten =
      sentences.length > 0 &&
      brief.quotes.every(({ text }, at) => quotes[at]?.text === text);
    const unwrittenBasis = brief.isSure && !isRefused ? "quotes" : "closest";
    const answer = draftTurn({
      role: "assistant",
      replyTo: question.id,
      text: isWritten ? joined(sentences) : "",
      basis: isWritten ? "written" : quotes.length ? unwrittenBasis : "none",
      viaCloud,
      remarks,
    });
    if (!options.afresh) await history.save(question, answer, quotes);
    return withQuotes(answer, quotes);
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
