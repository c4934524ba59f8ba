import { syllablesIn } from "../lines/syllables";

/** How the models describe sounds: "[Music]", "(dog barks)", "♪ la la ♪", "*sighs*". */
const SOUND_TAG =
  /\[[^\]]*(?:\]|$)|【[^】]*】|\*[^*]+\*|[♪♫][^♪♫]*[♪♫]?|<[^>]*>|\ufffd|>>/g;
const ONLY_BRACKETS = /^(?:\s*[(（][^)）]*(?:[)）]|$))+[\s.。]*$/;
/** Credits from the subtitles that Whisper learned from, and Qwen3-ASR's own prompt. Nobody says these alone. */
const NEVER_SPOKEN =
  /^language(?: \w+)?$|amara\.org|^(?:subtitles|subs|captions|untertitel\S*|sous-titr\S+|subtítulos|sottotitoli|legendas?|субтитры) (?:by|von|im auftrag|des zdf|par|réalisés|por|realizados|creati|a cura|pela|сделал|создавал)|^字幕(?:由|製作|制作|志愿者|by|[:：])|^MBC 뉴스/i;
const LETTER = /[\p{L}\p{N}]/u;

/** The words in an engine's result, without its remarks about noise and music, or its dialogue dashes. */
export function spokenWords(result: string): string {
  const text = result
    .replace(SOUND_TAG, " ")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/(^|[.!?] )- ?(?!\d)/g, "$1");
  return !LETTER.test(text) ||
    ONLY_BRACKETS.test(text) ||
    NEVER_SPOKEN.test(text)
    ? ""
    : text;
}

/** What Whisper writes when it is given a sound with no words. People say these too. */
const STOCK_PHRASE =
  /^(?:you|so|oh|bye|bye-bye|the end|thank you(?: very much)?|thanks?(?: you)? for watching|(?:please )?subscribe.*|vielen dank|gracias(?: por ver.*)?|merci|obrigad[oa]|grazie|(?:ご視聴)?ありがとうございました|[谢謝]{2}.{0,2}|(?:시청해 ?주셔서 )?감사합니다|продолжение следует)[.!…。！]*$/i;

export const isStockPhrase = (text: string) =>
  STOCK_PHRASE.test(text.replace(/^¡/, ""));

/** In syllables a second. Quick Japanese reaches 10. */
const FASTEST_PACE = 12;
const SLOWEST_PACE = 1.3;
const REPEAT = /(.{1,120}?)\1{2,}/g;
const MOST_SHORT_REPEATS = 8;
const PHRASE_SYLLABLES = 6;

function isLoop(repeats: string, unit: string, tooFast: boolean) {
  if (!LETTER.test(unit) || /^\d+$/.test(unit)) return false;
  return (
    tooFast ||
    syllablesIn(unit) >= PHRASE_SYLLABLES ||
    repeats.length / unit.length > MOST_SHORT_REPEATS
  );
}

/** The text with each loop cut down to one round and an ellipsis. "No, no, no" is no loop: it fits its time. */
export function withoutLoops(text: string, seconds: number): string {
  const tooFast = syllablesIn(text) > 3 + FASTEST_PACE * seconds;
  const spaced = `${text} `;
  for (const { 0: repeats, 1: unit, index } of spaced.matchAll(REPEAT)) {
    if (!isLoop(repeats, unit, tooFast)) continue;
    const rest = spaced.slice(index + repeats.length).trim();
    const kept = `${spaced.slice(0, index + unit.length).replace(/[\s,.、。，]+$/, "")}…`;
    // The engine's token limit cuts the last round short.
    const endsThere = unit.trim().startsWith(rest.replace(/[.。]$/, ""));
    return endsThere ? kept : `${kept} ${withoutLoops(rest, seconds)}`;
  }
  return text;
}

/** Whisper sometimes stops after one sentence, or skips what is in another language. */
export const seemsCutShort = (text: string, seconds: number) =>
  seconds > 4 && syllablesIn(text) < SLOWEST_PACE * (seconds - 1);
