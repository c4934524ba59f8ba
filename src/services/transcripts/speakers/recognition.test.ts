import { openTestDiary } from "@/test-utils/test-diary";
import { hasTestModel, testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  readAudio,
  REAL_CLIPS,
  storeRecording,
  voiceClips,
  wavFile,
} from "@/test-utils/test-speech/test-speech";

// Some readers sound quite unlike themselves in another chapter. The voices benchmark counts all twelve.
const VOICES = REAL_CLIPS.length ? [3, 5] : [0, 1];
const withVoices = hasTestModel("voices") ? test : test.skip;

/** Records two voices in turn, and gives the label of the line in the middle of each. */
async function talk(diary, day, filter?) {
  const turns = VOICES.map((voice) => joinClips(voiceClips(voice, day)));
  const { samples, parts } = joinClips(turns);
  const { id } = await storeRecording(
    diary,
    readAudio(wavFile(samples), filter),
  );
  await diary.queue.idle();
  const segments = await diary.segments.of(id);
  return Promise.all(
    parts.map(({ startMs, endMs }) =>
      diary.speakers.get(
        segments.findLast((line) => line.startMs < (startMs + endMs) / 2)
          .speakerId,
      ),
    ),
  );
}

withVoices(
  "acceptance check 6: a named voice shows its name in later recordings, over the telephone too",
  async () => {
    const diary = await openTestDiary(
      await testModels("whisper-base", "voices"),
    );
    await diary.queue.run(["transcribe"]);
    const labels = (speakers) => speakers.map(({ label }) => label);

    const first = await talk(diary, 0);
    expect(labels(first)).toEqual(["Me", "Other person"]);
    await diary.speakers.name(first[1].id, "Reader");
    expect(labels(await talk(diary, 1))).toEqual(["Me", "Reader"]);
    expect(labels(await talk(diary, 1, "aresample=8000"))).toEqual([
      "Me",
      "Reader",
    ]);
  },
);
