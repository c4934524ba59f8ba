import { SAMPLE_RATE } from "@/constants";
import { DiaryError } from "@/localization";
import type { ModelJob } from "@/models";
import type { LocalAI } from "@/services/ai/local-ai";
import type { ModelStatus } from "@/services/ai/models";
import { SCRATCH_FOLDER } from "@/services/database";
import type { Core } from "@/services/pipeline";
import { soundsAlike } from "@/services/recording/audio/compression/sounds-alike";
import type { Recorder } from "@/services/recording/recorder";
import { asInt16, bytesOf, dot, samplesToMs } from "@/utils";
import { wavHeader } from "@/utils/wav";

export type TrialDeps = Core & { ai: LocalAI; recorder: Recorder };

export interface Speed {
  value: number;
  unit: "timesRealTime" | "tokensASecond" | "msToSound" | "msEach";
}

/** Throws the cause of a failure. It uses only the bundled samples, so that cause holds nothing of the diary. */
export type Trial = (deps: TrialDeps) => Promise<Speed>;

export const WORK_FOLDER = `${SCRATCH_FOLDER}/device-check`;
const SAID =
  "We decided to move the meeting to Friday, because the report is not ready yet.";
const MICROPHONE_LIMIT_MS = 5000;
const MOST_PIXELS = 1e6;

const speechSample = async ({ device }: TrialDeps) =>
  asInt16(await device.bundledAssets.read("speechSample"));

function expectWords(result: string | null | undefined, ...words: string[]) {
  if (!words.every((word) => result?.toLowerCase().includes(word)))
    throw new DiaryError("check.wrongResult", { result: result ?? "" });
}

function expectThat(isRight: boolean, result: string | number) {
  if (!isRight) throw new DiaryError("check.wrongResult", { result });
}

/** The first run loads the model, so the second is timed. */
async function timed<Result>(work: () => Promise<Result>) {
  await work();
  const began = performance.now();
  return { result: await work(), ms: performance.now() - began };
}

const realTime = (samples: Int16Array, ms: number): Speed => ({
  value: samplesToMs(samples.length) / ms,
  unit: "timesRealTime",
});

/** Listens for a second, and keeps nothing. */
const microphone: Trial = async ({ recorder }) => {
  const asked = performance.now();
  let firstAt = 0;
  let count = 0;
  let hasSound = false;
  let end = () => {};
  const ended = new Promise<void>((resolve) => (end = resolve));
  const stop = await recorder.listen((samples) => {
    firstAt ||= performance.now();
    hasSound ||= samples.some(Boolean);
    if ((count += samples.length) >= SAMPLE_RATE && hasSound) end();
  }, end);
  const limit = setTimeout(end, MICROPHONE_LIMIT_MS);
  await ended;
  clearTimeout(limit);
  await stop();
  // A real microphone hears noise even in a still room.
  if (count < SAMPLE_RATE || !hasSound) throw new DiaryError("check.noSound");
  return { value: firstAt - asked, unit: "msToSound" };
};

/** Stores, compresses and reads back audio, as after a recording. */
const audioFiles: Trial = async (deps) => {
  const {
    device: { audioCodec },
    files,
  } = deps;
  const samples = await speechSample(deps);
  const raw = `${WORK_FOLDER}/speech.wav`;
  const compressed = `${WORK_FOLDER}/speech.m4a`;
  const began = performance.now();
  await files.write(raw, wavHeader(samples.length));
  await files.append(raw, bytesOf(samples));
  await files.flush(raw);
  await audioCodec.encode(raw, compressed);
  const copy = await audioCodec.decodeRange(
    compressed,
    0,
    samplesToMs(samples.length),
  );
  if (!soundsAlike(samples, copy))
    throw new DiaryError("recorder.audio.notCompressed");
  return realTime(samples, performance.now() - began);
};

const detector: Trial = async (deps) => {
  const samples = await speechSample(deps);
  const { result, ms } = await timed(() => deps.ai.listen(samples, 0, true));
  expectThat(result.windows.length > 0, result.windows.length);
  return realTime(samples, ms);
};

/** What every device can do with no download. */
export const BUILT_IN_TRIALS = { microphone, audioFiles, detector };

export const MODEL_TRIALS: Record<
  Exclude<ModelJob, "detector">,
  (deps: TrialDeps, model: ModelStatus) => Promise<Speed>
> = {
  async speech(deps, { inUse }) {
    const samples = await speechSample(deps);
    // Naming a language chooses Whisper, which the interpreter uses beside another speech model.
    const options = inUse ? {} : { langs: ["en"] };
    const { result, ms } = await timed(() =>
      deps.ai.transcribe(samples, options),
    );
    expectWords(result.text, "meeting", "friday");
    return realTime(samples, ms);
  },
  async voices(deps) {
    const samples = await speechSample(deps);
    const half = Math.floor(samples.length / 2);
    const first = await deps.ai.embed(samples.subarray(0, half));
    const began = performance.now();
    const second = await deps.ai.embed(samples.subarray(half));
    const likeness =
      first && second ? dot(first.embedding, second.embedding) : 0;
    expectThat(likeness > 0.4 && likeness < 0.999, likeness.toFixed(2));
    return realTime(samples.subarray(half), performance.now() - began);
  },
  async meaning({ ai }) {
    const texts = [
      SAID,
      "La reunión será el viernes porque falta el informe.",
      "My cat likes fish.",
    ];
    const { result, ms } = await timed(() => ai.embeddings.embed(texts));
    const [said, same, other] = result!;
    const lead = dot(said, same) - dot(said, other);
    expectThat(lead > 0.2, lead.toFixed(2));
    return { value: ms / texts.length, unit: "msEach" };
  },
  async relevance({ ai }) {
    const passages = ["My cat likes fish.", SAID];
    const { result, ms } = await timed(() =>
      ai.relevance.of("Why was the meeting moved?", passages),
    );
    const [other, answer] = result;
    expectThat(
      answer > 0 && other < -5,
      `${answer.toFixed(1)} ${other.toFixed(1)}`,
    );
    return { value: ms / passages.length, unit: "msEach" };
  },
  async translator({ ai }) {
    expectWords(
      await ai.translate("Necesito comprar pan y leche.", "es", "en"),
      "bread",
      "milk",
    );
    const began = performance.now();
    expectWords(
      await ai.translate("Mañana visitamos a mi familia.", "es", "en"),
      "family",
    );
    return { value: performance.now() - began, unit: "msEach" };
  },
  async writer({ ai }) {
    let firstAt = 0;
    const { text, replyTokens } = await ai.writer.write({
      system: "Answer in one full sentence.",
      user: `${SAID}\n\nOn which day is the meeting now, and why?`,
      maxTokens: 40,
      onText: () => (firstAt ||= performance.now()),
    });
    expectWords(text, "friday");
    return {
      value: ((replyTokens - 1) * 1000) / (performance.now() - firstAt),
      unit: "tokensASecond",
    };
  },
  async photo({ ai, device: { bundledAssets, photoEngine }, files }) {
    const png = `${WORK_FOLDER}/sign.png`;
    const jpeg = `${WORK_FOLDER}/sign.jpg`;
    await files.write(png, await bundledAssets.read("signSample"));
    await photoEngine.saveUpright(png, jpeg, MOST_PIXELS);
    const picture = await photoEngine.pixels(jpeg, MOST_PIXELS);
    const { result, ms } = await timed(() => ai.ocr(picture));
    expectWords(result?.join(" "), "market", "friday");
    return { value: ms, unit: "msEach" };
  },
};
