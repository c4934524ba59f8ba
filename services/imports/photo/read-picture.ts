import { sizeWithin, type PhotoEngine, type Picture } from "@/native";
import { asFloat32 } from "@/utils";

import { languageScores } from "../../language";
import { paragraphsOf } from "../layout/paragraphs";
import { inReadingOrder, type Run } from "../layout/reading-order";

import { MAP_SHRINK } from "./graphs";
import { cutOut, resized, type Area } from "./pixels";
import { textAreas } from "./text-areas";

/** Enough for a full page of small print. */
export const MOST_READ_PIXELS = 3_000_000;
const MOST_DETECTED_PIXELS = 1_400_000;
const DETECTOR_STEP = 32;
const LINE_HEIGHT = 48;
const WIDEST_LINE = 3200;
/** The longest lines say which way up the text is, and whether it is Korean. */
const LINES_TO_TRY = 3;
const SURE = 0.9;
const LEAST_CONFIDENCE = 0.75;

export interface Readers {
  engine: PhotoEngine;
  /** By the name of the loaded model. */
  dictionaries: { reader: string[]; koreanReader?: string[] };
}

interface Reading {
  area: Area;
  text: string;
  confidence: number;
}

const HANGUL = /[\uac00-\ud7a3]/;
const CJK = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;

/** More characters, read more surely, weigh more. */
const weightOf = ({ text, confidence }: Reading) =>
  text.length * confidence ** 4;
const totalWeight = (readings: Reading[]) =>
  readings.reduce((sum, reading) => sum + weightOf(reading), 0);
const flipped = (area: Area) => ({ ...area, angle: area.angle + Math.PI });
const runsDownward = ({ angle }: Area) =>
  Math.abs(Math.sin(angle)) > Math.SQRT1_2;

async function detect({ engine }: Readers, picture: Picture) {
  const size = sizeWithin(picture, MOST_DETECTED_PIXELS);
  const scale = picture.width / size.width;
  // The detector takes multiples of 32. The picture's edge is drawn out to them, so that nothing is distorted.
  const [width, height] = [size.width, size.height].map(
    (length) => Math.ceil(length / DETECTOR_STEP) * DETECTOR_STEP,
  );
  const whole = {
    x: (width * scale) / 2,
    y: (height * scale) / 2,
    width: width * scale,
    height: height * scale,
    angle: 0,
  };
  const { map } = await engine.run(
    "detector",
    await cutOut(picture, whole, width, height),
  );
  return textAreas(map, width / MAP_SHRINK, scale * MAP_SHRINK);
}

async function readArea(
  { engine, dictionaries }: Readers,
  picture: Picture,
  area: Area,
  mayBeKorean: boolean,
) {
  const width = Math.max(
    16,
    Math.min(WIDEST_LINE, Math.round((LINE_HEIGHT * area.width) / area.height)),
  );
  const line = await cutOut(picture, area, width, LINE_HEIGHT);

  async function readWith(
    model: keyof Readers["dictionaries"],
  ): Promise<Reading> {
    const outputs = await engine.run(model, line);
    const [indices, scores] = [
      new Int32Array(new Uint8Array(outputs.indices).buffer),
      asFloat32(outputs.scores),
    ];
    let [text, sum, count] = ["", 0, 0];
    indices.forEach((index, step) => {
      if (!index || index === indices[step - 1]) return;
      const character = dictionaries[model]![index];
      text += character;
      if (character !== " ") [sum, count] = [sum + scores[step], count + 1];
    });
    return { area, text: text.trim(), confidence: count && sum / count };
  }

  const usual = await readWith("reader");
  if (!dictionaries.koreanReader || (!mayBeKorean && usual.confidence >= SURE))
    return usual;
  const korean = await readWith("koreanReader");
  return HANGUL.test(korean.text) && weightOf(korean) > weightOf(usual)
    ? korean
    : usual;
}

/** Reads lines that run the same way, after trying the longest of them both ways up. */
async function readAlike(readers: Readers, picture: Picture, areas: Area[]) {
  async function readAll(some: Area[], mayBeKorean: boolean) {
    const readings: Reading[] = [];
    for (const area of some)
      readings.push(await readArea(readers, picture, area, mayBeKorean));
    return readings;
  }
  const sorted = [...areas].sort(
    (a, b) => b.width / b.height - a.width / a.height,
  );
  const [tried, rest] = [
    sorted.slice(0, LINES_TO_TRY),
    sorted.slice(LINES_TO_TRY),
  ];
  const [asFound, turned] = [
    await readAll(tried, true),
    await readAll(tried.map(flipped), true),
  ];
  const isUpsideDown = totalWeight(turned) > 1.02 * totalWeight(asFound);
  const first = isUpsideDown ? turned : asFound;
  const hasKorean = first.some(({ text }) => HANGUL.test(text));
  return [
    ...first,
    ...(await readAll(isUpsideDown ? rest.map(flipped) : rest, hasKorean)),
  ];
}

/** Turns the page so that its heaviest line is level. Columns of Japanese then read from the right, as they should. */
function runsOf(readings: Reading[]): Run[] {
  const { angle } = readings.reduce((a, b) =>
    weightOf(b) > weightOf(a) ? b : a,
  ).area;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return readings.map(({ text, area: { x, y, width, height } }) => {
    const [along, down] = [x * cos + y * sin, y * cos - x * sin];
    return {
      text,
      left: along - width / 2,
      right: along + width / 2,
      top: down - height * 0.4,
      bottom: down + height * 0.4,
    };
  });
}

const LEAST_WORDS_TO_JUDGE = 4;
const FOREIGN_LEAD = 0.15;

/** The reader takes other alphabets for English, letter by letter, and spoils them. */
function isSupported(sure: Reading[], all: Reading[]) {
  const length = (readings: Reading[]) =>
    readings.reduce((sum, { area }) => sum + area.width, 0);
  const text = sure.map((reading) => reading.text).join(" ");
  const hasClearWords = sure.some(
    (line) =>
      line.confidence >= 0.95 && /\p{L}{4}|[\u3040-\ud7a3]{2}/u.test(line.text),
  );
  if (!hasClearWords && length(sure) <= length(all) / 2) return false;
  if (
    CJK.test(text) ||
    (text.match(/\p{L}{2,}/gu)?.length ?? 0) < LEAST_WORDS_TO_JUDGE
  )
    return true;
  const scores = languageScores(text);
  return (
    Math.max(0, ...Object.values(scores)) - (scores.en ?? 0) < FOREIGN_LEAD
  );
}

/** The picture's paragraphs in reading order. None when it has no Chinese, Japanese, English or Korean text. */
export async function readPicture(
  readers: Readers,
  given: Picture,
): Promise<string[]> {
  if (Math.min(given.width, given.height) < 4) return [];
  let picture = given;
  // Halving blends every pixel in. One larger step would skip some, and break thin strokes.
  while (picture.width * picture.height > 2 * MOST_READ_PIXELS)
    picture = await resized(picture, picture.width >> 1, picture.height >> 1);

  const areas = await detect(readers, picture);
  const groups: Reading[][] = [];
  for (const isDownward of [false, true])
    groups.push(
      await readAlike(
        readers,
        picture,
        areas.filter((area) => runsDownward(area) === isDownward),
      ),
    );
  const sure = groups
    .map((readings) =>
      readings.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE),
    )
    .filter((readings) => readings.length)
    .sort((a, b) => totalWeight(b) - totalWeight(a));
  if (!isSupported(sure.flat(), groups.flat())) return [];
  return sure.flatMap((readings) =>
    paragraphsOf(inReadingOrder(runsOf(readings))),
  );
}
