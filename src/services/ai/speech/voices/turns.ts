import { msToSamples } from "@/utils";
import { joinVoices, likeness, shareOfVoice, type Voice } from "@/utils/voice";

import { runsWithin } from "../runs";
import { joinTexts, runsOn } from "../sentences/joining";
import { placeWords, type Sentence, type Speech } from "../sentences/sentences";
import { type Span } from "../signal";

/** What one person says before another speaks. */
export interface Turn {
  sentences: Sentence[];
  /** Null without a voices model. */
  voice: Voice | null;
}

interface Voices {
  /** Where one voice seems to give way to another. */
  changes: number[];
  of(span: Span): Promise<Voice>;
}

/** Whisper sometimes leaves out the full stop between two people. It takes this much of each, this unlike, to part them. */
const UNMARKED_CHANGE = { length: msToSamples(1500), likeness: 0.3 };
/**
 * How alike two sentences must be to be one turn. Less is asked where the first has not ended, and more of a brief
 * one, which can sound like anybody by chance.
 */
const NEEDED = { runningOn: 0.2, usual: 0.5, brief: 0.7 };
const BRIEF_SECONDS = 1.2;
/** What is unclear is often laughter, or everyone at once, and must not pass for a new person. */
const UNCLEAR_SHARE = 0.05;

function goesOnTurn(before: Voice, voice: Voice, isSameSentence: boolean) {
  const isBrief = Math.min(before.seconds, voice.seconds) < BRIEF_SECONDS;
  const kind = isSameSentence ? "runningOn" : isBrief ? "brief" : "usual";
  return likeness(before, voice) >= NEEDED[kind];
}

async function voiceOf(sentence: Sentence, voices: Voices) {
  const voice = await voices.of(sentence);
  return sentence.text ? voice : shareOfVoice(voice, UNCLEAR_SHARE);
}

async function partedAtChanges(
  speech: Speech,
  voices: Voices,
  sentence: Sentence,
): Promise<Sentence[]> {
  const { words } = sentence;
  if (words.length < 2) return [sentence];
  const own = { ...speech, runs: runsWithin(speech.runs, sentence) };
  for (const change of voices.changes) {
    const room = Math.min(change - sentence.start, sentence.end - change);
    if (room < UNMARKED_CHANGE.length) continue;
    const distances = words.map(({ start }) => Math.abs(start - change));
    const at = distances.indexOf(Math.min(...distances.slice(1)), 1);
    const [before, after] = placeWords(own, [
      words.slice(0, at),
      words.slice(at),
    ]).map((part) => ({ ...part, lang: sentence.lang }));
    if (!after) continue;
    const alike = likeness(await voices.of(before), await voices.of(after));
    if (alike < UNMARKED_CHANGE.likeness)
      return [before, ...(await partedAtChanges(speech, voices, after))];
  }
  return [sentence];
}

/** Gives each sentence the voice that is heard in it, and joins neighbours that share one. */
export async function turnsOf(
  speech: Speech,
  voices: Voices | null,
  heard: Sentence[],
): Promise<Turn[]> {
  const turns: Turn[] = [];
  for (const whole of heard) {
    const parts = voices
      ? await partedAtChanges(speech, voices, whole)
      : [whole];
    for (const sentence of parts) {
      const voice = voices && (await voiceOf(sentence, voices));
      const turn = turns.at(-1);
      const last = turn?.sentences.at(-1);
      const goesOn = last && sentence === parts[0] && runsOn(last, sentence);
      if (
        !turn ||
        (voice && !goesOnTurn(turn.voice!, voice, Boolean(goesOn)))
      ) {
        turns.push({ sentences: [sentence], voice });
        continue;
      }
      turn.voice = voice && joinVoices(turn.voice!, voice);
      if (!goesOn) turn.sentences.push(sentence);
      else
        turn.sentences[turn.sentences.length - 1] = {
          ...last,
          end: sentence.end,
          text: joinTexts(last.text, sentence.text),
        };
    }
  }
  return turns;
}
