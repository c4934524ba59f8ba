import type { Diary } from "@/services";

import { takeNotes } from "../meetings";

export const DAY = "2024-03-05";

const at = (time: string) => ({
  createdAt: `${DAY}T${time}:00Z`,
  timeZone: "UTC",
});
const talk = (script: string) =>
  script.split("\n").map((line) => {
    const [speaker, text] = line.split(": ");
    return { speaker, text };
  });

/** One invented day of five finished records, with Priya and Sam named. */
export async function storeDay(diary: Diary) {
  const morning = await takeNotes(
    diary,
    [
      "Um, slept badly again, the neighbour's dog was barking until two.",
      "I did manage a run along the canal before breakfast, first time this year.",
      "I need to call Mum about her birthday tonight.",
    ],
    at("07:40"),
  );
  const meeting = await takeNotes(
    diary,
    talk(`Me: Okay, good morning, let's get started.
Priya: So, uh, checkout errors went up to four percent after last week's release.
Me: Do we know why?
Priya: The main problem is the new payment library, it times out on slow connections.
Me: Right. Then let's go with the old payment library until the timeout is fixed.
Priya: Agreed.
Priya: I'll send the incident report to the client by Thursday.
Me: And I have to update the release plan before the next meeting.
Priya: The client was actually very calm about the checkout errors, they renewed for another year.
Me: Great, thanks everyone.`),
    {
      ...at("09:30"),
      title: "Release review",
      placeLabel: "Office",
      lat: 51.52,
      lon: -0.08,
    },
  );
  const lunch = await takeNotes(
    diary,
    talk(`Sam: So the big news is that Jo and I are moving to Lisbon in June.
Me: No way, congratulations!
Sam: Yeah, Jo got a teaching post there, and the kids are excited about living near the beach.
Me: I'll lend you my Portuguese books on Saturday.
Sam: That would be lovely.`),
    {
      ...at("12:45"),
      title: "Lunch with Sam",
      placeLabel: "Islington",
      lat: 51.54,
      lon: -0.1,
    },
  );
  const chat = await takeNotes(
    diary,
    talk(`Alex: shall we do dinner at the Thai place on Friday at 7?
Me: sounds good
Alex: can you book a table for four?
Me: sure`),
    { ...at("17:10"), type: "chat" },
  );
  const evening = await takeNotes(
    diary,
    ["Finished the novel about the lighthouse keeper and cried at the ending."],
    at("22:15"),
  );

  for (const [{ record }, name] of [
    [meeting, "Priya"],
    [lunch, "Sam"],
  ] as const) {
    const speakers = await diary.speakers.of(record.id);
    await diary.speakers.name(
      speakers.find(({ label }) => label === name)!.id,
      name,
    );
  }
  return { morning, meeting, lunch, chat, evening };
}
