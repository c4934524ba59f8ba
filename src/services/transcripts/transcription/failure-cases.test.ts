import { FRAME_SAMPLES } from "@/native/voice-engine/types";
import { recordsTable } from "@/services/database";
import { sharedFile } from "@/test-utils/shared-data";
import { openTestDiary } from "@/test-utils/test-diary";
import { remembering } from "@/test-utils/test-speech/remembering";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  linesIn,
  readAudio,
  REAL_CLIPS,
  silence,
  speechClips,
  synthesizedClip,
  transcribed,
  transcriptOf,
  voiceClips,
} from "@/test-utils/test-speech/test-speech";
import { scoredUnits, wordErrors } from "@/test-utils/test-speech/word-errors";
import { joinSamples, msToSamples } from "@/utils";

const withRealSpeech = REAL_CLIPS.length ? it : it.skip;
const VOICES = REAL_CLIPS.length ? ["voices"] : [];
const MINUTE_MS = 60_000;

jest.setTimeout(15 * MINUTE_MS);

async function open(models, options?) {
  const diary = await openTestDiary({
    ...(await testModels(...models)),
    options,
    device: ({ voiceEngine }) => ({
      voiceEngine: remembering(voiceEngine),
    }),
  });
  await diary.queue.run(["transcribe"]);
  return diary;
}

/** Stores a record a part at a time, since an hour and a half is too much to hold. */
async function transcribedParts(diary, parts) {
  const record = diary.records.draft({ type: "voice", status: "queued" });
  await diary.commit([recordsTable.insert(record)]);
  for (const part of parts) await diary.audio.append(record.id, part);
  await diary.queue.add(record.id, ["transcribe"]);
  const transcript = await transcriptOf(diary, record.id);
  await diary.deletion.deleteRecord(record.id);
  return transcript;
}

function hiss(ms, level) {
  let seed = 1;
  return silence(ms).map(
    () => ((seed = (seed * 48_271) % 2_147_483_647) % (2 * level)) - level,
  );
}

const errorOf = (clips, text) =>
  wordErrors(clips.map((clip) => clip.text).join(" "), text, clips[0].lang)
    .rate;

let diary;
beforeAll(async () => void (diary = await open(["whisper-base", ...VOICES])));

describe("silence, traffic, rain and music", () => {
  it("gives a ready record with no text for silence and hiss", async () => {
    for (const samples of [
      silence(5000),
      hiss(5000, 20),
      hiss(5000, 8000),
      silence(10),
    ])
      expect(await transcribed(diary, samples)).toMatchObject({
        record: { status: "ready", sourceLang: null },
        lines: [],
        speakers: [],
      });
  });

  withRealSpeech.each([
    "city_traffic",
    "rain",
    "music_jazz",
    "meeting_room",
    "clock",
    "dog",
  ])("gives no text for %s", async (name) => {
    expect(
      (
        await transcribed(
          diary,
          readAudio(sharedFile(`data/speech/noise/${name}.flac`)),
        )
      ).text,
    ).toBe("");
  });

  it("keeps a spoken thank you", async () => {
    const { text } = await transcribed(
      diary,
      joinSamples([
        hiss(4000, 200),
        synthesizedClip("thank-you").samples,
        hiss(4000, 200),
      ]),
    );
    expect(scoredUnits(text, "en")).toEqual(["thank", "you"]);
  });
});

it("gives text for speech 30 dB down, right after loud speech", async () => {
  const [loud, clip] = voiceClips(1, 0);
  const quiet = {
    ...clip,
    samples: clip.samples.map((sample) => Math.round(sample / 31.6)),
  };
  const { samples, parts } = joinClips([loud, quiet]);
  const { lines } = await transcribed(diary, samples);
  expect(
    errorOf(
      [quiet],
      linesIn(lines, parts[1])
        .map(({ text }) => text)
        .join(" "),
    ),
  ).toBeLessThan(0.2);
});

it("gives text for a yes of 0.4 s", async () => {
  const yes = synthesizedClip("yes").samples.subarray(0, msToSamples(400));
  for (const around of [0, 3000]) {
    const { text } = await transcribed(
      diary,
      joinSamples([silence(around), yes, silence(around)]),
    );
    expect(scoredUnits(text, "en")).toEqual(["yes"]);
  }
});

withRealSpeech.each([
  ["with", ["voices"], 200],
  ["without", [], 600],
])(
  "keeps the language of turns that alternate between English and Japanese, %s the voices model",
  async (_, voices, pauseMs) => {
    const japanese = speechClips("ja", 4);
    const { samples, parts } = joinClips(
      japanese.flatMap((clip, index) => [voiceClips(index, 0)[0], clip]),
      pauseMs,
    );
    const { lines } = await transcribed(
      await open(["whisper-base", ...voices]),
      samples,
    );
    for (const part of parts) {
      const own = linesIn(lines, part);
      expect(new Set(own.map(({ lang }) => lang))).toEqual(
        new Set([part.clip.lang]),
      );
      expect(
        errorOf([part.clip], own.map(({ text }) => text).join(" ")),
      ).toBeLessThan(0.6);
    }
  },
);

