/** The part of the package that we use. It ships no types. */
declare module "sherpa-onnx-node" {
  interface Stream {
    acceptWaveform(wave: { samples: Float32Array; sampleRate: number }): void;
  }

  export class OfflineRecognizer {
    constructor(config: object);
    setConfig(config: object): void;
    createStream(): Stream;
    decode(stream: Stream): void;
    getResult(stream: Stream): { text: string; lang: string };
  }

  export class SpeakerEmbeddingExtractor {
    constructor(config: { model: string; numThreads: number });
    createStream(): Stream;
    compute(stream: Stream, shareMemory: boolean): Float32Array;
  }
}
