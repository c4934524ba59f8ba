import type { Embeddings } from "@/services/ai/embeddings";
import type {
  DraftLine,
  DraftSummary,
  Summarizer,
  SummaryContext,
} from "@/services/ai/summarizer";
import { poolVectors } from "@/utils";

import { distinctNotes } from "./choosing/distinct-notes";
import { isMeeting, isShortTalk } from "./choosing/extent";
import { weighMeeting } from "./choosing/in-meeting";
import { weighTalk } from "./choosing/in-talk";
import { outcomeNotes } from "./choosing/outcome-notes";
import { chooseOutcomes } from "./choosing/outcomes";
import { byMeaning } from "./choosing/scorer";
import { isTakenBack, mayTakeBack, passageOf } from "./choosing/standing";
import { keyPhrases } from "./outline/key-phrases";
import { keyPoints, newsOfTalk } from "./outline/key-points";
import { mentionsIn } from "./outline/mentions";
import { bestFirst, overviewOf, topicsOf } from "./outline/outline";
import {
  salienceInMeeting,
  salienceOfAll,
  WORTH_TELLING_IN_SHORT,
} from "./outline/salience";
import { has, saysLittle, sentencesOf } from "./sentences";
import { newsOfTasks } from "./todos/updates";

/** Files each line under work or life. A line leans the way of its record, unless it is clearly about something else. */
async function fileLines(
  embeddings: Embeddings,
  lines: DraftLine[],
  context: SummaryContext,
) {
  const texts = [...new Set(lines.map((line) => passageOf(line).text))];
  const vectors = texts.length ? await embeddings.embed(texts) : null;
  const ofRecord =
    (vectors ? byMeaning("work", poolVectors(vectors)) : 0) +
    (isMeeting(context) ? 1.5 : -0.2);
  for (const line of lines) {
    const vector = vectors?.[texts.indexOf(passageOf(line).text)];
    line.sphere =
      ofRecord + (vector ? 0.6 * byMeaning("work", vector) : 0) > 0
        ? "work"
        : "life";
  }
}

export const createSummarizer = ({
  embeddings,
}: {
  embeddings: Embeddings;
}): Summarizer => ({
  async summarize(segments, context): Promise<DraftSummary> {
    const sentences = await sentencesOf(segments, context);
    const isShort = isShortTalk(context);
    const ownSalience = salienceOfAll(sentences);
    const meeting = isMeeting(context)
      ? await weighMeeting(embeddings, sentences, ownSalience, context)
      : null;
    const choices = await chooseOutcomes(
      embeddings,
      sentences,
      meeting ?? (await weighTalk(embeddings, sentences, context)),
      context,
    );
    const outcomes = distinctNotes(
      outcomeNotes(sentences, choices, context),
      context,
    );

    // What is a note already, or was taken back, is not told again as a fact.
    const takingBack = sentences.filter(mayTakeBack);
    const noted = new Set(
      outcomes.flatMap(({ sources: [said, ...others] }) => [
        said,
        ...others.filter(({ at }) => at > said.at),
      ]),
    );
    const isNews = sentences.map(
      (sentence, index) =>
        sentence.words.length > 0 &&
        !noted.has(sentence) &&
        !choices.some((choice) => choice.index === index) &&
        !(has(sentence, "retraction") && sentence.words.length < 4) &&
        !isTakenBack(sentences, index, takingBack),
    );
    const allSalience = meeting
      ? salienceInMeeting(
          ownSalience,
          new Map(
            meeting.map(({ index, margins }) => [index, margins.key_point]),
          ),
        )
      : ownSalience;
    const salience = allSalience.map((score, index) =>
      isNews[index] ? score : 0,
    );
    const points = keyPoints(sentences, salience, context);
    const telling = bestFirst(
      salience,
      isShort ? WORTH_TELLING_IN_SHORT : undefined,
    );
    // An overview of a few words would only repeat them.
    const overview = saysLittle(sentences)
      ? []
      : overviewOf(sentences, telling);
    const told = new Set(overview.flatMap(({ sources }) => sources));
    const untold = bestFirst(salience).filter(
      (index) => !told.has(sentences[index]),
    );
    const quotes = overviewOf(
      sentences,
      [...untold, ...telling].slice(0, 6),
      1,
    );

    const news = isShort ? newsOfTalk(sentences, salience, context) : [];

    const notes = [...outcomes, ...points];
    await fileLines(
      embeddings,
      [...notes, ...news, ...overview, ...quotes],
      context,
    );
    const mentions = await mentionsIn(embeddings, sentences, context);
    return {
      headline: keyPhrases(sentences),
      notes,
      lines: [
        ...overview.map((line) => ({ ...line, role: "overview" as const })),
        ...(isShort ? [] : topicsOf(sentences, salience)),
        ...quotes.map((line) => ({ ...line, role: "quote" as const })),
        ...mentions.map(({ name, sentence }) => ({
          role: "mention" as const,
          text: name,
          sources: [sentence],
          sphere: "life" as const,
        })),
        ...newsOfTasks(sentences),
      ],
      wholeTalk: isShort ? sentences.filter(({ text }) => text) : null,
      news,
    };
  },
});
