import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { errorTextOf } from "@/localization";
import { failJob } from "@/services/pipeline/queue/job-writes";
import { importFile } from "@/test-utils/import-samples/import-samples";
import { openTestDiary, temporaryFolder } from "@/test-utils/test-diary";
import { msToSamples } from "@/utils";

let diary;
beforeAll(async () => (diary = await openTestDiary()));

function made(name, options) {
  const file = path.join(temporaryFolder(), name);
  execFileSync("ffmpeg", ["-v", "error", ...options.split(" "), file]);
  return fs.readFileSync(file);
}
const tone = (pitch, seconds) => `-f lavfi -i sine=${pitch}:d=${seconds}`;

/** The pitch in each second, to the nearest 100 Hz. Silence is 0. */
async function pitches({ id, durationMs }) {
  const found = [];
  for (let ms = 250; ms + 500 < durationMs; ms += 1000) {
    const samples = await diary.audio.read(id, msToSamples(ms), 8000);
    const rises = samples.filter(
      (value, at) => value >= 500 && samples[at - 1] < 500,
    );
    found.push(Math.round(rises.length / 50) * 100);
  }
  return found;
}

const TWO_TRACKS = `${tone(400, 1)} ${tone(900, 2)} -map 0 -map 1`;

// prettier-ignore
test.each([
  ["opposed.wav", `${tone(400, 2)} -af pan=stereo|c0=c0|c1=-1*c0`, [400, 400], null],
  ["right-only.wav", `${tone(400, 2)} -af pan=stereo|c1=c0`, [400, 400], null],
  ["centre.flac", `${tone(400, 1)} -af pan=5.1|FC=c0`, [400], null],
  ["hole.mkv", `${tone(400, 4)} -af aselect=not(between(t\\,1\\,3)) -c:a libopus`, [400, 0, 0, 400], null],
  ["tracks.mp4", TWO_TRACKS, [400, 900, 900], "The file's 2 sound tracks follow one another here."],
])("%s keeps its sound", async (name, options, expected, notice) => {
  const record = await importFile(diary, name, made(name, options));
  expect([await pitches(record), errorTextOf(record)]).toEqual([expected, notice]);
});

test.each([
  ["a.wav", ""],
  ["a.mp3", ""],
  ["a.flac", ""],
  ["a.m4a", " -movflags +faststart"],
])(
  "a cut %s gives what is there, and says that it is cut",
  async (name, more) => {
    const whole = made(name, tone(400, 20) + more);
    const record = await importFile(
      diary,
      name,
      whole.subarray(0, whole.length * 0.9),
    );
    expect((await pitches(record)).slice(0, 15)).toEqual(Array(15).fill(400));
    expect(errorTextOf(record)).toContain("cut short");
  },
);

test("a decoder that reaches only the first track, as a phone's does, has the other named", async () => {
  const phone = await openTestDiary({
    device: ({ audioCodec }) => ({
      audioCodec: {
        ...audioCodec,
        decode: (from, to, facts) =>
          audioCodec.decode(from, to, { ...facts, channelsByTrack: [1] }),
      },
    }),
  });
  expect(
    errorTextOf(await importFile(phone, "a.mp4", made("a.mp4", TWO_TRACKS))),
  ).toBe("Further sound tracks that this device could not read: 1.");
});

test("an Ogg file of Opus is kept under the extension that iOS opens", async () => {
  await diary.files.write(
    "scratch/a",
    made("a.ogg", `${tone(400, 1)} -c:a libopus`),
  );
  const { record } = await diary.imports.addFile({
    path: "scratch/a",
    name: "a.ogg",
  });
  expect(record.sourcePath).toMatch(/\.opus$/);
});

test("the notice of a cut outlives a failure and its retry", async () => {
  const own = await openTestDiary();
  const whole = made("b.wav", tone(400, 20));
  const { id } = await importFile(
    own,
    "b.wav",
    whole.subarray(0, whole.length / 2),
  );
  const told = async () => errorTextOf(await own.records.get(id));
  const notice = await told();
  own.queue.hold();
  const job = (await own.queue.jobsOf(id)).find(
    ({ kind }) => kind === "transcribe",
  );
  for (const text of ["The engine stopped.", "It stopped again."]) {
    await own.commit(failJob(job, { text }));
    expect(await told()).toBe(`${text} ${notice}`);
  }
  await own.queue.retry(id);
  expect(await told()).toContain("cut short");
  expect(await told()).toBe(notice);
});
