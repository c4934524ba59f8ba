import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { voiceFrom } from "@/utils/voice";

import { openDiarization } from "./diarization";
import { voicesOf } from "./heard-voices";

/** One person's turns are alike enough to be one speaker, and each unlike enough to be a voice of its own. */
function turnOf(person, turn) {
  const embedding = new Float32Array(192);
  embedding[person] = embedding[2 + turn] = Math.SQRT1_2;
  return voiceFrom(embedding, 2, 5);
}

it("holds a bounded number of voices, and still finds someone who comes late", async () => {
  const diary = await openTestDiary();
  const { record } = await storeRecord(diary, []);
  for (let step = 0; step < 15; step++) {
    const diarization = await openDiarization(diary, record.id);
    for (let turn = step * 10; turn < step * 10 + 10; turn++)
      diarization.add(turnOf(step < 14 ? 0 : 1, turn), "en", null);
    await diary.commit(diarization.assign("test"));
  }
  const voices = await voicesOf(diary, record.id);
  expect(voices.length).toBeLessThan(60);
  expect(voices.reduce((sum, { seconds }) => sum + seconds, 0)).toBe(150 * 5);
  expect(new Set(voices.map(({ speakerId }) => speakerId)).size).toBe(2);
});
