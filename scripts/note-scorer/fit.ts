// Learns the weights by which notes are chosen: npx tsx scripts/note-scorer/fit.ts
// Without the meeting corpora, the weights that were learned from them stay as they are.
import { readFileSync, writeFileSync } from "node:fs";

import { OUTCOMES } from "@/services/summaries/notes/choosing/scorer";
import { isHeldOut, readMeetings } from "@/test-utils/meetings";
import { cleanUp, openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

import { describeLabelled, learnFromLabels } from "./from-labels";
import { learnFromMeetings, prepareMeetings } from "./from-meetings";
import { learnFromTalk } from "./from-talk";

const WEIGHTS = "src/services/summaries/notes/choosing/weights.json";

async function main() {
  const diary = await openTestDiary(await testModels("minilm"));
  const scorers = {
    ...(JSON.parse(readFileSync(WEIGHTS, "utf8")) as object),
    ...(await learnFromTalk(diary)),
  };
  // The meetings' scorers build on these.
  writeFileSync(WEIGHTS, JSON.stringify(scorers));
  const meetings = await prepareMeetings(
    diary,
    readMeetings("more-meetings").filter((meeting) => !isHeldOut(meeting)),
  );
  for (const way of meetings.length ? ["", "ByPhrasing"] : []) {
    for (const kind of OUTCOMES)
      scorers[`meeting${way} ${kind}`] = learnFromMeetings(
        meetings,
        kind,
        !way,
      );
    const rows = await describeLabelled(diary, meetings, !way);
    for (const [kind, weights] of learnFromLabels(rows))
      scorers[`minutes${way} ${kind}`] = weights;
  }
  writeFileSync(WEIGHTS, JSON.stringify(scorers));
  await cleanUp();
}

void main();
