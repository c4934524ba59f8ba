import { createFaultyDisk } from "@/test-utils/faulty-disk";
import { createScriptedMicrophone } from "@/test-utils/scripted-microphone";
import { installScriptedModel } from "@/test-utils/scripted-model";
import { openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  silence,
  synthesizedClip,
} from "@/test-utils/test-speech/test-speech";

const [english, spanish] = ["high-1", "spanish-1"].map(synthesizedClip);
const IN_SPANISH =
  "Creo que es una idea muy buena, y llamaré a la oficina mañana por la mañana.";
const IN_ENGLISH =
  "Good morning. Tomorrow we are going to visit my family in the city.";

/** Real speech detection, with a recognizer that gives the lines in turn. */
async function openWithScript(lines, speechOutput) {
  const microphone = createScriptedMicrophone();
  const disk = createFaultyDisk();
  const transcribe = async (samples) =>
    samples.some(Boolean) ? (lines.shift() ?? spanish) : { text: "" };
  const diary = await openTestDiary({
    ...(await testModels("whisper-base")),
    device: (real) => ({
      ...disk.wrap(real),
      microphone,
      speechOutput: { ...real.speechOutput, ...speechOutput },
    }),
    options: { ai: { transcribe } },
  });
  installScriptedModel(
    diary,
    ({ user }) => (user.includes("Spanish") ? IN_SPANISH : IN_ENGLISH),
    "translator",
  );
  await diary.start();
  const turns = [];
  const start = (options) =>
    diary.interpreter.start({
      otherLang: "es",
      onTurn: (turn) => turns.push(turn),
      ...options,
    });
  return { diary, disk, microphone, turns, start };
}

test("both directions are translated, and saved turn by turn as a record", async () => {
  const { diary, microphone, start } = await openWithScript([english, spanish]);
  const session = await start();
  const { samples, parts } = joinClips([english, spanish], 1000);
  await microphone.speak(samples);
  await session.caughtUp();
  expect(await diary.segments.of(session.recordId)).toHaveLength(2);
  await expect(start()).rejects.toThrow("already running");

  const id = await session.stop();
  await diary.queue.idle();
  expect(microphone.isOpen()).toBe(false);
  expect(await diary.records.get(id)).toMatchObject({
    type: "interpreter",
    status: "ready",
  });
  expect(await diary.audio.length(id)).toBeCloseTo(samples.length, -2);
  const lines = await diary.segments.of(id);
  expect(
    lines.map((line) => [line.translatedLang, line.translatedText]),
  ).toEqual([
    ["es", IN_SPANISH],
    ["en", IN_ENGLISH],
  ]);
  expect(Math.abs(lines[1].startMs - parts[1].startMs)).toBeLessThan(500);
  expect((await diary.speakers.of(id)).map(({ label }) => label)).toEqual([
    "Me",
    "Other person",
  ]);
  expect((await diary.words.list()).map(({ term }) => term)).toContain(
    "familia",
  );
});

test("failure case: its own voice, heard again 200 ms late, makes no turn", async () => {
  const echo = joinClips([{ samples: silence(200) }, spanish], 0).samples;
  const lateBy = silence(200).length;
  let spoke;
  const hasSpoken = new Promise((done) => (spoke = done));
  const speak = jest.fn(async () => {
    await microphone.speak(echo.subarray(0, -lateBy));
    setImmediate(spoke);
  });
  const { diary, microphone, turns, start } = await openWithScript([english], {
    canSpeak: async () => true,
    speak,
  });
  await diary.settings.update({ interpreterSpeaks: true });
  const session = await start();
  await microphone.speak(joinClips([english], 1000).samples);
  await hasSpoken;
  await microphone.speak(
    joinClips([{ samples: echo.subarray(-lateBy) }], 1500).samples,
  );
  expect(speak.mock.calls).toEqual([[IN_SPANISH, "es"]]);

  await diary.settings.update({ interpreterSpeaks: false });
  await microphone.speak(spanish.samples);
  await session.stop();
  expect(turns.map(({ lang }) => lang)).toEqual(["en", "es"]);
  expect(turns[1].startMs).toBeGreaterThan(turns[0].endMs + 5000);
});

test("a call fed from elsewhere translates only the other person", async () => {
  const { microphone, turns, start } = await openWithScript([english, spanish]);
  const session = await start({ external: true, oneWay: true });
  expect(microphone.isOpen()).toBe(false);
  await session.feed(joinClips([english, spanish], 1000).samples);
  await session.stop();
  expect(turns.map((turn) => turn.translatedText)).toEqual([IN_ENGLISH]);
});

test("a recording takes the microphone, and the session is saved", async () => {
  const { diary, microphone, start } = await openWithScript([english]);
  const { recordId, caughtUp } = await start();
  await microphone.speak(english.samples);
  const ended = new Promise((done) =>
    diary.interpreter.events.on("session", done),
  );
  await diary.recorder.start();
  expect(await ended).toBeNull();
  await caughtUp();
  expect(await diary.segments.of(recordId)).toHaveLength(1);
  await diary.recorder.stop();
});

