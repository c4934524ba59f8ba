import { createHash } from "node:crypto";

import {
  hosted,
  type CatalogueModel,
} from "@/services/ai/models/catalogue/catalogue-model";

import { startLocalServer, type Reply } from "../local-server";

const sha256 = (content: Uint8Array) =>
  createHash("sha256").update(content).digest("hex");
const contentOf = (seed: string, bytes: number) =>
  createHash("shake256", { outputLength: bytes }).update(seed).digest();

export const FILE_BYTES = 1_000_000;
const contents = new Map<string, Buffer>();

export function madeUpModel(
  id: string,
  given: Partial<CatalogueModel> = {},
): CatalogueModel {
  const content = contentOf(id, FILE_BYTES);
  const downloads = hosted(`tests/${id}`, "main", [
    ["weights.bin", FILE_BYTES, sha256(content)],
  ]);
  contents.set(downloads[0].address, content);
  return {
    id,
    job: "speech",
    family: "whisper",
    title: id,
    licence: "MIT",
    roles: { model: "weights.bin" },
    downloads,
    ...given,
  };
}

const PIECES = 10;
const PIECE_BYTES = FILE_BYTES / PIECES;

/** Small models of made-up bytes, for the download's own tests. "prepared" is made by reversing its download. */
export const MADE_UP_CATALOGUE: CatalogueModel[] = [
  madeUpModel("best", { needsGigabytes: 6, nextInLine: "second" }),
  madeUpModel("second"),
  madeUpModel("prepared", {
    job: "meaning",
    family: "minilm",
    roles: { model: "made.bin" },
    prepared: {
      outputs: [
        {
          name: "made.bin",
          bytes: FILE_BYTES,
          sha256: sha256(contentOf("prepared", FILE_BYTES).reverse()),
        },
      ],
      load: () => async (files, folder) => ({
        "made.bin": Array.from({ length: PIECES }, (_, index) => ({
          bytes: PIECE_BYTES,
          make: async () =>
            (
              await files.read(
                `${folder}/weights.bin`,
                FILE_BYTES - (index + 1) * PIECE_BYTES,
                PIECE_BYTES,
              )
            ).reverse(),
        })),
      }),
    },
  }),
];

export const contentAt = (address: string) => contents.get(address)!;

interface Serving {
  /** Answers a request for a range with the whole file. */
  ignoresRanges?: boolean;
  /** Sends the file only up to this offset, and then breaks the connection or goes quiet. */
  stopAt?: number;
  then?: "break" | "hang";
  flipAt?: number;
  content?: (address: string) => Buffer;
}

/** Serves files as a static host does, or with a fault. */
export const serveFile =
  ({
    ignoresRanges,
    stopAt,
    then = "break",
    flipAt,
    content = contentAt,
  }: Serving = {}): Reply =>
  ({ url, headers }, response) => {
    const file =
      flipAt === undefined ? content(url) : Buffer.from(content(url));
    if (flipAt !== undefined) file[flipAt] ^= 1;
    const range = ignoresRanges
      ? null
      : /(\d+)-(\d*)/.exec(headers.range ?? "");
    const from = Number(range?.[1] ?? 0);
    const end = range?.[2] ? Number(range[2]) + 1 : file.length;
    response.writeHead(range ? 206 : 200, {
      "Content-Length": end - from,
      ...(range && {
        "Content-Range": `bytes ${from}-${end - 1}/${file.length}`,
      }),
    });
    if (stopAt === undefined) return response.end(file.subarray(from, end));
    response.write(
      file.subarray(from, stopAt),
      () => then === "break" && response.socket?.end(),
    );
  };

export const startModelHost = () => startLocalServer(serveFile());
