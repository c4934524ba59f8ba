import { syllablesIn } from "../sentences/syllables";

/** How the models describe sounds: "[Music]", "(dog barks)", "♪ la la ♪", "*sighs*". */
const SOUND_TAG =
  /\[[^\]]*(?:\]|$)|【[^】]*】|\*[^*]+\*|[♪♫][^♪♫]*[♪♫]?|<[^>]*>|\ufffd|>>/g;
const ONLY_BRACKETS = /^(?:\s*[(（][^)）]*(?:[)）]|$))+[\s.。]*$/;
/** Credits from the subtitles that Whisper learned from, and Qwen3-ASR's own prompt. Nobody says these alone. */
const NEVER_SPOKEN =
  /^language(?: \w+)?$|amara\.org|^(?:subtitles|subs|captions|untertitel\S*|sous-titr\S+|subtítulos|sottotitoli|legendas?|субтитры) (?:by|von|im auftrag|des zdf|par|réalisés|por|realizados|creati|a cura|pela|сделал|создавал)|^字幕(?:由|製作|制作|志愿者|by|[:：])|^MBC 뉴스/i;
const LETTER = /[\p{L}\p{N}]/u;

const DIALOGUE_DASH = /(^\s*|[.!?]\s+)-(?!\d)/g;

/**
 * An engine's result with spaces in place of its remarks about noise and music, and of its dialogue dashes, so that
 * each word keeps its place. Empty where no word was spoken.
 */
export function withoutRemarks(result: string): string {
  const text = result
    .replace(SOUND_TAG, (tag) => " ".repeat(tag.length))
    .replace(DIALOGUE_DASH, "$1 ");
  return !LETTER.test(text) ||
    ONLY_BRACKETS.test(text) ||
    NEVER_SPOKEN.test(singleSpaced(text))
    ? ""
    : text;
}

/** Whether a result with no words says that the sound was no speech, as "[Music]" does and "(speaking in Thai)" does not. */
export const namesNoise = (result: string) =>
  Boolean(result.trim()) &&
  !/speak|speech|talk|foreign|audible|distinct|intelligible|mumbl/i.test(
    result,
  );

export const singleSpaced = (text: string) => text.replace(/\s+/g, " ").trim();

/** What Whisper writes when it is given a sound with no words. People say these too. */
const STOCK_PHRASE =
  /^(?:you|so|oh|bye|bye-bye|the end|thank you(?: very much)?|thanks?(?: you)? for watching|(?:please )?subscribe.*|vielen dank|gracias(?: por ver.*)?|merci|obrigad[oa]|grazie|(?:ご視聴)?ありがとうございました|[谢謝]{2}.{0,2}|(?:시청해 ?주셔서 )?감사합니다|продолжение следует)[.!…。！]*$/i;

export const isStockPhrase = (text: string) =>
  STOCK_PHRASE.test(text.replace(/^¡/, ""));

export const isHesitation = (text: string) =>
  /^(?:u+[hm]+|[eä]+[hm]+|erm|euh|h?m+|えー?と?|あの|嗯|呃|음|어)[.,…。]*$/i.test(
    text,
  );

/** In syllables a second. Quick Japanese reaches 10, but nobody repeats themselves at that pace. */
const FASTEST_PACE = 8;
const SLOWEST_PACE = 1.3;
const REPEAT = /(.{1,120}?)\1{2,}/g;
const HAS_WORD = /\p{L}/u;
const DIGIT = /\p{N}|[〇零一二三四五六七八九]/u;
/** Whisper cannot count more rounds than this, and writes too many or too few. */
const COUNTABLE_ROUNDS = 4;

const repeatsIn = (text: string) =>
  [...`${text} `.matchAll(REPEAT)].filter(([, unit]) => LETTER.test(unit));

export const hasManyRounds = (text: string) =>
  repeatsIn(text).some(
    ([all, unit]) =>
      !/^\d+$/.test(unit) && all.length / unit.length > COUNTABLE_ROUNDS,
  );

/**
 * The text with each loop cut down to one round and an ellipsis. Repeats are a loop only where there was no time to
 * say them, or where the engine had to be stopped. Digits are never cut.
 */
export function withoutLoops(
  text: string,
  seconds: number,
  wasStopped = false,
): string {
  if (!wasStopped && syllablesIn(text) <= 3 + FASTEST_PACE * seconds)
    return text;
  const [loop] = repeatsIn(text)
    .filter(([, unit]) => HAS_WORD.test(unit) && !DIGIT.test(unit))
    .sort((a, b) => b[0].length - a[0].length);
  if (!loop) return text;
  const { 0: all, 1: unit, index } = loop;
  const rest = text.slice(index + all.length).trim();
  const kept = `${text.slice(0, index + unit.length).replace(/[\s,.、。，]+$/, "")}…`;
  // The engine's token limit cuts the last round short.
  const endsThere = unit.trim().startsWith(rest.replace(/[.。]$/, ""));
  return withoutLoops(endsThere ? kept : `${kept} ${rest}`, seconds);
}

/** Whisper sometimes stops after one sentence, or skips what is in another language. */
export const seemsCutShort = (text: string, seconds: number) =>
  seconds > 4 && syllablesIn(text) < SLOWEST_PACE * (seconds - 1);
