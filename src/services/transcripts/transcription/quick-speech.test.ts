import { openTestDiary } from "@/test-utils/test-diary";
import { hasTestModel, testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  linesIn,
  synthesizedClip,
  transcribed,
} from "@/test-utils/test-speech/test-speech";

const withVoices = hasTestModel("voices") ? it : it.skip;

/** Transcribes clips that follow each other with next to no pause, and gives the lines of each. */
async function linesOfEach(names, ...models) {
  const diary = await openTestDiary(
    await testModels("whisper-base", ...models),
  );
  await diary.queue.run(["transcribe"]);
  const clips = names.map((name) => {
    const { samples } = synthesizedClip(name);
    const isLoud = (sample) => Math.abs(sample) > 300;
    return {
      samples: samples.subarray(
        samples.findIndex(isLoud),
        samples.findLastIndex(isLoud),
      ),
    };
  });
  const { samples, parts } = joinClips(clips, 120);
  const { lines } = await transcribed(diary, samples);
  return parts.map((part) => linesIn(lines, part));
}

it("writes a sentence as often as it was said", async () => {
  const said = await linesOfEach(["low-3", "low-3", "low-3"]);
  for (const lines of said)
    expect(lines.map(({ text }) => text).join(" ")).toMatch(/my sister/);
});

it("keeps both languages where one follows the other at once", async () => {
  const said = await linesOfEach(["spanish-1", "high-3"]);
  expect(said.map(([line]) => line?.lang)).toEqual(["es", "en"]);
});

withVoices(
  "gives each of a quick exchange's sentences, whole, to its own speaker",
  async () => {
    const said = await linesOfEach(
      ["low-1", "high-2", "low-3", "high-3"],
      "voices",
    );
    const speakers = said.map((lines) => [
      ...new Set(lines.map(({ speakerId }) => speakerId)),
    ]);
    const [[low], [high]] = speakers;
    expect(low).not.toBe(high);
    expect(speakers).toEqual([[low], [high], [low], [high]]);
    expect(said[1].at(-1).text).toMatch(/[.?]$/);
  },
);
