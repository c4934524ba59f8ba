import { createScriptedMicrophone } from "@/test-utils/scripted-microphone";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  REAL_CLIPS,
  silence,
  storeRecording,
  synthesizedClip,
  transcribed,
  transcriptOf,
  voiceClips,
} from "@/test-utils/test-speech/test-speech";
import { segmentsTable } from "@/services/database";

const withVoices = REAL_CLIPS.length ? describe : describe.skip;
const sentences = (count) =>
  joinClips(Array(count).fill(synthesizedClip("low-3")), 1500);
const textsOf = (lines) => lines.map(({ text }) => text);

/** A running diary whose recognizer says `say(options)` for every window. */
async function open({ say = () => "Ask Shawn.", ...given } = {}) {
  const microphone = createScriptedMicrophone();
  const recognizer = { say, calls: 0 };
  const transcribe = async (_samples, options) => {
    recognizer.calls++;
    return {
      text: await recognizer.say(options),
      lang: options.langs[0] ?? "en",
    };
  };
  const diary = await openTestDiary({
    ...given,
    options: { ai: { transcribe } },
    device: () => ({ microphone }),
  });
  await diary.queue.run(["transcribe"]);
  async function speak(samples) {
    for (let at = 0; at < samples.length; at += 16_000) {
      await microphone.speak(samples.subarray(at, at + 16_000));
      await diary.queue.idle();
    }
  }
  return { diary, recognizer, speak };
}

it("shows lines while the recording goes on, and hears each sentence once", async () => {
  const { diary, recognizer, speak } = await open();
  const id = await diary.recorder.start();
  await speak(sentences(2).samples);
  await speak(silence(2000));
  const live = await transcriptOf(diary, id);
  expect(live).toMatchObject({
    record: { status: "recording" },
    speakers: [{ label: "Me" }],
  });
  expect(live.lines).toHaveLength(2);

  await speak(synthesizedClip("low-3").samples);
  await diary.recorder.stop();
  const done = await transcriptOf(diary, id);
  expect(done.record).toMatchObject({ status: "ready", sourceLang: "en" });
  expect(done.lines.slice(0, 2)).toEqual(live.lines);
  expect([done.lines.length, recognizer.calls]).toEqual([3, 3]);
});

it("ends a line where the recording was paused", async () => {
  const { diary, speak } = await open({ say: () => "and then," });
  const { samples } = synthesizedClip("low-3");
  const id = await diary.recorder.start();
  await speak(samples.subarray(0, 32_000));
  await diary.recorder.pause();
  await diary.recorder.resume();
  await speak(samples.subarray(32_000));
  await diary.recorder.stop();
  const { lines } = await transcriptOf(diary, id);
  expect(lines).toHaveLength(2);
  expect(lines[0].endMs).toBeLessThanOrEqual(2000);
  expect(lines[1].startMs).toBeGreaterThanOrEqual(2000);
});

it("waits for the model, then transcribes", async () => {
  const waiting = await openTestDiary();
  await waiting.queue.run(["transcribe"]);
  const { record } = await transcribed(waiting, sentences(1).samples);
  expect(record.status).toBe("queued");
  expect(await waiting.queue.jobsOf(record.id)).toContainEqual(
    expect.objectContaining({ waitingFor: "model" }),
  );
  await expect(waiting.transcripts.again(record.id, null)).rejects.toThrow(
    "Download",
  );
  await waiting.queue.stop();

  const later = await openTestDiary({
    home: waiting.folders.home,
    ...(await testModels("whisper-base")),
  });
  await later.queue.run(["transcribe"]);
  expect((await transcriptOf(later, record.id)).text).toContain("my sister");
});

it("goes on after a kill, from the block that it was in", async () => {
  const { samples, parts } = sentences(12);
  const killed = await open();
  const stuck = new Promise((resolve) => {
    killed.recognizer.say = () =>
      killed.recognizer.calls < 7 ? "Before." : new Promise(resolve);
  });
  const { id } = await storeRecording(killed.diary, samples);
  const release = await stuck;

  const { diary, recognizer } = await open({
    home: killed.diary.folders.home,
    say: () => "After.",
  });
  const { lines } = await transcriptOf(diary, id);
  lines.forEach((line, index) =>
    expect(Math.abs(line.startMs - parts[index].startMs)).toBeLessThan(200),
  );
  expect(lines).toHaveLength(12);
  expect(recognizer.calls).toBe(
    textsOf(lines).filter((text) => text === "After.").length,
  );
  expect(recognizer.calls).toBeLessThan(10);
  killed.recognizer.say = () => "";
  release("");
});

