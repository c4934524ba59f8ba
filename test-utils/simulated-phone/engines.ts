// Stand-ins for a phone's engines and its network. They take simulated time and cores, and write made-up words.
import { SAMPLE_RATE } from "@/constants";
import {
  CONNECTION_FAILED,
  FRAME_LEAD,
  FRAME_SAMPLES,
  type Device,
} from "@/native";
import type { CatalogueModel } from "@/services/ai/models/catalogue/catalogue-model";
import { asInt16, msToSamples } from "@/utils";
import { WAV_HEADER_BYTES } from "@/utils/wav";

import {
  contentAt,
  FILE_BYTES,
  MADE_UP_CATALOGUE,
} from "../model-host/model-host";

import type { Process, Rules } from "./rules";

const DOWNLOAD_BYTES_A_SECOND = FILE_BYTES / 40;
const WORDS =
  "we walked to the market this morning and then I called my sister about the house that she wants to buy near the river".split(
    " ",
  );
const SECONDS_TO = { load: 3, write: 40, writeOnGpu: 10, preparePiece: 8 };

function spend(app: Process, seconds: number, cores: () => number) {
  const { promise, resolve } = Promise.withResolvers<void>();
  const work = {
    left: seconds,
    cores,
    end() {
      app.work.delete(work);
      resolve();
    },
  };
  app.work.add(work);
  return Object.assign(promise, { cutShort: work.end });
}

/** A speech model, and a writer that takes 80 s of a core to prepare. */
export function simulatedCatalogue(app: Process): CatalogueModel[] {
  const madeUp = (id: string) =>
    MADE_UP_CATALOGUE.find((model) => model.id === id)!;
  const { outputs, load } = madeUp("prepared").prepared!;
  const slowly: typeof load = () => async (files, folder) => {
    const [[name, pieces]] = Object.entries(await load()(files, folder));
    return {
      [name]: pieces.map(({ bytes, make }) => ({
        bytes,
        make: (rest) =>
          spend(app, SECONDS_TO.preparePiece, () => 1).then(() => make(rest)),
      })),
    };
  };
  return [
    { ...madeUp("second"), family: "qwen3-asr" },
    {
      ...madeUp("prepared"),
      job: "writer",
      family: "chat",
      prepared: { outputs, load: slowly },
    },
  ];
}

function largeModel(app: Process, name: string) {
  return {
    async load() {
      await spend(app, SECONDS_TO.load, () => 1);
      app.largeModels.add(name);
    },
    release: async () => void app.largeModels.delete(name),
  };
}

/** Work on the GPU in the background kills its context, and every later reply from that is empty. */
function languageModel(
  { phone }: Rules,
  app: Process,
): Device["languageModel"] {
  const model = largeModel(app, "writer");
  let context = { gpu: false, isDead: false };
  let writing: ReturnType<typeof spend> | undefined;
  let isStopped = false;
  app.listeners.add((event) => {
    if (event === "background" && context.gpu && writing) context.isDead = true;
  });
  return {
    ...model,
    hasGpu: async () => phone.platform === "ios",
    load({ gpu }) {
      context = { gpu, isDead: false };
      return model.load();
    },
    async complete() {
      const { gpu } = context;
      context.isDead ||= gpu && !phone.inFront;
      isStopped = false;
      await (writing = spend(
        app,
        gpu ? SECONDS_TO.writeOnGpu : SECONDS_TO.write,
        () => (gpu ? 0.2 : 2),
      ));
      writing = undefined;
      const text = context.isDead ? "" : isStopped ? "Half" : "Whole";
      return { text, cutOff: isStopped, promptTokens: 0, replyTokens: 0 };
    },
    async stop() {
      isStopped = true;
      writing?.cutShort();
    },
  };
}

/** A suspension breaks every connection. */
function http(
  { phone }: Rules,
  app: Process,
  { files }: Device,
): Device["http"] {
  const exchanges = new Map<
    string,
    { rest: Uint8Array; suspensions: number }
  >();
  return {
    connection: async () => (phone.hasWifi ? "wifi" : "metered"),
    async open(id, { url, headers }) {
      const content = contentAt(new URL(url).pathname);
      const [from, to] = (headers?.Range ?? "0").match(/\d+/g)!.map(Number);
      const rest = content.subarray(from, (to ?? Infinity) + 1);
      exchanges.set(id, { rest, suspensions: app.suspensions });
      const range = `bytes ${from}-${from + rest.length - 1}/${content.length}`;
      return { status: 206, headers: { "content-range": range } };
    },
    async saveMore(id, path) {
      await spend(app, 1, () => 0.5);
      const exchange = exchanges.get(id);
      if (exchange?.suspensions !== app.suspensions)
        throw Object.assign(new Error("Connection lost"), {
          code: CONNECTION_FAILED,
        });
      const part = exchange.rest.subarray(0, DOWNLOAD_BYTES_A_SECOND);
      exchange.rest = exchange.rest.subarray(part.length);
      await files.append(path, part);
      return part.length;
    },
    text: async () => "",
    close: async (id) => void exchanges.delete(id),
  };
}

/** Its "compressed" file is the WAV. An encoding that is suspended fails, as the system's does. */
function audioCodec(
  { phone }: Rules,
  app: Process,
  { audioCodec: real, files }: Device,
): Device["audioCodec"] {
  return {
    ...real,
    async encode(wavPath, m4aPath) {
      const { suspensions } = app;
      await spend(app, 10, () => (phone.inFront ? 1 : 1 / 3));
      if (app.suspensions !== suspensions)
        throw new Error("Operation interrupted");
      await files.write(m4aPath, await files.read(wavPath));
    },
    decodeRange: async (path, startMs, lengthMs) =>
      asInt16(
        await files.read(
          path,
          WAV_HEADER_BYTES + 2 * msToSamples(startMs),
          2 * msToSamples(lengthMs),
        ),
      ),
  };
}

/** `real` supplies the files. Any sound counts as speech. */
export function simulatedEngines(
  rules: Rules,
  app: Process,
  real: Device,
): Partial<Device> {
  let wordCount = 0;
  const nextWord = () => WORDS[wordCount++ % WORDS.length];
  const chancesOf = (lane: Float32Array) =>
    Float32Array.from(
      { length: (lane.length - FRAME_LEAD) / FRAME_SAMPLES },
      (_, frame) => {
        const at = FRAME_LEAD + frame * FRAME_SAMPLES;
        return lane[at] || lane[at + 1] ? 1 : 0;
      },
    );
  return {
    audioCodec: audioCodec(rules, app, real),
    http: http(rules, app, real),
    languageModel: languageModel(rules, app),
    speechEngine: {
      ...real.speechEngine,
      ...largeModel(app, "speech"),
      async recognize(samples) {
        const seconds = samples.length / SAMPLE_RATE;
        await spend(app, seconds / 2, () => 2);
        return {
          text: `${Array.from({ length: Math.ceil(3 * seconds) }, nextWord).join(" ")}.`,
          lang: "",
        };
      },
    },
    voiceEngine: {
      ...real.voiceEngine,
      loadDetector: async () => {},
      detect: async (lanes) => ({
        chances: lanes.map(chancesOf),
        state: new Float32Array(),
      }),
      releaseDetector: async () => {},
    },
  };
}
