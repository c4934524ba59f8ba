import type { OfferedFile } from "../inbox/types";

import type { Pickers } from "./types";

const PIECE_BYTES = 8 << 20;

const offerOf = (file: File): OfferedFile => ({
  name: file.name,
  async copyTo(path, files) {
    await files.write(path, new Uint8Array());
    for (let at = 0; at < file.size; at += PIECE_BYTES)
      await files.append(
        path,
        new Uint8Array(await file.slice(at, at + PIECE_BYTES).arrayBuffer()),
      );
  },
});

async function choose(options: {
  multiple?: boolean;
  accept?: string;
  capture?: string;
}) {
  const input = Object.assign(
    document.createElement("input"),
    { type: "file" },
    options,
  );
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Array.from(input.files ?? [], offerOf);
}

export const pickers: Pickers = {
  files: () => choose({ multiple: true }),
  photosAndVideos: () =>
    choose({ multiple: true, accept: "image/*,video/*,.heic" }),
  camera: () => choose({ accept: "image/*", capture: "environment" }),
};
