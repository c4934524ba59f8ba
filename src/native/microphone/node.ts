import type { Readable } from "node:stream";

import { SAMPLE_RATE } from "@/constants";
import { asInt16 } from "@/utils";

import type { Microphone, MicrophoneListener } from "./types";

/** The command line's microphone: 16 kHz mono int16 from standard input, or from `source`. */
export function createNodeMicrophone(source?: Readable): Microphone {
  let input: Readable | undefined;

  async function pump(stream: Readable, listener: MicrophoneListener) {
    let halfSample: Uint8Array = new Uint8Array();
    try {
      for await (const part of stream) {
        const bytes = Buffer.concat([halfSample, part]);
        halfSample = bytes.subarray(bytes.length - (bytes.length % 2));
        const samples = asInt16(bytes);
        await listener({ type: "samples", samples, sampleRate: SAMPLE_RATE });
      }
    } catch {
      // Input that is closed or broken ends the recording like input that ran out.
    }
    listener({ type: "ended" });
  }

  return {
    requestPermission: async () => true,
    async open(listener) {
      input = source ?? process.stdin;
      void pump(input, listener);
    },
    restart: async () => {},
    close: async () => void input?.destroy(),
  };
}
