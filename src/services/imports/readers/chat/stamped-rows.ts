import { eachPaced } from "@/utils";

import type { Layout, Opening } from "./layouts";
import { withPlainDigits } from "./stamps";

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// WhatsApp for iOS puts its notices in the mouth of the chat, behind a direction mark.
const MARKED_AS_NOTICE = /^[^\]]*\][^:]*: \u200e/;

/** A row that starts as a message does, with the rows that follow it. */
export interface StampedRow extends Opening {
  date: string;
  /** The row as it was written, stamp and all. */
  whole: string;
  /** The rows after it, each behind a line end. */
  rest: string;
  isMarked: boolean;
}

const unmarked = (row: string) =>
  row.replace(DIRECTION_MARKS, "").normalize("NFC");
const hasLoneQuote = (text: string) => text.split('"').length % 2 === 0;

/** Splits a chat's rows at each stamp of the layout. Only the lines that give the day are left out. */
export async function splitAtStamps(rows: string[], layout: Layout) {
  const heading: string[] = [];
  const stamped: StampedRow[] = [];
  const senders = new Set<string>();
  let day: string | undefined;
  let quotedUntil = -1;
  const openingAt = (index: number) =>
    layout.opening(unmarked(rows[index] ?? "").trimStart(), senders);

  /** The row that closes a quote. One that runs into a known sender's message was only typed. */
  function endOfQuote(start: number) {
    for (let index = start + 1; index < rows.length; index++) {
      if (senders.has(openingAt(index)?.sender ?? "")) break;
      if (hasLoneQuote(rows[index]))
        return rows[index].trimEnd().endsWith('"') ? index : -1;
    }
    return -1;
  }

  function isBeforeMessage(index: number) {
    let next = index + 1;
    while (rows[next]?.trim() === "") next++;
    return openingAt(next) !== null;
  }

  await eachPaced(rows, (row, index) => {
    const line = unmarked(row);
    const isFree = index > quotedUntil;
    const opening = isFree && layout.opening(line.trimStart(), senders);
    const date = opening && (opening.date ?? day);
    if (date) {
      const { time, sender, text } = opening;
      stamped.push({
        date: withPlainDigits(date),
        time: withPlainDigits(time),
        sender,
        text: text.trimEnd(),
        whole: line,
        rest: "",
        isMarked: line.length < row.length && MARKED_AS_NOTICE.test(row),
      });
      if (sender) senders.add(sender);
      if (layout.unquote && text.startsWith('"') && hasLoneQuote(text))
        quotedUntil = endOfQuote(index);
      return;
    }
    const newDay = isFree && layout.day?.exec(line)?.[1];
    if (newDay && isBeforeMessage(index)) day = newDay;
    else if (stamped.length) stamped.at(-1)!.rest += `\n${line.trimEnd()}`;
    else if (line.trim()) heading.push(line.trim());
  });
  return { heading, stamped };
}
