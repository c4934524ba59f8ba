import { readFile } from "node:fs/promises";

import type { InferenceSession } from "onnxruntime-node";

import { bytesOf } from "@/utils";

import { createNodeFiles, nodePath, type NodeFolders } from "../files/node";

import {
  JPEG_QUALITY,
  PICTURE_INPUT,
  sizeWithin,
  unreadablePicture,
  type PhotoEngine,
} from "./types";

const onnxRuntime = (): typeof import("onnxruntime-node") =>
  require("onnxruntime-node");
const sharp = (): typeof import("sharp").default => require("sharp");

type DecodeHeic = (input: {
  buffer: Uint8Array;
}) => Promise<{ width: number; height: number; data: Uint8ClampedArray }>;

async function openPicture(file: Buffer) {
  const picture = sharp()(file, { autoOrient: true, failOn: "truncated" });
  const { compression, autoOrient } = await picture.metadata();
  if (compression !== "hevc") return { picture, size: autoOrient };
  // sharp's own builds leave out the codec of iPhone photos.
  const { width, height, data } = await (require("heic-decode") as DecodeHeic)({
    buffer: file,
  });
  return {
    picture: sharp()(data, { raw: { width, height, channels: 4 } }),
    size: { width, height },
  };
}

export function createNodePhotoEngine(folders: NodeFolders): PhotoEngine {
  const sessions = new Map<string, InferenceSession>();

  async function shrunk(path: string, mostPixels: number) {
    const { picture, size } = await openPicture(
      await readFile(nodePath(folders, path)),
    );
    return picture
      .resize({ ...sizeWithin(size, mostPixels), fit: "fill" })
      .flatten({ background: "white" });
  }

  async function release() {
    for (const session of sessions.values()) await session.release();
    sessions.clear();
  }

  return {
    async saveUpright(path, jpegPath, mostPixels) {
      const jpeg = await shrunk(path, mostPixels)
        .then((picture) =>
          picture.jpeg({ quality: JPEG_QUALITY * 100 }).toBuffer(),
        )
        .catch((error: unknown) => Promise.reject(unreadablePicture(error)));
      await createNodeFiles(folders).write(jpegPath, jpeg);
    },
    async pixels(jpegPath, mostPixels) {
      const picture = await shrunk(jpegPath, mostPixels);
      const { data, info } = await picture
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height, rgba: bytesOf(data) };
    },
    async load(paths, threads) {
      await release();
      for (const [name, path] of Object.entries(paths))
        sessions.set(
          name,
          await onnxRuntime().InferenceSession.create(nodePath(folders, path), {
            intraOpNumThreads: threads,
            logSeverityLevel: 3,
          }),
        );
    },
    async run(model, { width, height, rgba }) {
      const input = new (onnxRuntime().Tensor)("uint8", rgba, [
        1,
        height,
        width,
        4,
      ]);
      const outputs = await sessions
        .get(model)!
        .run({ [PICTURE_INPUT]: input });
      return Object.fromEntries(
        Object.entries(outputs).map(([name, { data }]) => [
          name,
          bytesOf(data as ArrayBufferView),
        ]),
      );
    },
    release,
  };
}
