import type { System } from "@/native";
import { eachPaced } from "@/utils";

import { ENCRYPTION_NOTICE, isAppNotice } from "./app-notices";
import type { StampedRow } from "./stamped-rows";
import { readTime, settleDates } from "./stamps";

/** Messages arrive a little out of order, and summer time repeats an hour. */
const SLACK_MS = 2 * 3_600_000;

export interface Message {
  sender?: string;
  /** What the clock showed, counted as if in UTC. */
  shown?: number;
  text: string;
}

/** What WhatsApp for iOS calls the sender of a group's notices. */
function groupNameOf(rows: StampedRow[]) {
  const [first] = rows;
  const speaks = ({ sender, isMarked }: StampedRow) =>
    sender === first.sender && !isMarked;
  return first?.isMarked &&
    ENCRYPTION_NOTICE.test(first.text) &&
    !rows.some(speaks)
    ? first.sender
    : undefined;
}

/** Whether each row's sender surely takes part: they write first, last or more than once. */
function regularsOf(rows: StampedRow[]) {
  const senders = rows.flatMap(({ sender }) => sender ?? []);
  const seen = new Set<string>();
  const regulars = new Set([senders[0], senders.at(-1)]);
  for (const sender of senders)
    (seen.has(sender) ? regulars : seen).add(sender);
  return rows.map(({ sender }) => !!sender && regulars.has(sender));
}

/**
 * Tells what each stamped row is: a message; the app's own notice, which is left out; or a dated line that was typed into
 * the message before it, as its place in time shows. Any other is kept whole, with no sender, as is "Things to pack:".
 */
export async function messagesOf(rows: StampedRow[], system: System) {
  const isRegular = regularsOf(rows);
  const dates = new Set(
    rows.flatMap((row, at) => (isRegular[at] ? row.date : [])),
  );
  const dayOf = settleDates([...dates], system.now(), system.locales()[0]);
  const times: (number | undefined)[] = [];
  await eachPaced(rows, ({ date, time }) => {
    const day = dayOf(date);
    const clock = readTime(time);
    times.push(day === null || clock === null ? undefined : day + clock);
  });
  const nextTimes = Array<number>(rows.length).fill(Infinity);
  for (let at = rows.length - 1; at > 0; at--)
    nextTimes[at - 1] = (isRegular[at] ? times[at] : null) ?? nextTimes[at];

  const groupName = groupNameOf(rows);
  const speaking = new Set(
    rows.map(({ sender, text, rest }) => /[^\s"]/.test(text + rest) && sender),
  );
  const messages: Message[] = [];
  let lastTime = -Infinity;
  await eachPaced(rows, ({ sender, text, whole, rest, isMarked }, at) => {
    const shown = times[at];
    const last = messages.at(-1);
    // Where the messages around it run backward, its time shows nothing.
    const isOutOfPlace =
      shown === undefined ||
      (!isRegular[at] &&
        lastTime <= nextTimes[at] + SLACK_MS &&
        (shown < lastTime - SLACK_MS || shown > nextTimes[at] + SLACK_MS));
    // KakaoTalk starts a day with a bare stamp.
    const startsDay = !sender && !text && rows[at + 1]?.date === rows[at].date;
    const isNotice = sender
      ? sender === groupName ||
        (!at && isMarked && ENCRYPTION_NOTICE.test(text))
      : startsDay || isAppNotice(text);
    const goesOn =
      !sender && !isNotice && !!last && /[:：]$/.test(rows[at - 1].text);

    if (last && !startsDay && (isOutOfPlace || goesOn))
      last.text += `\n${whole}${rest}`;
    else if (isNotice) {
      if (rest.trim()) messages.push({ shown, text: rest });
    } else if (sender && speaking.has(sender) && shown !== undefined) {
      messages.push({ sender, shown, text: text + rest });
      if (isRegular[at]) lastTime = shown;
    } else messages.push({ shown, text: whole + rest });
  });
  return messages;
}
