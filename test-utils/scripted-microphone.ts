import { SAMPLE_RATE } from "@/constants";
import type { Microphone, MicrophoneListener } from "@/native";

/** A sine wave. */
export const tone = (hertz: number, seconds: number, rate = SAMPLE_RATE) =>
  Int16Array.from(
    { length: Math.round(seconds * rate) },
    (_, at) => 10_000 * Math.sin((2 * Math.PI * hertz * at) / rate),
  );

/** Samples that each follow from their position, so that a lost, doubled or moved one shows. */
export function numbered(from: number, count: number): Int16Array {
  const samples = new Int16Array(count);
  for (let at = 0; at < count; at++)
    samples[at] = Math.imul(from + at + 1, 0x9e3779b1) >> 16;
  return samples;
}

/** A microphone that a test speaks into, and on which it makes calls and faults happen. */
export function createScriptedMicrophone() {
  let listener: MicrophoneListener | null = null;
  let flowing = false;
  let inCall = false;

  const microphone = {
    allowed: true,
    /** How many of the next attempts to open or restart are refused. */
    refusals: 0,
    restarts: 0,
    isOpen: () => listener !== null,

    /** Delivers 100 ms at a time, as fast as it is taken. Resolves to how many samples were: none while closed, stalled or in a call. */
    async speak(
      samples: Int16Array,
      sampleRate = SAMPLE_RATE,
      blockLength = sampleRate / 10,
    ) {
      let at = 0;
      while (at < samples.length && listener && flowing) {
        const block = samples.slice(at, at + blockLength);
        at += block.length;
        await listener({ type: "samples", samples: block, sampleRate });
      }
      return at;
    },
    /** Samples stop with no event. */
    stall: () => void (flowing = false),
    changeRoute() {
      flowing = false;
      listener?.({ type: "available" });
    },
    beginCall() {
      [flowing, inCall] = [false, true];
      listener?.({ type: "interrupted" });
    },
    endCall({ withEvent = true } = {}) {
      inCall = false;
      if (withEvent) listener?.({ type: "available" });
    },

    requestPermission: async (): Promise<boolean> => microphone.allowed,
    async open(given: MicrophoneListener) {
      if (listener) throw new Error("The microphone is open already");
      flow();
      listener = given;
    },
    async restart() {
      microphone.restarts++;
      flow();
    },
    close: async () => void (listener = null),
  };

  function flow() {
    if (inCall || microphone.refusals-- > 0) throw new Error("Refused");
    microphone.refusals = 0;
    flowing = true;
  }

  return microphone satisfies Microphone;
}
