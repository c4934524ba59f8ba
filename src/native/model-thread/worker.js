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
  loadEmbedder: (config) =>
    void (embedder = new SpeakerEmbeddingExtractor(config)),
  embed(audio) {
    const stream = embedder.createStream();
    stream.acceptWaveform(audio);
    return embedder.compute(stream, false);
  },
};

parentPort?.on("message", ([name, ...args]) => {
  try {
    parentPort?.postMessage({ value: Reflect.get(calls, name)(...args) });
  } catch (error) {
    parentPort?.postMessage({ error });
  }
});
