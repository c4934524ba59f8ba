import { extensionOf } from "./file-kind";
import { calendarDay, timeOfDay } from "./wall-clock";

const LONGEST_TITLE = 120;

/** What cameras, recorders and share sheets call their files. */
const MACHINE_WORDS =
  /(?<![a-z])(img|image|photo|picture|vid|video|mov|mvimg|pxl|dsc[nf]?|aud|audio|ptt|wa|whatsapp|signal|kakaotalk|at|[ap]m|rec|recording|voice|screenshot|scan|doc|document|file|untitled|new|chats?|result|messages|text|shared?|tmp|temp|mp)(?![a-z])/gi;
const RANDOM_ID = /[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12,}/gi;

/** The name without its extension, or nothing when no person chose it, as with "IMG_0412.jpg". */
export function titleFromName(name: string): string | undefined {
  const extension = extensionOf(name);
  const stem = extension ? name.slice(0, -extension.length - 1) : name;
  const chosen = stem.replace(RANDOM_ID, "").replace(MACHINE_WORDS, "");
  return /\p{L}/u.test(chosen) ? asTitle(stem.replace(/_/g, " ")) : undefined;
}

export const asTitle = (text: string) =>
  [...text.normalize("NFC").replace(/\s+/g, " ").trim()]
    .slice(0, LONGEST_TITLE)
    .join("");

const YEAR_FIRST = String.raw`(?<!\d)(?<year>20\d\d)[-_.年]?(?<month>\d\d)[-_.月]?(?<day>\d\d)日?`;
/** With dots or a day above 12, since otherwise the month might come first. */
const DAY_FIRST = String.raw`(?<![\d.])(?=\d\d?\.|1[3-9]|[23]\d)(?<day>\d\d?)[-_.](?<month>\d\d?)[-_.](?<year>20\d\d)`;
const HALF = String.raw`(?:\s?(?<half>[ap])m(?![a-z]))?`;
const WITH_SECONDS = String.raw`\D{0,5}?(?<hour>\d\d?)[-_.:h]?(?<minute>\d\d)[-_.:m]?(?<second>\d\d)`;
/** Four digits alone are a time only when they are tied to the date. */
const WITHOUT_SECONDS = String.raw`(?:\D{1,5}?(?=\d\d?[-_.:h]\d\d)|[-_T])(?<hour>\d\d?)[-_.:h]?(?<minute>\d\d)(?!\d)`;

const STAMPS = [
  ...[YEAR_FIRST, DAY_FIRST].flatMap((date) => [
    date + WITH_SECONDS + HALF,
    date + WITHOUT_SECONDS + HALF,
    // A date at the start files it. Further on, it may be its subject.
    `^${date}(?!\\d)`,
  ]),
  // Samsung's call recordings: "Call Ana_240105_143000.m4a".
  String.raw`_(?<year>\d\d)(?<month>\d\d)(?<day>\d\d)_(?<hour>\d\d)(?<minute>\d\d)(?<second>\d\d)\.`,
  // WhatsApp's attachments give only the day.
  `${YEAR_FIRST}-WA\\d`,
].map((pattern) => new RegExp(pattern, "i"));

/** The wall-clock time that a recorder, a camera or a person wrote into the name. A day alone gives its noon. */
export function timeFromName(name: string): number | null {
  for (const stamp of STAMPS) {
    const found = stamp.exec(name)?.groups;
    if (!found) continue;
    const {
      year,
      month,
      day,
      hour = "12",
      minute = "0",
      second = "0",
      half,
    } = found;
    if (+hour > 23 || +minute > 59 || +second > 59) continue;
    const midnight = calendarDay(2000 + (+year % 100), +month, +day);
    const hours = half ? (+hour % 12) + (/p/i.test(half) ? 12 : 0) : +hour;
    if (midnight !== null) return midnight + timeOfDay(hours, +minute, +second);
  }
  return null;
}
