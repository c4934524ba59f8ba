import fc from "fast-check";

import { createScriptedWatch } from "@/test-utils/scripted-watch";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  silence,
  speechClips,
  synthesizedClip,
} from "@/test-utils/test-speech/test-speech";
import { wordsTable } from "@/services/database";

import { draftWord } from "../../words/draft-word";
import examples from "../messages/examples.json";

async function pair(...models) {
  const watch = createScriptedWatch();
  const diary = await openTestDiary({
    ...(await testModels(...models)),
    device: watch.device,
  });
  expect(await diary.start()).toEqual([]);
  return { watch, diary };
}

async function addWord(diary, term, lang, meaning) {
  const word = draftWord(diary.system, {
    term,
    lang,
    meaning,
    meaningLang: diary.settings.get().nativeLang,
  });
  await diary.commit([wordsTable.insert(word)]);
  return word.id;
}

const spoken = (name) => joinClips([synthesizedClip(name)]).samples;

test("the watch follows the phone's language and the workout switch", async () => {
  const { watch, diary } = await pair();
  expect(watch.settings()).toMatchObject({ uiLang: "en", workout: true });
  await diary.settings.update({ uiLang: "ja", watchWorkout: false });
  expect(watch.settings()).toMatchObject({ uiLang: "ja", workout: false });
  expect((await watch.sendRaw("{")).error).toContain("アップデート");
});

test("a watch recording is transcribed on the phone", async () => {
  const { watch, diary } = await pair("whisper-base");
  const { recordId, files } = watch.record(spoken("low-2"));
  files.forEach(watch.deliver);
  await diary.watch.catchUp();
  await diary.queue.idle();
  expect(await diary.records.get(recordId)).toMatchObject({
    type: "watch_voice",
    status: "ready",
  });
  expect((await diary.segments.of(recordId))[0].text).toMatch(/meeting/i);
});

test("a spoken question is answered from the records, to be read aloud", async () => {
  const { watch, diary } = await pair("whisper-base");
  await storeRecord(diary, [
    "The meeting about the report is on Friday at ten.",
    "I bought apples.",
  ]);
  expect(
    (await watch.talk({ purpose: "ask" }, spoken("low-2"))).lines,
  ).toMatchObject([
    {
      heard: expect.stringMatching(/meeting/i),
      text: expect.stringContaining("Friday at ten"),
      lang: "en",
      speak: true,
    },
  ]);
  expect((await watch.talk({ purpose: "ask" }, silence(2000))).error).toContain(
    "Nothing was heard",
  );
  expect(
    (await watch.talk({ purpose: "ask" }, silence(61_000))).error,
  ).toContain("too long");
});

test.each(["interpret", "call"])(
  "%s translates what the watch hears and saves it, though every piece comes twice",
  async (purpose) => {
    const { watch, diary } = await pair("whisper-small");
    const { samples } = joinClips(speechClips("es", 1), 1500);
    expect((await watch.talk({ purpose }, samples)).error).toContain(
      "Choose the other language",
    );

    await diary.settings.update({
      interpreterLang: "es",
      interpreterSpeaks: true,
    });
    const { lines } = await watch.talk({ purpose }, samples, 2);
    const [record] = await diary.records.list();
    const segments = await diary.segments.of(record.id);
    expect(record).toMatchObject({ type: "interpreter", status: "ready" });
    expect(await diary.audio.length(record.id)).toBe(samples.length);
    expect(segments[0]).toMatchObject({
      lang: "es",
      translatedText: expect.any(String),
    });
    expect(lines).toEqual(
      segments.map(({ text, translatedText }) => ({
        heard: text,
        text: translatedText,
        lang: "en",
        speak: true,
      })),
    );
    await diary.close();
  },
);

test("a translation that the watch walks away from is saved, and its next piece is told so", async () => {
  const { watch, diary } = await pair("whisper-base");
  await diary.settings.update({ interpreterLang: "es" });
  const piece = {
    kind: "audio",
    sessionId: "A",
    piece: 0,
    samples: Buffer.from(
      synthesizedClip("spanish-1").samples.slice(0, 16_000).buffer,
    ).toString("base64"),
  };
  await watch.send({ kind: "begin", sessionId: "A", purpose: "interpret" });
  jest.useFakeTimers({
    doNotFake: [
      "nextTick",
      "setImmediate",
      "performance",
      "queueMicrotask",
      "Date",
      "hrtime",
    ],
    advanceTimers: true,
  });
  await watch.send(piece);
  jest.advanceTimersByTime(30_000);
  const { error } = await watch.send({ ...piece, piece: 1 });
  await diary.queue.idle();
  jest.useRealTimers();
  expect(error).toContain("stopped listening");
  expect(await diary.records.list()).toMatchObject([
    { status: "ready", durationMs: 1000 },
  ]);
});

test("words are reviewed and drilled from the watch", async () => {
  const { watch, diary } = await pair("whisper-base");
  // The book shows no words of the user's own language.
  await diary.settings.update({ nativeLang: "de" });
  const known = await addWord(diary, "puente", "es", "bridge");
  const wordId = await addWord(diary, "meeting", "en", "a gathering");
  expect((await watch.send({ kind: "words" })).cards).toContainEqual({
    wordId: known,
    term: "puente",
    lang: "es",
    meaning: "bridge",
  });
  expect(
    (await watch.send({ kind: "grade", wordId: known, knew: true })).cards,
  ).toMatchObject([{ wordId }]);
  expect(await wordsTable.get(diary.database, known)).toMatchObject({
    reps: 1,
  });

  const verdictOn = async (clip) =>
    (await watch.talk({ purpose: "drill", wordId }, spoken(clip))).lines[0]
      .text;
  expect(await verdictOn("low-2")).toBe("That's right");
  expect(await verdictOn("low-4")).toContain("Not quite");
});

test("a malformed message is refused, and harms neither the diary nor a talk under way", async () => {
  const { watch, diary } = await pair();
  const wordId = await addWord(diary, "puente", "es", "bridge");
  await watch.send({ kind: "begin", sessionId: "A1", purpose: "ask" });
  const changes = () => diary.database.query("SELECT total_changes() AS count");
  await diary.queue.idle();
  const before = await changes();

  const spoiled = fc
    .tuple(
      fc.constantFrom(...examples.Request),
      fc.nat(),
      fc.constantFrom(null, [], {}, -1.5, "!".repeat(99)),
    )
    .map(([request, at, value]) => {
      const fields = Object.keys(request);
      return JSON.stringify({
        ...request,
        wordId,
        [fields[at % fields.length]]: value,
      });
    });
  const property = fc.asyncProperty(
    fc.oneof(spoiled, fc.json(), fc.anything()),
    async (message) => {
      expect(await watch.sendRaw(message)).toEqual({
        version: 1,
        error: expect.stringContaining("Update Voice Diary"),
      });
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 300 });
  expect(await changes()).toEqual(before);
  expect(await watch.send(examples.Request[1])).toEqual({
    version: 1,
    lines: [],
  });
});
