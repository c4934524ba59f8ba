import { tzOffset } from "@date-fns/tz";

/** Between them they have every offset in use that is not a whole hour. Those without summer time come first. */
const PART_HOUR_ZONES = [
  "Asia/Kolkata",
  "Asia/Kathmandu",
  "Asia/Kabul",
  "Asia/Tehran",
  "Asia/Yangon",
  "Australia/Darwin",
  "Australia/Eucla",
  "Pacific/Marquesas",
  "America/St_Johns",
  "Australia/Adelaide",
  "Australia/Lord_Howe",
  "Pacific/Chatham",
];
const OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;
const known = new Set<string>();

function isKnown(timeZone: string) {
  if (known.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    known.add(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Whether a stored name can be worked with. */
export const isTimeZone = (name: string) =>
  name !== "" && !Number.isNaN(tzOffset(name, new Date()));

/**
 * The name of a zone that every engine knows. A system may give none, or an offset such as "GMT+05:30":
 * then it is a zone with that offset, or with the clock's own.
 */
export function knownTimeZone(name: string | null | undefined): string {
  const [, sign, hours, minutes = 0] = OFFSET.exec(name ?? "") ?? [];
  if (name && !sign && isKnown(name)) return name;
  const now = new Date();
  const offset = sign
    ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes))
    : -now.getTimezoneOffset();
  const wholeHours = Math.max(-12, Math.min(14, Math.round(offset / 60)));
  // These names count the other way.
  const nearest = wholeHours
    ? `Etc/GMT${wholeHours > 0 ? "-" : "+"}${Math.abs(wholeHours)}`
    : "UTC";
  if (offset % 60 === 0) return nearest;
  return (
    PART_HOUR_ZONES.find((zone) => tzOffset(zone, now) === offset) ?? nearest
  );
}
