import type { Files } from "../files/types";

import type { ShareSheet } from "./types";

const PIECE_BYTES = 8 << 20;
const DOWNLOAD_START_MS = 60_000;

/** In a browser, sharing and saving are both a download. */
export function createBrowserShareSheet(files: Files): ShareSheet {
  async function download(path: string, name: string, type?: string) {
    // The browser keeps blobs on disk when they are large, and the app's own copy can go at once.
    const pieces: Blob[] = [];
    const size = (await files.size(path)) ?? 0;
    for (let at = 0; at < size; at += PIECE_BYTES)
      pieces.push(
        new Blob([(await files.read(path, at, PIECE_BYTES)) as BlobPart]),
      );
    const href = URL.createObjectURL(new Blob(pieces, { type }));
    Object.assign(document.createElement("a"), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  }

  return {
    shareFile: (path, { name, mimeType }) => download(path, name, mimeType),
    async readPickedZip(read) {
      const input = Object.assign(document.createElement("input"), {
        type: "file",
        accept: ".zip",
      });
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        input.click();
      });
      const file = input.files?.[0];
      if (!file) return null;
      return read({
        size: file.size,
        read: async (offset, length) =>
          new Uint8Array(
            await file.slice(offset, offset + length).arrayBuffer(),
          ),
      });
    },
    async saveFile(path) {
      await download(path, path.slice(path.lastIndexOf("/") + 1));
      return true;
    },
  };
}
