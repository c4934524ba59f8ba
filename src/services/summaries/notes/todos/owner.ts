import type { Owner, Sentence, SummaryContext } from "@/services/ai/summarizer";
import { fold, namesIn } from "@/services/ai/writer";
import { weekdaysIn } from "@/services/text/weekdays";

import type { Doer } from "../choosing/scorer";
import { has } from "../sentences";

/** "Maria, can you…" and "…, Maria?" */
const CALLED =
  /^(\p{Lu}\p{L}+|\p{Lo}{1,3}(?=さん|，))(?:さん)?[,，、]|, (\p{Lu}\p{L}+)[.?!]?$/u;
const TAKES_IT_ON =
  /^(?:should|will|'ll|can|must|needs|has|is|to|va|debe|tiene|doit|wird|soll|muss|vai|deve|tem)\b/;

/** What follows the name of someone who is given a task, and what comes before that of someone who is only spoken of. */
const OWN_VERB =
  /^(?:(?!(?:i|we|and|that|which)\b)[a-z]+ )*(?:will|gonna|going to|ha[sv]e? to)\b/;
const WORDS_TO_VERB = 5;
const ABOUT_SOMEONE =
  /\b(?:to|with|on|at|of|from|about|if|when|whether|once)(?: the| our)?$/;

const NOBODY =
  /^(?:you|(?:every|some|any|no)(?:one|body)|all|they|(?:the )?team|alguien|jemand|quelqu|alguem|qualcuno)$/;

type Talk = Pick<SummaryContext, "labels" | "voices">;

/** A speaker by that name, so that the owner follows a renaming, or else the name as it was said. */
function ownerNamed(name: string, talk: Sentence[], { labels }: Talk): Owner {
  const line = talk.find(({ speakerId }) => {
    const label = fold(labels[speakerId ?? ""] ?? "");
    return label === fold(name) || label.split(" ")[0] === fold(name);
  });
  return line ? { segmentId: line.segmentId } : { name };
}

/** Whoever answers, or in a talk of two, the other one. */
function addresseeOf(sentence: Sentence, talk: Sentence[], { voices }: Talk) {
  const others = talk.filter(
    ({ speakerId }) => speakerId && speakerId !== sentence.speakerId,
  );
  const answer = others.find(({ at }) => at > sentence.at);
  const agrees =
    answer && has(answer, "consent") && answer.at < sentence.at + 2;
  const line = voices === 2 ? (answer ?? others[0]) : agrees && answer;
  return line ? { segmentId: line.segmentId } : null;
}

function namedInSentence(sentence: Sentence): string | undefined {
  const { text, lang } = sentence;
  const [, before, after] = CALLED.exec(text) ?? [];
  const called = before ?? after;
  if (
    called &&
    has(sentence, "addressee", "request") &&
    !/^(?:please|bitte)$/i.test(called) &&
    !weekdaysIn({ text: called, lang }).length
  )
    return called;
  return namesIn(sentence).find(
    (name) =>
      !NOBODY.test(fold(name)) &&
      text.startsWith(name) &&
      TAKES_IT_ON.test(text.slice(name.length).trim()),
  );
}

/** The speakers of whom a sentence says that they will do something, in its order: "The designer here is gonna draw it." */
function speakersTasked({ text }: Sentence, { labels }: Talk): string[] {
  const said = ` ${fold(text)}`;
  const placeOf = (label: string) => said.indexOf(` ${fold(label)} `);
  return Object.values(labels)
    .filter((label) => {
      if (label.length <= 2 || placeOf(label) < 0) return false;
      const next = said.slice(placeOf(label) + label.length + 2).split(" ");
      return (
        OWN_VERB.test(next.slice(0, WORDS_TO_VERB).join(" ")) &&
        !ABOUT_SOMEONE.test(said.slice(0, placeOf(label)))
      );
    })
    .sort((a, b) => placeOf(a) - placeOf(b));
}

/** Who is to do the task in a sentence, where the talk says so. */
export function ownerOf(
  sentence: Sentence,
  talk: Sentence[],
  context: Talk,
  doer?: Doer,
): Owner | null {
  const name =
    speakersTasked(sentence, context)[0] ?? namedInSentence(sentence);
  if (name) return ownerNamed(name, talk, context);
  if (!sentence.speakerId) return null;
  const speaker = { segmentId: sentence.segmentId };
  if (context.voices <= 1)
    return has(sentence, "thirdPerson") &&
      !has(sentence, "promise", "task") &&
      (doer !== "own" || namesIn(sentence).length)
      ? null
      : speaker;
  const speaksOfSelf = has(sentence, "self");
  if (
    has(sentence, "request") ||
    (has(sentence, "addressee") &&
      (!speaksOfSelf || doer === "asked" || /^You /.test(sentence.text)))
  )
    return addresseeOf(sentence, talk, context);
  const isOwn = has(sentence, "promise")
    ? speaksOfSelf || sentence.lang !== "en"
    : speaksOfSelf && has(sentence, "task", "duty", "due");
  if (isOwn || doer === "own") return speaker;
  return doer === "asked" ? addresseeOf(sentence, talk, context) : null;
}

/** The writer's choice of an owner counts only where the sentence bears it out. */
export function checkedOwner(
  proposed: string,
  task: string,
  sentence: Sentence,
  talk: Sentence[],
  context: Talk,
): Owner | null {
  const name = fold(proposed.trim());
  const isSaid = (text: string) =>
    name.length > 2 &&
    ` ${fold(text).replace(/[^\p{L}\d]+/gu, " ")} `.includes(` ${name} `);
  const isName = !NOBODY.test(name);
  const promises = has(sentence, "promise") && has(sentence, "self");
  if (speakersTasked(sentence, context).map(fold).includes(name))
    return ownerNamed(proposed.trim(), talk, context);
  if (
    isName &&
    isSaid(sentence.text) &&
    (!isSaid(task) ||
      fold(sentence.text).startsWith(name) ||
      fold(task).replace(/^the /, "").startsWith(name)) &&
    !promises
  )
    return ownerNamed(proposed.trim(), talk, context);
  const byRule = ownerOf(sentence, talk, context);
  if (byRule || !sentence.speakerId) return byRule;
  const isSpeaker = fold(context.labels[sentence.speakerId] ?? "") === name;
  if (isSpeaker)
    return has(sentence, "self") ? { segmentId: sentence.segmentId } : null;
  // An order names nobody: "Take one tablet a day."
  return context.voices === 2 && !has(sentence, "self", "duty")
    ? addresseeOf(sentence, talk, context)
    : null;
}
