import type { Microphone, MicrophoneListener } from "./types";

const COLLECTOR = `registerProcessor("collector", class extends AudioWorkletProcessor {
  block = new Int16Array(sampleRate);
  filled = 0;
  constructor() {
    super();
    this.port.onmessage = () => this.send(true);
  }
  send(isLast) {
    this.port.postMessage({ samples: this.block.slice(0, this.filled), isLast });
    this.filled = 0;
  }
  process([[input = []]]) {
    for (const value of input) this.block[this.filled++] = Math.max(-1, Math.min(1, value)) * 32767;
    if (this.filled >= sampleRate / 10) this.send(false);
    return true;
  }
});`;

// Filters made for calls remove quiet and distant speakers.
const UNFILTERED = {
  audio: { echoCancellation: false, noiseSuppression: false },
};
const LAST_SAMPLES_WAIT_MS = 500;

const release = (stream: MediaStream) =>
  stream.getTracks().forEach((track) => track.stop());

async function createCollector(context: AudioContext) {
  const url = URL.createObjectURL(
    new Blob([COLLECTOR], { type: "text/javascript" }),
  );
  await context.audioWorklet.addModule(url);
  URL.revokeObjectURL(url);
  return new AudioWorkletNode(context, "collector", {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: "explicit",
  });
}

/** Returns the function that ends the capture. */
async function capture(listener: MicrophoneListener) {
  const context = new AudioContext();
  const [collector, stream] = await Promise.all([
    createCollector(context),
    navigator.mediaDevices.getUserMedia(UNFILTERED),
  ]).catch((error: unknown) => {
    void context.close();
    throw error;
  });

  let flushed = () => {};
  collector.port.onmessage = ({ data: { samples, isLast } }) => {
    listener({ type: "samples", samples, sampleRate: context.sampleRate });
    if (isLast) flushed();
  };
  const source = context.createMediaStreamSource(stream);
  source.connect(collector);
  stream.getAudioTracks()[0].onended = () => {
    source.disconnect();
    listener({ type: "available" });
  };
  void context.resume();

  return async () => {
    release(stream);
    await new Promise<void>((resolve) => {
      flushed = resolve;
      collector.port.postMessage("flush");
      setTimeout(resolve, LAST_SAMPLES_WAIT_MS);
    });
    collector.port.onmessage = null;
    void context.close();
  };
}

export function createBrowserMicrophone(): Microphone {
  let listener: MicrophoneListener;
  let end: (() => Promise<void>) | null = null;

  async function close() {
    await end?.();
    end = null;
  }

  return {
    close,
    async requestPermission() {
      const { state } = await navigator.permissions.query({
        name: "microphone",
      });
      if (state !== "prompt") return state === "granted";
      return navigator.mediaDevices.getUserMedia(UNFILTERED).then(
        (stream) => (release(stream), true),
        // Any other fault, such as having no microphone, is reported on opening.
        (error: Error) => error.name !== "NotAllowedError",
      );
    },
    async open(given) {
      listener = given;
      end = await capture(listener);
    },
    async restart() {
      await close();
      end = await capture(listener);
    },
  };
}
