import type { PhotoEngine, Picture } from "@/native";
import { CJK, HANGUL, oneOf } from "@/services/text/characters";
import { asFloat32 } from "@/utils";

import { cutOut, type Area } from "./pixels";

export interface Readers {
  engine: PhotoEngine;
  /** By the name of the loaded model. */
  dictionaries: { reader: string[]; koreanReader?: string[] };
}

type ReaderName = keyof Readers["dictionaries"];

export interface Reading {
  area: Area;
  text: string;
  confidence: number;
}

export const SURE = 0.9;
export const HAS_CJK = oneOf(CJK);
export const HAS_HANGUL = oneOf(HANGUL);

const LINE_HEIGHT = 48;
const NARROWEST_LINE = 16;
const WIDEST_LINE = 4000;
/** The reader drops characters that take fewer or more pixels than this. */
const LEAST_PITCH = 18;
const MOST_PITCH = 24;
/** A step this unsure may be a dropped character. Below `HOPELESS`, a second look would not help. */
const DOUBT = 0.6;
const HOPELESS = 0.7;

/** Latin letters are read better with more room above and below them. */
const LATIN_SECOND_LOOK_HEIGHT = 1.35;

const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** More characters, read more surely, weigh more. */
export const worthOfReading = ({ text, confidence }: Reading) =>
  text.length * confidence ** 4;

async function look(
  { engine, dictionaries }: Readers,
  model: ReaderName,
  picture: Picture,
  area: Area,
  width: number,
) {
  const line = await cutOut(
    picture,
    area,
    Math.round(clamp(width, NARROWEST_LINE, WIDEST_LINE)),
    LINE_HEIGHT,
  );
  const outputs = await engine.run(model, line);
  const indices = asFloat32(outputs.indices);
  const scores = asFloat32(outputs.scores);
  let text = "";
  let sum = 0;
  let count = 0;
  indices.forEach((index, step) => {
    if (!index || index === indices[step - 1]) return;
    const character = dictionaries[model]![index];
    text += character;
    if (character !== " ") [sum, count] = [sum + scores[step], count + 1];
  });
  return {
    area,
    text: text.trim(),
    confidence: count && sum / count,
    hasDoubt: scores.some((score) => score < DOUBT),
  };
}

async function readWith(
  readers: Readers,
  model: ReaderName,
  picture: Picture,
  area: Area,
): Promise<Reading> {
  const width = (LINE_HEIGHT * area.width) / area.height;
  const first = await look(readers, model, picture, area, width);
  if (!first.hasDoubt || first.confidence < HOPELESS) return first;
  const { length } = first.text;
  const taller = {
    ...area,
    height:
      area.height * (HAS_CJK.test(first.text) ? 1 : LATIN_SECOND_LOOK_HEIGHT),
  };
  const second = await look(
    readers,
    model,
    picture,
    taller,
    clamp(width, LEAST_PITCH * length, MOST_PITCH * length),
  );
  return worthOfReading(second) > worthOfReading(first)
    ? { ...second, area }
    : first;
}

/** Reads one line of a picture. Korean has a reader of its own, which is tried where the usual one is unsure. */
export async function readLine(
  readers: Readers,
  picture: Picture,
  area: Area,
  mayBeKorean: boolean,
): Promise<Reading> {
  const usual = await readWith(readers, "reader", picture, area);
  if (
    !readers.dictionaries.koreanReader ||
    (!mayBeKorean && usual.confidence >= SURE)
  )
    return usual;
  const korean = await readWith(readers, "koreanReader", picture, area);
  return HAS_HANGUL.test(korean.text) &&
    worthOfReading(korean) > worthOfReading(usual)
    ? korean
    : usual;
}
