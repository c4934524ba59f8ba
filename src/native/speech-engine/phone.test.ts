import { execFileSync } from "node:child_process";

import { createPhoneVoiceEngine } from "../voice-engine/phone";

import { createPhoneSpeechEngine } from "./phone";

const calls = [];
const answering =
  (name, answer = {}) =>
  async (...args) => (
    calls.push([name, ...args]),
    { success: true, ...answer }
  );
const mockBinding = {
  ASR: {
    initialize: answering("initialize"),
    release: answering("release"),
    recognizeFromSamples: answering("recognize", { text: "4869", lang: "en" }),
  },
  OnnxInference: {
    createSession: answering("createSession", {
      release: answering("releaseSession"),
      run: answering("run", {
        spellings: { data: Uint8Array.of(255, 255, 72, 105, 255, 255) },
        frames: { data: Float32Array.of(0, 2, 9) },
        costs: { data: Float32Array.of(1, 0.5, 0) },
        languageChances: { data: Float32Array.of(1) },
      }),
    }),
  },
  SpeakerId: {
    init: answering("init"),
    processSamples: answering("process"),
    computeEmbedding: answering("compute", {
      success: false,
      error: "Not enough audio",
    }),
  },
};
jest.mock("@siteed/sherpa-onnx.rn", () => mockBinding);
jest.mock("../files/phone", () => ({ phonePath: (path) => `/phone/${path}` }));

beforeEach(() => void (calls.length = 0));

it("runs our Whisper graph in one session, whatever the language", async () => {
  const engine = createPhoneSpeechEngine();
  await engine.load({ family: "whisper", files: { graph: "models/w/g" } }, 2);
  const { tokens } = await engine.runWhisper(Float32Array.of(0.5), {
    languageOdds: Float32Array.of(1),
    translates: false,
    mostTokens: 9,
  });
  await engine.release();
  expect(tokens).toEqual([
    { bytes: Uint8Array.of(72, 105), sample: 640, cost: 0.5 },
    { bytes: new Uint8Array(0), sample: 2880, cost: 0 },
  ]);
  expect(calls).toMatchObject([
    ["createSession", { modelPath: "/phone/models/w/g", numThreads: 2 }],
    ["run", { mostTokens: { type: "float32", dims: [1] } }],
    ["releaseSession"],
  ]);
});

it("starts a Whisper of three files once for each language, and releases it in between", async () => {
  const engine = createPhoneSpeechEngine();
  await engine.load(
    {
      family: "whisper",
      files: {
        encoder: "models/w/encoder.onnx",
        tokens: "models/w/tokens.txt",
      },
    },
    2,
  );
  for (const language of ["", "", "ja"])
    expect(
      await engine.recognize(Float32Array.of(0.5), {
        language,
        task: "transcribe",
      }),
    ).toEqual({ text: "4869", lang: "en" });
  expect(calls.map(([name]) => name)).toEqual([
    "initialize",
    "recognize",
    "recognize",
    "release",
    "initialize",
    "recognize",
  ]);
  expect(calls[4][1]).toMatchObject({
    modelType: "whisper",
    language: "ja",
    modelDir: "/phone/models/w",
    modelFiles: { encoder: "encoder.onnx", tokens: "tokens.txt" },
  });
  expect(calls[1]).toEqual(["recognize", 16_000, [0.5]]);
});

it("gives Qwen3-ASR its token limit, and no hotwords", async () => {
  const engine = createPhoneSpeechEngine();
  await engine.load(
    {
      family: "qwen3-asr",
      files: {
        encoder: "models/q/encoder.onnx",
        tokenizer: "models/q/tokenizer",
      },
    },
    2,
  );
  await engine.recognize(Float32Array.of(0), {
    language: "",
    task: "transcribe",
  });
  expect(calls[0][1]).toMatchObject({
    modelType: "qwen3",
    modelFiles: { tokenizer: "tokenizer" },
    qwen3: { maxNewTokens: 256 },
  });
  expect(calls[0][1]).not.toHaveProperty("hotwords");
});

it("throws a failure that the binding only reports", async () => {
  await expect(
    createPhoneVoiceEngine().embed(Float32Array.of(0)),
  ).rejects.toThrow("Not enough audio");
});

it("has a patch that fits the installed binding, or is in it already", () => {
  const fits = (...flags) => {
    try {
      execFileSync(
        "git",
        [
          "apply",
          "--check",
          ...flags,
          "patches/@siteed+sherpa-onnx.rn+1.3.1.patch",
        ],
        { stdio: "ignore" },
      );
      return true;
    } catch {
      return false;
    }
  };
  expect(fits() || fits("--reverse")).toBe(true);
});
