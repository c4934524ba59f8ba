import { openTestDiary } from "@/test-utils/test-diary";
import {
  joinClips,
  silence,
  synthesizedClip,
} from "@/test-utils/test-speech/test-speech";
import { samplesToMs } from "@/utils";

import { createUtteranceCutter } from "./utterances";

async function cut(samples, block, options?) {
  const cutter = createUtteranceCutter(await openTestDiary(), options);
  const found = [];
  for (let at = 0; at < samples.length; at += block)
    for (const utterance of await cutter.push(samples.subarray(at, at + block)))
      found.push({ ...utterance, givenMs: samplesToMs(at + block) });
  return { found, cutter };
}

it.each([333, 1600])(
  "gives each utterance whole, soon after it ends, from blocks of %i samples",
  async (block) => {
    const { samples, parts } = joinClips(
      ["low-3", "yes", "high-4"].map(synthesizedClip),
      1500,
    );
    const { found, cutter } = await cut(samples, block);
    expect(found).toHaveLength(3);
    found.forEach(({ startSample, samples: own, givenMs }, index) => {
      expect(own).toEqual(samples.slice(startSample, startSample + own.length));
      expect(samplesToMs(startSample)).toBeLessThanOrEqual(
        parts[index].startMs,
      );
      expect(samplesToMs(startSample + own.length)).toBeGreaterThan(
        parts[index].endMs - 400,
      );
      expect(givenMs).toBeLessThan(parts[index].endMs + 1000);
    });
    expect(await cutter.flush()).toEqual([]);
  },
);

it("cuts speech that never pauses, and gives the rest when flushed", async () => {
  const { samples } = joinClips(
    ["low-3", "low-4", "high-3"].map((name) => ({
      samples: synthesizedClip(name).samples.subarray(0, 64_000),
    })),
    0,
  );
  const { found, cutter } = await cut(samples, 1600, { longestMs: 5000 });
  expect(cutter.isHearingSpeech()).toBe(true);
  const all = [...found, ...(await cutter.flush())];
  expect(all.length).toBeGreaterThanOrEqual(3);
  expect(
    all.reduce((sum, utterance) => sum + utterance.samples.length, 0),
  ).toBe(samples.length);
});

it("gives nothing for silence", async () => {
  const { found, cutter } = await cut(silence(3000), 1600);
  expect([...found, ...(await cutter.flush())]).toEqual([]);
});
