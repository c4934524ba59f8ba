import { createHash, randomUUID } from "node:crypto";

import { SAMPLE_RATE } from "@/constants";
import type { Device, WatchListener } from "@/native";
import {
  Manifest,
  MESSAGE_VERSION,
  pack,
  PhoneSettings,
  Receipt,
  Reply,
  unpack,
  type Fields,
} from "@/services/extras/watch/messages/messages";
import { bytesOf, samplesToMs } from "@/utils";
import { concatBytes } from "@/utils/concat-bytes";
import { wavHeader } from "@/utils/wav";

type WatchFile = { name: string; bytes: Uint8Array };

/** Does what targets/watch does, with the test as the radio. It outlives the phone app's launches. */
export function createScriptedWatch() {
  const takes = new Map<string, WatchFile[]>();
  const arrived = new Map<string, Uint8Array>();
  const receipts: string[] = [];
  let listener: WatchListener | null = null;
  let settings: Fields<typeof PhoneSettings> | null = null;

  const sendRaw = async (json: unknown) =>
    unpack(Reply, await listener!.answer(json))!;
  const send = (request: object) =>
    sendRaw(JSON.stringify({ version: MESSAGE_VERSION, ...request }));

  return {
    /** The recordings that the watch still keeps. */
    takes,
    /** Receipts on their way to the watch. */
    receipts,
    settings: () => settings,
    send,
    sendRaw,
    device: ({ files }: Device): Partial<Device> => ({
      watchLink: {
        listen(next) {
          listener = next;
          return () => (listener = null);
        },
        async collect(folder) {
          for (const [name, bytes] of [...arrived]) {
            await files.write(`${folder}/${name}`, bytes);
            arrived.delete(name);
          }
        },
        publish: async (json) => void (settings = unpack(PhoneSettings, json)),
        post: async (json) =>
          void receipts.push(unpack(Receipt, json)!.recordId),
      },
    }),
    record(samples: Int16Array, given: Partial<Fields<typeof Manifest>> = {}) {
      const audio = concatBytes([wavHeader(samples.length), bytesOf(samples)]);
      const recordId = randomUUID();
      const manifest = pack(Manifest, {
        recordId,
        startedAt: "2026-03-13T15:30:00Z",
        timeZone: "Asia/Tokyo",
        durationMs: samplesToMs(samples.length),
        markersMs: [],
        format: "wav",
        sha256: createHash("sha256").update(audio).digest("hex"),
        ...given,
      });
      const files = [
        { name: `${recordId}.json`, bytes: Buffer.from(manifest) },
        { name: `${recordId}.wav`, bytes: audio },
      ];
      takes.set(recordId, files);
      return { recordId, files };
    },
    /** A file reaches the phone, whether or not the app is running. */
    deliver({ name, bytes }: WatchFile) {
      arrived.set(name, bytes);
      listener?.changed();
    },
    readReceipts: () => receipts.splice(0).forEach((id) => takes.delete(id)),
    /** Streams the samples half a second at a time, each piece `times` times, and returns the lines and errors. */
    async talk(begin: object, samples: Int16Array, times = 1) {
      const sessionId = randomUUID();
      const step = SAMPLE_RATE / 2;
      const replies = [await send({ kind: "begin", sessionId, ...begin })];
      const isOn = () => !replies.at(-1)!.error;
      for (let piece = 0; piece * step < samples.length && isOn(); piece++) {
        const bytes = bytesOf(
          samples.subarray(piece * step, (piece + 1) * step),
        );
        const request = {
          kind: "audio",
          sessionId,
          piece,
          samples: Buffer.from(bytes).toString("base64"),
        };
        for (let lost = 1; lost < times; lost++) await send(request);
        replies.push(await send(request));
      }
      if (isOn()) replies.push(await send({ kind: "end", sessionId }));
      return {
        lines: replies.flatMap(({ lines = [] }) => lines),
        error: replies.at(-1)!.error,
      };
    },
  };
}
