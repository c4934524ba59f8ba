import { InvalidArgumentError } from "commander";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { baseLanguage } from "@/utils";

function checked<Value>(value: Value, isRight: boolean, expected: string) {
  if (!isRight) throw new InvalidArgumentError(`Expected ${expected}.`);
  return value;
}

const DAY = /^\d{4}-\d\d-\d\d/;

export const day = (text: string) =>
  checked(
    text,
    DAY.exec(text)?.[0] === text && isValid(parseISO(text)),
    "a date such as 2026-03-14",
  );

/** A time with no offset is local. */
export function isoTime(text: string) {
  const time = parseISO(text);
  return checked(
    time,
    DAY.test(text) && isValid(time),
    "a time such as 2026-03-14T09:30:00+01:00",
  ).toISOString();
}

export function languages(text: string) {
  const codes = text.split(",").map((tag) => baseLanguage(tag.trim()));
  const names = new Intl.DisplayNames("en", {
    type: "language",
    fallback: "none",
  });
  const isLanguage = (code: string) =>
    /^[a-z]{2,3}$/.test(code) && names.of(code);
  checked(codes, codes.every(isLanguage), "language codes such as en,es");
  const unheard = codes.find((code) => !SPEECH_LANGUAGES.includes(code));
  if (unheard)
    throw new InvalidArgumentError(
      `The speech model cannot be told ${names.of(unheard)} (${unheard}).`,
    );
  return codes;
}

export const port = (text: string) =>
  checked(
    Number(text),
    /^\d+$/.test(text) && Number(text) < 2 ** 16,
    "a port number",
  );
