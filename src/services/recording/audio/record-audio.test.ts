import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import fc from "fast-check";

import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { recordsTable } from "@/services/database";

import { chunkFile, compressedFile, joinedFile } from "./audio-files";
import { soundsAlike } from "./compression/sounds-alike";

const RATE = 16_000;

/** Syllable-like bursts of a gliding tone, different at every moment. */
const speechLike = (seconds) =>
  Int16Array.from({ length: seconds * RATE }, (_, at) => {
    const time = at / RATE;
    const swell = Math.max(0, Math.sin(time * 7) * Math.sin(time * 1.3 + 1));
    return 12_000 * swell * Math.sin(1400 * time + 90 * Math.sin(time * 3));
  });
const same = (a, b) =>
  Buffer.from(a.slice().buffer).equals(Buffer.from(b.slice().buffer));

async function setUp(device) {
  const diary = await openTestDiary({ device });
  const { id } = (await storeRecord(diary, [])).record;
  const at = (file) => path.join(diary.folders.home, file);
  const make = (file, ...args) =>
    execFileSync("ffmpeg", ["-v", "error", ...args, at(file)]);
  const compress = async () => {
    await diary.queue.run(["compress"]);
    await diary.queue.idle();
  };
  return { diary, audio: diary.audio, id, at, make, compress };
}

const lavfi = (source) => ["-f", "lavfi", "-i", source];

describe("chunks", () => {
  it("are flushed once each, as soon as they are full", async () => {
    const flushed = [];
    const { audio, id } = await setUp(({ files }) => ({
      files: {
        ...files,
        flush: async (file) =>
          void flushed.push([file, await files.size(file)]),
      },
    }));
    for (const seconds of [9, 1, 3, 19])
      await audio.append(id, new Int16Array(seconds * RATE));
    expect(flushed).toEqual(
      [0, 1, 2].map((index) => [chunkFile(id, index), 20 * RATE]),
    );
  });

  it("outlive a power cut during the join, which takes what was not flushed", async () => {
    let flushedBytes = 0;
    let removals = 0;
    const { audio, id, at } = await setUp(({ files }) => ({
      files: {
        ...files,
        flush: async (file) => void (flushedBytes = await files.size(file)),
        remove: (file) =>
          ++removals === 9
            ? Promise.reject(new Error("Power cut"))
            : files.remove(file),
      },
    }));
    const samples = speechLike(135);
    await audio.append(id, samples);
    await expect(audio.seal(id)).rejects.toThrow("Power cut");
    fs.truncateSync(at(joinedFile(id)), flushedBytes);
    await audio.seal(id);
    expect(same(await audio.read(id, 0, 1e7), samples)).toBe(true);
  });

  it("roll over at exactly ten seconds, and any range reads back before, during and after the join", async () => {
    const { audio, id, at } = await setUp();
    const samples = speechLike(135);
    for (let from = 0; from < samples.length; from += 7001)
      await audio.append(id, samples.subarray(from, from + 7001));
    expect(fs.statSync(at(chunkFile(id, 12))).size).toBe(320_000);

    const readsBack = () =>
      fc.assert(
        fc.asyncProperty(
          fc.nat(140 * RATE),
          fc.nat(25 * RATE),
          async (from, count) =>
            same(
              await audio.read(id, from, count),
              samples.subarray(from, from + count),
            ),
        ),
        { seed: 1, numRuns: 40 },
      );
    await readsBack();
    await Promise.all([audio.seal(id), readsBack()]);
    await readsBack();
    expect(fs.readdirSync(at(`records/${id}`))).toEqual(["audio.wav"]);
    expect((await audio.probe(joinedFile(id))).durationMs).toBe(135_000);
  });

  it("keep later times right when one in the middle was lost", async () => {
    const { audio, id, at } = await setUp();
    const samples = speechLike(25);
    await audio.append(id, samples);
    fs.rmSync(at(chunkFile(id, 1)));
    await audio.seal(id);
    expect(
      same(
        await audio.read(id, 0, 30 * RATE),
        samples.fill(0, 10 * RATE, 20 * RATE),
      ),
    ).toBe(true);
  });
});

