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

const DATE = /(?<!\d)(20\d\d)([-_.]?)(\d\d)\2(\d\d)/.source;
const TIME = /\D{0,5}?(\d\d?)[-_.h]?(\d\d)[-_.m]?(\d\d)(?:\s?([ap])m\b)?/
  .source;
const STAMPS = [
  new RegExp(DATE + TIME, "i"),
  // Samsung's call recordings: "Call Ana_240105_143000.m4a".
  /_(\d\d)()(\d\d)(\d\d)_(\d\d)(\d\d)(\d\d)\./,
  // WhatsApp's attachments give only the day.
  new RegExp(`${DATE}-WA\\d`),
];

/** The wall-clock time that a recorder or camera wrote into the name. A date alone may be its subject, and is not taken. */
export function timeFromName(name: string): number | null {
  for (const stamp of STAMPS) {
    const [
      ,
      year,
      ,
      month,
      day,
      hour = "12",
      minute = "0",
      second = "0",
      half,
    ] = stamp.exec(name) ?? [];
    if (!year || +hour > 23 || +minute > 59 || +second > 59) continue;
    const midnight = calendarDay(2000 + (+year % 100), +month, +day);
    const hours = half ? (+hour % 12) + (/p/i.test(half) ? 12 : 0) : +hour;
    if (midnight !== null) return midnight + timeOfDay(hours, +minute, +second);
  }
  return null;
}