describe("transcribing again", () => {
  it("uses the chosen language, and keeps the lines' ids and the user's edits", async () => {
    const { diary, recognizer } = await open();
    const { record, lines } = await transcribed(diary, sentences(8).samples);
    await diary.transcripts.editLine(lines[1].id, "My own words.");
    await diary.commit([
      segmentsTable.update(lines[0].id, {
        translatedText: "Old",
        translatedLang: "de",
        translationState: "checked",
      }),
    ]);

    recognizer.say = ({ langs }) =>
      langs[0] === "es" ? "Pregúntale." : "Ask.";
    await diary.transcripts.again(record.id, "es");
    const again = await transcriptOf(diary, record.id);
    expect(again.lines.map(({ id }) => id)).toEqual(lines.map(({ id }) => id));
    expect(textsOf(again.lines).slice(0, 3)).toEqual([
      "Pregúntale.",
      "My own words.",
      "Pregúntale.",
    ]);
    expect(again.lines[0]).toMatchObject({ lang: "es", translatedText: null });
    expect(again.record).toMatchObject({
      status: "ready",
      forcedLang: "es",
      sourceLang: "es",
    });
  });

  it("keeps the old text when it fails, and drops lines that are no longer heard", async () => {
    const { diary, recognizer } = await open();
    const { record, lines } = await transcribed(diary, sentences(2).samples);
    recognizer.say = () => Promise.reject(new Error("Out of memory"));
    await diary.transcripts.again(record.id, null);
    await expect(transcriptOf(diary, record.id)).rejects.toThrow(
      "Out of memory",
    );
    expect(await diary.segments.of(record.id)).toEqual(lines);

    recognizer.say = () => "";
    await diary.queue.retry(record.id);
    expect(await transcriptOf(diary, record.id)).toMatchObject({
      lines: [],
      speakers: [],
    });
  });

  it("is refused, with the cause, where it cannot run", async () => {
    const { diary } = await open();
    const { record } = await transcribed(diary, sentences(1).samples);
    const document = await storeRecord(diary, ["Text"], { type: "document" });
    await expect(diary.transcripts.again(record.id, "xx")).rejects.toThrow(
      "this language",
    );
    await expect(
      diary.transcripts.again(document.record.id, "en"),
    ).rejects.toThrow("no audio");
    await expect(
      diary.transcripts.again(await diary.recorder.start(), "en"),
    ).rejects.toThrow("Stop the recording");
    expect((await diary.records.get(record.id)).status).toBe("ready");
  });
});