describe("compression", () => {
  it("gives about 32 kbit/s, with no shift in time, and reads on while it runs", async () => {
    const { diary, audio, id, at, compress } = await setUp();
    const samples = speechLike(130);
    await audio.append(id, samples);
    await audio.seal(id);
    const bars = await audio.waveform(id, 50);

    const errorAt = async (from) => {
      const copy = await audio.read(id, from, 4 * RATE);
      const power = (of) => copy.reduce((sum, _, i) => sum + of(i) ** 2, 0);
      return (
        power((i) => copy[i] - samples[from + i]) /
        power((i) => samples[from + i])
      );
    };
    let working = true;
    const done = compress().then(() => (working = false));
    while (working) expect(await errorAt(RATE)).toBeLessThan(0.02);
    await done;

    for (const second of [0, 58, 118.5, 126])
      expect(await errorAt(second * RATE)).toBeLessThan(0.02);
    expect(await diary.records.get(id)).toMatchObject({
      audioPath: compressedFile(id),
      durationMs: 130_000,
    });
    expect(fs.existsSync(at(joinedFile(id)))).toBe(false);
    expect((fs.statSync(at(compressedFile(id))).size * 8) / 130).toBeLessThan(
      35_000,
    );
    expect(await audio.length(id)).toBe(samples.length);
    expect(await audio.read(id, 129 * RATE, 5 * RATE)).toHaveLength(RATE);
    expect(await audio.waveform(id, 50)).toEqual(bars);
    expect(Math.max(...bars)).toBe(1);
  });

  it.each([
    ["silence", (from, to) => ["-i", from, "-af", "volume=0", to]],
    ["half of the audio", (from, to) => ["-i", from, "-t", "10", to]],
    [
      "audio that is 300 ms late",
      (from, to) => ["-i", from, "-af", "adelay=300", to],
    ],
    [
      "a file that does not decode",
      (from, to) => ["-i", from, "-f", "s16be", to],
    ],
  ])("keeps the raw audio when the encoder writes %s", async (_, args) => {
    const { diary, audio, id, at, compress } = await setUp((real) => ({
      audioCodec: {
        ...real.audioCodec,
        async encode(from, to) {
          fs.mkdirSync(path.dirname(at(to)), { recursive: true });
          execFileSync("ffmpeg", ["-v", "error", ...args(at(from), at(to))]);
        },
      },
    }));
    const samples = speechLike(20);
    await audio.append(id, samples);
    await audio.seal(id);
    await compress();
    expect(await diary.records.get(id)).toMatchObject({
      audioPath: joinedFile(id),
      status: "ready",
    });
    expect(same(await audio.read(id, 0, samples.length), samples)).toBe(true);
    expect(fs.existsSync(at(compressedFile(id)))).toBe(false);
  });

  it("leaves the file that a player holds until it is let go", async () => {
    const { diary, audio, id, compress } = await setUp();
    await audio.append(id, speechLike(3));
    await audio.seal(id);
    const letGo = audio.hold(id);
    await compress();
    expect((await diary.records.get(id)).audioPath).toBe(joinedFile(id));
    letGo();
    await diary.queue.wake("audio");
    await diary.queue.idle();
    expect((await diary.records.get(id)).audioPath).toBe(compressedFile(id));
  });

  it("finds the compressed file again when a power cut undid the database's last writes", async () => {
    const { diary, audio, id, compress } = await setUp();
    await audio.append(id, speechLike(3));
    await audio.seal(id);
    await compress();
    await diary.commit([
      recordsTable.update(id, { audioPath: joinedFile(id) }),
    ]);
    await diary.queue.add(id, ["compress"]);
    await diary.queue.idle();
    expect((await diary.records.get(id)).audioPath).toBe(compressedFile(id));
    expect(await audio.read(id, 0, 5 * RATE)).toHaveLength(3 * RATE);
  });

  it("accepts a copy that is 30 ms late, as Android's encoder may leave it", () => {
    const samples = speechLike(30);
    const late = new Int16Array(samples.length + 480);
    late.set(samples, 480);
    expect(soundsAlike(samples, late)).toBe(true);
  });
});

describe("decoding imports", () => {
  it.each([
    "a.mp3",
    "a.m4a",
    "a.opus",
    "a.flac",
    "a.wav",
    "a.aac",
    "a.webm",
    "a.caf",
  ])("reads 48 kHz stereo %s", async (file) => {
    const { diary, audio, id, make } = await setUp();
    make(file, ...lavfi("sine=440:r=48000:d=3"), "-ac", "2");
    await audio.decodeInto(id, file);
    expect(
      Math.abs((await diary.records.get(id)).durationMs - 3000),
    ).toBeLessThan(60);
    const second = await audio.read(id, RATE, RATE);
    const rises = second.filter((value, i) => value >= 0 && second[i - 1] < 0);
    expect(Math.abs(rises.length - 440)).toBeLessThanOrEqual(1);
  });

  it("tells a video from audio, and when it was made", async () => {
    const { audio, make } = await setUp();
    make(
      "a.mp4",
      ...lavfi("color=s=16x16:d=2"),
      ...lavfi("sine=d=2"),
      "-metadata",
      "creation_time=2024-05-06T07:08:09Z",
    );
    expect(await audio.probe("a.mp4")).toEqual({
      durationMs: 2000,
      channelsByTrack: [1],
      hasVideo: true,
      createdAt: "2024-05-06T07:08:09.000Z",
    });
  });

  it("names the cause for each kind of bad file, and stores nothing", async () => {
    const { diary, audio, id, at, make } = await setUp();
    make("mute.mp4", ...lavfi("color=s=16x16:d=1"));
    make("cut.m4a", ...lavfi("sine=d=20"));
    fs.truncateSync(at("cut.m4a"), fs.statSync(at("cut.m4a")).size >> 1);
    make("other.mp3", ...lavfi("sine=d=1"));
    fs.writeFileSync(at("empty.mp3"), "");
    fs.writeFileSync(at("text.wav"), "Not audio at all. ".repeat(50));
    fs.writeFileSync(at("list.mp3"), "ffconcat version 1.0\nfile other.mp3\n");
    fs.writeFileSync(
      at("list.m3u8"),
      "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.mp3\n#EXT-X-ENDLIST\n",
    );

    for (const [file, cause] of Object.entries({
      "mute.mp4": "no sound",
      "cut.m4a": "cut short",
      "empty.mp3": "is empty",
      "text.wav": "damaged",
      "list.mp3": "damaged",
      "list.m3u8": "damaged",
    }))
      await expect(audio.decodeInto(id, file)).rejects.toThrow(cause);
    expect((await diary.records.get(id)).audioPath).toBeNull();
  });
});