it("gives each line of a part Spanish, part English record its language", async () => {
  const { samples, parts } = joinClips([
    ...speechClips("es", 2),
    ...voiceClips(0, 0),
  ]);
  const { lines } = await transcribed(diary, samples);
  expect(
    parts.map((part) =>
      [...new Set(linesIn(lines, part).map(({ lang }) => lang))].join(),
    ),
  ).toEqual(["es", "es", "en", "en"]);
});

it("finds no third language in short accented clips, with spoken languages set", async () => {
  const snippets = [...speechClips("en", 8), ...speechClips("es", 2)].map(
    ({ samples }) => ({
      samples: samples.subarray(msToSamples(1200), msToSamples(2200)),
    }),
  );
  await diary.settings.update({ spokenLangs: ["en", "es"] });
  const { lines, text } = await transcribed(
    diary,
    joinClips(snippets, 1500).samples,
  ).finally(() => diary.settings.update({ spokenLangs: [] }));
  expect(lines.length).toBeGreaterThan(6);
  expect(lines.filter(({ lang }) => lang !== "en" && lang !== "es")).toEqual(
    [],
  );
  expect(text).not.toMatch(/[\u0370-\u1fff\u3000-\uffff]/);
});

it("loses and doubles no word at any border, after lead-ins of 0 to 9 s", async () => {
  // With its pauses cut short, this talk gives a block no easy place to end.
  const clips = [0, 1, 0].flatMap((voice) => voiceClips(voice, 0));
  const talk = joinSamples(
    clips.map(({ samples }) => samples.subarray(0, -msToSamples(150))),
  );
  expect(talk.length).toBeGreaterThan(msToSamples(30_000));
  const plain = await open(["whisper-base"]);
  const said = clips.flatMap(({ text }) => scoredUnits(text, "en"));
  for (let seconds = 0; seconds <= 9; seconds++) {
    const { text, lines } = await transcribed(
      plain,
      joinSamples([silence(seconds * 1000), talk]),
    );
    const written = scoredUnits(text, "en");
    expect(Math.abs(written.length - said.length)).toBeLessThanOrEqual(1);
    expect(
      written.filter((word, index) => word === written[index - 1]),
    ).toEqual([]);
    expect(errorOf(clips, text)).toBeLessThan(0.1);
    lines
      .slice(1)
      .forEach((line, index) =>
        expect(line.startMs).toBeGreaterThanOrEqual(lines[index].endMs),
      );
  }
});

it("starts the lines at minutes 1, 30, 60 and 89 within 0.5 s", async () => {
  const known = {
    1: ["low-3", "sister"],
    30: ["high-2", "brother"],
    60: ["low-4", "weather"],
    89: ["high-3", "train"],
  };
  const minutes = Array.from(
    { length: 90 },
    (_, minute) => known[minute] && synthesizedClip(known[minute][0]).samples,
  );
  const quiet = silence(MINUTE_MS);
  const { lines } = await transcribedParts(
    diary,
    minutes.map((speech) =>
      speech ? joinSamples([speech, quiet.subarray(speech.length)]) : quiet,
    ),
  );
  expect(lines).toHaveLength(4);
  for (const [minute, [, word]] of Object.entries(known))
    expect(
      Math.abs(
        lines.find(({ text }) => text.includes(word)).startMs -
          minute * MINUTE_MS,
      ),
    ).toBeLessThan(500);
});

withRealSpeech.each([
  [2, 20],
  [4, 90],
  [1, 1 / 6],
])("counts %i voices in %d minutes", async (count, minutes) => {
  const readers = [0, 2, 4, 6].slice(0, count);
  const clips = [0, 1, 2].flatMap((day) =>
    [0, 1].flatMap((turn) =>
      readers.map((voice) => voiceClips(voice, day)[turn]),
    ),
  );
  // Rounds of whole frames soon fall into step with the blocks, so the remembered work is used.
  const round = joinClips(clips, 700).samples;
  const samples = round.subarray(
    0,
    round.length - (round.length % FRAME_SAMPLES),
  );
  const wanted = msToSamples(minutes * MINUTE_MS);
  const rounds = Array.from(
    { length: Math.ceil(wanted / samples.length) },
    (_, index) => samples.subarray(0, wanted - index * samples.length),
  );
  const listening = await open(["voices"], {
    ai: { transcribe: async () => ({ text: "Words.", lang: "en" }) },
  });
  const { speakers, lines } = await transcribedParts(listening, rounds);
  expect(speakers.map(({ label }) => label).sort()).toEqual(
    ["Me", "Other person", "Other person 2", "Other person 3"].slice(0, count),
  );
  expect(lines.at(-1).endMs).toBeGreaterThan(minutes * MINUTE_MS - 3000);
});