test("a call is a gap in the record, and ends the turn that it cut", async () => {
  const { diary, microphone, turns, start } = await openWithScript([
    english,
    spanish,
  ]);
  const session = await start();
  await microphone.speak(english.samples);
  microphone.beginCall();
  await session.caughtUp();
  expect([diary.recorder.state().phase, turns.length]).toEqual([
    "interrupted",
    1,
  ]);
  microphone.endCall();
  await new Promise(setImmediate);
  await microphone.speak(spanish.samples);
  expect(await diary.records.gaps(await session.stop())).toMatchObject([
    { reason: "call" },
  ]);
  expect(turns.map(({ lang }) => lang)).toEqual(["en", "es"]);
});

test.each([false, true])(
  "with 50 MB free a session stops and keeps its turns, and the next is refused (fed: %s)",
  async (external) => {
    const { diary, disk, microphone, start } = await openWithScript([english]);
    const session = await start({ external });
    const saved = new Promise((done) =>
      diary.recorder.events.on("saved", done),
    );
    disk.reportedFree = 50e6;
    const { samples } = joinClips([english], 6000);
    await (external ? session.feed : microphone.speak)(samples);
    expect((await saved).problem).toEqual({ code: "recorder.full.body" });
    expect(await diary.segments.of(await session.stop())).toHaveLength(1);
    await expect(session.feed(samples)).rejects.toThrow("stopped listening");
    await expect(start({ external })).rejects.toThrow("Storage is full");
  },
);

test("speech that a kill kept from becoming a turn is transcribed at the next start", async () => {
  const { diary, disk, microphone, start } = await openWithScript([english]);
  const { recordId, caughtUp } = await start();
  await microphone.speak(joinClips([english], 1000).samples);
  await caughtUp();
  const [first] = await diary.segments.of(recordId);
  await microphone.speak(synthesizedClip("low-2").samples.subarray(0, 48_000));
  await disk.kill();
  diary.close = async () => {};

  const again = await openTestDiary({
    ...(await testModels("whisper-base")),
    home: diary.folders.home,
  });
  await again.start();
  await again.queue.idle();
  const lines = await again.segments.of(recordId);
  expect(lines[0]).toEqual(first);
  expect(
    lines
      .slice(1)
      .map(({ text }) => text)
      .join(),
  ).toMatch(/meeting/i);
  expect((await again.records.get(recordId)).status).toBe("ready");
});

test("the recording ends at once, though its last turn is still being heard", async () => {
  const slow = Promise.withResolvers();
  const { diary, microphone, start } = await openWithScript([slow.promise]);
  const session = await start();
  await microphone.speak(english.samples);
  await diary.recorder.stop();
  const status = async () => (await diary.records.get(session.recordId)).status;
  expect([diary.interpreter.current(), await status()]).toEqual([
    null,
    "queued",
  ]);
  slow.resolve(english);
  expect(await diary.segments.of(await session.stop())).toHaveLength(1);
  expect(await status()).toBe("ready");
});

test("a session in which nobody spoke leaves no record", async () => {
  const { diary, microphone, start } = await openWithScript([]);
  const session = await start();
  await microphone.speak(silence(2000));
  expect([
    await session.stop(),
    await diary.records.list(),
    await diary.files.list("records"),
  ]).toEqual([null, [], []]);
});

test("a session that cannot start says why, and leaves no record", async () => {
  const { diary, microphone, start } = await openWithScript([]);
  await expect(start({ otherLang: "en" })).rejects.toThrow(
    "other than your own",
  );
  microphone.allowed = false;
  await expect(start()).rejects.toThrow();
  expect(await diary.records.list()).toEqual([]);
  expect(diary.interpreter.current()).toBeNull();
  await expect(
    (await openTestDiary()).interpreter.start({ otherLang: "es" }),
  ).rejects.toThrow("Whisper");
});

test("Whisper alone translates into English, and says that the other way needs a download", async () => {
  const diary = await openTestDiary(await testModels("whisper-small"));
  expect(await diary.interpreter.readiness("es")).toEqual({
    canHear: true,
    toNative: "rough",
    toOther: "needs_model",
  });
  const session = await diary.interpreter.start({
    otherLang: "es",
    external: true,
  });
  await session.feed(joinClips([spanish, english], 1000).samples);
  const lines = await diary.segments.of(await session.stop());
  expect(lines.find(({ text }) => /familia/.test(text))).toMatchObject({
    translatedText: expect.stringMatching(/family/),
    translationState: "rough",
  });
  expect(lines.at(-1)).toMatchObject({
    lang: "en",
    translatedText: null,
    translationState: "needs_model",
  });
});
