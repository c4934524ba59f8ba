import type { BundledAssets } from "@/native";
import { pace } from "@/utils";
import { concatBytes } from "@/utils/concat-bytes";

import { zipEntries } from "../../zip";

type Listener = (event: { data: unknown }) => void;

/** Copies a message, but shares its byte arrays: the phone's `structuredClone` copies those a byte at a time. */
function copied(value: unknown): unknown {
  if (
    typeof value !== "object" ||
    !value ||
    ArrayBuffer.isView(value) ||
    value instanceof ArrayBuffer
  )
    return value;
  if (Array.isArray(value)) return value.map(copied);
  if (value instanceof Map) return new Map(value);
  if (value instanceof Set) return new Set(value);
  const copy: Record<string, unknown> = {};
  for (const key of Object.keys(value))
    copy[key] = copied((value as Record<string, unknown>)[key]);
  return copy;
}

/** The two halves of PDF.js talk over this, in one thread. The interface gets its turns between their messages. */
function createPort() {
  const listeners: Listener[] = [];
  let delivery = Promise.resolve();
  return {
    addEventListener: (_: string, listener: Listener) =>
      void listeners.push(listener),
    postMessage(message: unknown) {
      const data = copied(message);
      delivery = delivery.then(pace);
      void delivery.then(() =>
        listeners.forEach((listener) => listener({ data })),
      );
    },
  };
}

/** Serves the character maps that ship in the app. Nothing is fetched. */
function bundledData(assets: BundledAssets) {
  let maps: Promise<Uint8Array> | undefined;
  return class {
    async fetch({ kind, filename }: { kind: string; filename: string }) {
      if (kind !== "cMapUrl")
        throw new Error(`${filename} is not needed for text`);
      maps ??= assets.read("pdfCharacterMaps");
      const zip = await maps;
      const read = async (at: number, length: number) =>
        zip.slice(at, at + length);
      for await (const entry of zipEntries({ size: zip.length, read })) {
        if (entry.name !== filename) continue;
        const pieces: Uint8Array[] = [];
        await entry.copyTo(async (piece) => pieces.push(piece));
        return concatBytes(pieces);
      }
      throw new Error(`No character map ${filename}`);
    }
  };
}

interface WorkerHalf {
  pdfjsWorker: {
    WorkerMessageHandler: { initializeFromPort(port: unknown): void };
  };
}

export type PdfDocument = Awaited<ReturnType<typeof loadDocument>>;
export type PdfPage = Awaited<ReturnType<PdfDocument["getPage"]>>;

export async function loadDocument(data: Uint8Array, assets: BundledAssets) {
  const { getDocumentProxy, getResolvedPDFJS } = await import("unpdf");
  const { PDFWorker, VerbosityLevel } = await getResolvedPDFJS();
  const port = createPort();
  (
    globalThis as unknown as WorkerHalf
  ).pdfjsWorker.WorkerMessageHandler.initializeFromPort(port);
  // Its warnings can quote the document.
  const verbosity = VerbosityLevel.ERRORS;
  return getDocumentProxy(data, {
    worker: PDFWorker.create({ port: port as unknown as Worker, verbosity }),
    verbosity,
    BinaryDataFactory: bundledData(assets),
    cMapPacked: true,
    useWorkerFetch: false,
    useSystemFonts: false,
    disableFontFace: true,
    useWasm: false,
    isOffscreenCanvasSupported: false,
    isImageDecoderSupported: false,
  });
}
