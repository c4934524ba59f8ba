import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { OnnxSession } from "@siteed/sherpa-onnx.rn";
import { File } from "expo-file-system";
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";

import { yieldThread } from "@/utils";

import { createPhoneFiles, phonePath, phoneUri } from "../files/phone";
import { loadSherpa, succeeded } from "../speech-engine/phone";

import {
  JPEG_QUALITY,
  PICTURE_INPUT,
  sizeWithin,
  unreadablePicture,
  type PhotoEngine,
} from "./types";

/** JPEG is decoded in JavaScript, so it is done a strip at a time. */
const STRIP_PIXELS = 64_000;
/** A multiple of 3, so that the pieces' Base64 can be joined. */
const BASE64_SLICE = 3 * 2 ** 16;

async function render(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Both systems turn the picture upright as they load it. */
async function shrunk(path: string, mostPixels: number) {
  const whole = await render(ImageManipulator.manipulate(phoneUri(path)));
  try {
    return await render(
      ImageManipulator.manipulate(whole).resize(sizeWithin(whole, mostPixels)),
    );
  } finally {
    whole.release();
  }
}

/** The library can only save into the cache, where no copy may stay. */
async function jpegOf(image: ImageRef, compress: number) {
  try {
    const file = new File(
      (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri,
    );
    return await file.bytes().finally(() => file.delete());
  } finally {
    image.release();
  }
}

async function encoded(bytes: Uint8Array) {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += BASE64_SLICE) {
    if (start) await yieldThread();
    pieces.push(toBase64(bytes.subarray(start, start + BASE64_SLICE)));
  }
  return pieces.join("");
}

export function createPhonePhotoEngine(): PhotoEngine {
  const sessions = new Map<string, OnnxSession>();

  async function release() {
    for (const { sessionId } of sessions.values())
      await loadSherpa().OnnxInference.releaseSession(sessionId);
    sessions.clear();
  }

  return {
    async saveUpright(path, jpegPath, mostPixels) {
      const image = await shrunk(path, mostPixels).catch((error: unknown) =>
        Promise.reject(unreadablePicture(error)),
      );
      await createPhoneFiles().write(
        jpegPath,
        await jpegOf(image, JPEG_QUALITY),
      );
    },
    async pixels(jpegPath, mostPixels) {
      const { decode }: typeof import("jpeg-js") = require("jpeg-js");
      const image = await shrunk(jpegPath, mostPixels);
      try {
        const { width, height } = image;
        const rgba = new Uint8Array(width * height * 4);
        const rows = 16 * Math.ceil(STRIP_PIXELS / width / 16);
        for (let originY = 0; originY < height; originY += rows) {
          const area = {
            originX: 0,
            originY,
            width,
            height: Math.min(rows, height - originY),
          };
          const strip = await render(
            ImageManipulator.manipulate(image).crop(area),
          );
          rgba.set(
            decode(await jpegOf(strip, JPEG_QUALITY), { useTArray: true }).data,
            originY * width * 4,
          );
        }
        return { width, height, rgba };
      } finally {
        image.release();
      }
    },
    async load(paths, numThreads) {
      await release();
      for (const [name, path] of Object.entries(paths))
        sessions.set(
          name,
          await loadSherpa().OnnxInference.createSession({
            modelPath: phonePath(path),
            numThreads,
          }),
        );
    },
    async run(model, { width, height, rgba }) {
      // The session's own `run` encodes a byte at a time, without a pause.
      const { outputs = {} } = succeeded(
        await loadSherpa().OnnxInference.run(sessions.get(model)!.sessionId, {
          [PICTURE_INPUT]: {
            type: "uint8",
            dims: [1, height, width, 4],
            data: await encoded(rgba),
          },
        }),
      );
      return Object.fromEntries(
        Object.entries(outputs).map(([name, { data }]) => [
          name,
          fromBase64(data),
        ]),
      );
    },
    release,
  };
}
