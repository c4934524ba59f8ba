// Learns the weights by which notes are chosen: npx tsx scripts/note-scorer/fit.ts
// Without the meeting corpora, the weights that were learned from them stay as they are.
import { readFileSync, writeFileSync } from "node:fs";

import { OUTCOMES } from "@/services/summaries/notes/choosing/scorer";
import { isHeldOut, readMeetings } from "@/test-utils/meetings";
import { cleanUp, openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

import { learnFromMeetings, prepareMeetings } from "./from-meetings";
import { learnFromTalk } from "./from-talk";

const WEIGHTS = "src/services/summaries/notes/choosing/weights.json";

async function main() {
  const diary = await openTestDiary(await testModels("minilm"));
  const scorers = {
    ...(JSON.parse(readFileSync(WEIGHTS, "utf8")) as object),
    ...(await learnFromTalk(diary)),
  };
  const meetings = await prepareMeetings(
    diary,
    readMeetings("more-meetings").filter((meeting) => !isHeldOut(meeting)),
  );
  for (const kind of meetings.length ? OUTCOMES : []) {
    scorers[`meeting ${kind}`] = learnFromMeetings(meetings, kind, true);
    scorers[`meetingByPhrasing ${kind}`] = learnFromMeetings(
      meetings,
      kind,
      false,
    );
  }
  writeFileSync(WEIGHTS, JSON.stringify(scorers));
  await cleanUp();
}

void main();