describe("editing a line", () => {
  it("drops its translation, reads its language and queues what builds on it", async () => {
    const { diary } = await open();
    const { record, segments } = await storeRecord(diary, [
      {
        text: "Bueno",
        lang: "es",
        translatedText: "Good",
        translatedLang: "en",
        translationState: "checked",
      },
    ]);
    await expect(
      diary.transcripts.editLine(segments[0].id, " "),
    ).rejects.toThrow("Type");
    await diary.transcripts.editLine(
      segments[0].id,
      " We know what they want from us. ",
    );
    expect(await diary.segments.of(record.id)).toMatchObject([
      {
        text: "We know what they want from us.",
        lang: "en",
        edited: true,
        translatedText: null,
      },
    ]);
    expect(
      (await diary.queue.jobsOf(record.id)).map(({ kind }) => kind).sort(),
    ).toEqual(["index", "notes", "translate", "words"]);
  });

  it("offers a corrected name, which later records then use until it is forgotten", async () => {
    const { diary } = await open();
    const next = () => transcribed(diary, sentences(1).samples);
    const correction = await diary.transcripts.editLine(
      (await next()).lines[0].id,
      "Ask Seán.",
    );
    expect((await next()).text).toBe("Ask Shawn.");
    await diary.transcripts.rememberCorrection(correction);
    expect(await diary.transcripts.corrections()).toEqual([
      { heard: "Shawn", meant: "Seán" },
    ]);
    expect((await next()).text).toBe("Ask Seán.");
    await diary.transcripts.forgetCorrection("Shawn");
    expect((await next()).text).toBe("Ask Shawn.");
  });

  it("previews a corrected name in earlier records, and changes only the lines that were chosen", async () => {
    const { diary } = await open();
    const said = ["Ask Shawn.", "Shawnee is far.", "Shawn Lee called."];
    const { record, segments } = await storeRecord(diary, said);
    await storeRecord(diary, [{ text: "Dear Shawn", startMs: 0, endMs: 0 }]);
    const correction = { heard: "Shawn", meant: "Seán" };
    const preview = await diary.transcripts.previewCorrection(correction);
    expect(preview.map(({ corrected }) => corrected)).toEqual([
      "Ask Seán.",
      "Seán Lee called.",
    ]);
    expect(textsOf(await diary.segments.of(record.id))).toEqual(said);

    await diary.transcripts.rememberCorrection(correction, [segments[0].id]);
    expect(textsOf(await diary.segments.of(record.id))).toEqual([
      "Ask Seán.",
      ...said.slice(1),
    ]);
    expect(await diary.queue.jobsOf(record.id)).toContainEqual(
      expect.objectContaining({ kind: "notes" }),
    );
  });
});

withVoices("speakers", () => {
  const turn = (voice, index) =>
    joinClips([voiceClips(voice, 0)[index]], 3500).samples;
  const labelsOf = ({ lines, speakers }) =>
    lines
      .map(({ speakerId }) => speakers.find(({ id }) => id === speakerId).label)
      .filter((label, index, all) => label !== all[index - 1]);

  it("keep a name given during the recording, and through transcribing again", async () => {
    const { diary, speak } = await open(await testModels("voices"));
    const id = await diary.recorder.start();
    for (const voice of [0, 1]) await speak(turn(voice, 0));
    const other = (await diary.speakers.of(id)).find(({ isMe }) => !isMe);
    await diary.speakers.name(other.id, "Ann");
    for (const voice of [0, 1]) await speak(turn(voice, 1));
    await diary.recorder.stop();
    expect(labelsOf(await transcriptOf(diary, id))).toEqual([
      "Me",
      "Ann",
      "Me",
      "Ann",
    ]);

    await diary.transcripts.again(id, null);
    const again = await transcriptOf(diary, id);
    expect(labelsOf(again)).toEqual(["Me", "Ann", "Me", "Ann"]);
    expect(again.speakers).toHaveLength(2);
    expect(again.lines.at(-1).speakerId).toBe(other.id);
    expect(await diary.database.query("SELECT * FROM heard_voices")).toEqual(
      [],
    );
  });

  it("keep a line that the user gave to another, through transcribing again", async () => {
    const { diary } = await open(await testModels("voices"));
    const talk = joinClips(
      [0, 1, 0].map((voice) => ({ samples: turn(voice, 0) })),
    );
    const { record, lines } = await transcribed(diary, talk.samples);
    const other = lines.find((line) => line.speakerId !== lines[0].speakerId);
    await diary.speakers.moveLine(lines.at(-1).id, other.speakerId);
    const speakerIds = async () =>
      (await transcriptOf(diary, record.id)).lines.map((l) => l.speakerId);
    const chosen = await speakerIds();
    for (let time = 0; time < 2; time++) {
      await diary.transcripts.again(record.id, null);
      expect(await speakerIds()).toEqual(chosen);
    }
  });

  it("stay merged when the user merged them during the recording", async () => {
    const { diary, speak } = await open(await testModels("voices"));
    const id = await diary.recorder.start();
    for (const voice of [0, 1]) await speak(turn(voice, 0));
    const [first, second] = await diary.speakers.of(id);
    await diary.speakers.merge(second.id, first.id);
    await speak(turn(1, 1));
    await diary.recorder.stop();
    expect((await transcriptOf(diary, id)).speakers).toMatchObject([
      { id: first.id },
    ]);
  });
});
