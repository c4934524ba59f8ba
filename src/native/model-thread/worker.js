// @ts-check
// JavaScript, because Node runs it as it is.
const { parentPort } = require("node:worker_threads");

const {
  OfflineRecognizer,
  SpeakerEmbeddingExtractor,
} = require("sherpa-onnx-node");

/** @type {OfflineRecognizer} */
let recognizer;
/** @type {SpeakerEmbeddingExtractor} */
let embedder;
/** @type {import("onnxruntime-node").InferenceSession} */
let session;

/** @type {import("./node").Calls} */
const calls = {
  loadRecognizer: (config) => void (recognizer = new OfflineRecognizer(config)),
  recognize(audio, config) {
    if (config) recognizer.setConfig(config);
    const stream = recognizer.createStream();
    stream.acceptWaveform(audio);
    recognizer.decode(stream);
    const { text, lang } = recognizer.getResult(stream);
    return { text, lang };
  },
  async loadGraph(file, threads) {
    session = await require("onnxruntime-node").InferenceSession.create(file, {
      intraOpNumThreads: threads,
      logSeverityLevel: 3,
    });
  },
  async runGraph(inputs) {
    const { Tensor } = require("onnxruntime-node");
    const outputs = await session.run(
      Object.fromEntries(
        Object.entries(inputs).map(([name, { data, dims }]) => [
          name,
          new Tensor(data, dims),
        ]),
      ),
    );
    return Object.fromEntries(
      Object.entries(outputs).map(([name, { data }]) => [name, { data }]),
    );
  },
  releaseGraph: async () => session?.release(),
  loadEmbedder: (config) =>
    void (embedder = new SpeakerEmbeddingExtractor(config)),
  embed(audio) {
    const stream = embedder.createStream();
    stream.acceptWaveform(audio);
    return embedder.compute(stream, false);
  },
};

parentPort?.on("message", async ([name, ...args]) => {
  try {
    parentPort?.postMessage({ value: await Reflect.get(calls, name)(...args) });
  } catch (error) {
    parentPort?.postMessage({ error });
  }
});
