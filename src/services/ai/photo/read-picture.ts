import { sizeWithin, type Picture } from "@/native";
import { languageScores } from "@/services/text";
import { CJK } from "@/services/text/characters";
import { paragraphsOf } from "@/services/text/layout/paragraphs";
import { inReadingOrder, type Run } from "@/services/text/layout/reading-order";

import { MAP_SHRINK } from "./graphs";
import { cutOut, resized, type Area } from "./pixels";
import {
  HAS_CJK,
  HAS_HANGUL,
  readLine,
  SURE,
  worthOfReading,
  type Readers,
  type Reading,
} from "./read-line";
import { textAreas } from "./text-areas";

/** Enough for a full page of small print. */
export const MOST_READ_PIXELS = 3_000_000;
const MOST_DETECTED_PIXELS = 1_400_000;
const DETECTOR_STEP = 32;
/** The longest lines say which way up the text is, and whether it is Korean. */
const LINES_TO_TRY = 3;
const CLEAR = 0.95;
const PLAINLY_UPRIGHT = 0.985;
const LEAST_CONFIDENCE = 0.75;
const LEAST_MEAN_CONFIDENCE = 0.85;
const WHOLE_WORD = new RegExp(`\\p{L}{4}|[${CJK}]{2}`, "u");

const totalWeight = (readings: Reading[]) =>
  readings.reduce((sum, reading) => sum + worthOfReading(reading), 0);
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

async function readAll(
  readers: Readers,
  picture: Picture,
  areas: Area[],
  mayBeKorean: boolean,
) {
  const readings: Reading[] = [];
  for (const area of areas)
    readings.push(await readLine(readers, picture, area, mayBeKorean));
  return readings;
}

/** Reads lines that run the same way, after trying the longest of them both ways up. */
async function readAlike(readers: Readers, picture: Picture, areas: Area[]) {
  const sorted = [...areas].sort(
    (a, b) => b.width / b.height - a.width / a.height,
  );
  const tried = sorted.slice(0, LINES_TO_TRY);
  const rest = sorted.slice(LINES_TO_TRY);
  const asFound = await readAll(readers, picture, tried, true);
  const isClear = asFound.every(
    ({ confidence }) => confidence >= PLAINLY_UPRIGHT,
  );
  const turned = isClear
    ? []
    : await readAll(readers, picture, tried.map(flipped), true);
  const isUpsideDown = totalWeight(turned) > 1.02 * totalWeight(asFound);
  const first = isUpsideDown ? turned : asFound;
  const hasKorean = first.some(({ text }) => HAS_HANGUL.test(text));
  return [
    ...first,
    ...(await readAll(
      readers,
      picture,
      isUpsideDown ? rest.map(flipped) : rest,
      hasKorean,
    )),
  ];
}

/** Turns the page so that its heaviest line is level. Columns of Japanese then read from the right, as they should. */
function runsOf(readings: Reading[]): Run[] {
  const { angle } = readings.reduce((a, b) =>
    worthOfReading(b) > worthOfReading(a) ? b : a,
  ).area;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return readings.map(({ text, area: { x, y, width, height } }) => {
    const along = x * cos + y * sin;
    const down = y * cos - x * sin;
    return {
      text,
      left: along - width / 2,
      right: along + width / 2,
      top: down - height * 0.4,
      bottom: down + height * 0.4,
    };
  });
}

const LEAST_WORDS_TO_JUDGE = 6;
const FOREIGN_LEAD = 0.15;

/** The reader takes other alphabets for English, letter by letter, but doubts them. Beside those, only clear lines are kept. */
function trusted(readings: Reading[]): Reading[] {
  const sum = (value: (reading: Reading) => number) =>
    readings.reduce(
      (total, reading) => total + value(reading) * reading.area.width,
      0,
    );
  if (
    sum(({ confidence }) => confidence) >=
    LEAST_MEAN_CONFIDENCE * sum(() => 1)
  )
    return readings.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE);
  const hasWords = readings.some(
    ({ text, confidence }) => confidence >= CLEAR && WHOLE_WORD.test(text),
  );
  return hasWords
    ? readings.filter(({ confidence }) => confidence >= SURE)
    : [];
}

function isInSupportedLanguage(text: string) {
  if (
    HAS_CJK.test(text) ||
    (text.match(/\p{L}{3,}/gu)?.length ?? 0) < LEAST_WORDS_TO_JUDGE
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
  const paragraphs = [
    await readAlike(
      readers,
      picture,
      areas.filter((area) => !runsDownward(area)),
    ),
    await readAlike(readers, picture, areas.filter(runsDownward)),
  ]
    .map(trusted)
    .filter((readings) => readings.length)
    .sort((a, b) => totalWeight(b) - totalWeight(a))
    .flatMap((readings) => paragraphsOf(inReadingOrder(runsOf(readings))));
  return isInSupportedLanguage(paragraphs.join(" ")) ? paragraphs : [];
}
