import {
  Directory,
  File,
  FileMode,
  Paths,
  type FileHandle,
} from "expo-file-system";

import { DiaryFiles } from "@/modules/diary-files";

import { locate, type Folders } from "./locate";
import type { Files } from "./types";

let folders: Folders | undefined;
const preparedFolders = () => (folders ??= DiaryFiles.prepareFolders());

/** The absolute path of a `Files` path, without a scheme. */
export const phonePath = (relative: string) =>
  locate(preparedFolders(), relative).filter(Boolean).join("/");

export const phoneUri = (relative: string) =>
  `file://${phonePath(relative).split("/").map(encodeURIComponent).join("/")}`;

const fileAt = (path: string) => new File(phoneUri(path));

function withHandle<Result>(
  path: string,
  mode: FileMode,
  work: (handle: FileHandle) => Result,
) {
  const handle = fileAt(path).open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

// Through a handle, because on iOS `File.write` ends the app when it appends to a full disk.
const writer = (mode: FileMode) => async (path: string, bytes: Uint8Array) => {
  DiaryFiles.touch(phonePath(path));
  withHandle(path, mode, (handle) => handle.writeBytes(bytes));
};

const flush = async (path: string) => DiaryFiles.flush(phonePath(path));

export function createPhoneFiles(): Files {
  preparedFolders();
  return {
    async size(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    async modifiedAt(path) {
      const file = fileAt(path);
      return file.exists ? file.lastModified : null;
    },
    async list(path) {
      const folder = new Directory(phoneUri(path));
      return (folder.exists ? folder.list() : []).map((entry) => ({
        name: entry.name,
        isFolder: entry instanceof Directory,
        bytes: entry instanceof File ? entry.size : 0,
      }));
    },
    read: async (path, offset = 0, length = Infinity) =>
      withHandle(path, FileMode.ReadOnly, (handle) => {
        const count = Math.min(length, (handle.size ?? 0) - offset);
        handle.offset = offset;
        return count > 0 ? handle.readBytes(count) : new Uint8Array();
      }),
    write: writer(FileMode.Truncate),
    append: writer(FileMode.Append),
    flush,
    async move(from, to) {
      await flush(from);
      DiaryFiles.rename(phonePath(from), phonePath(to));
    },
    async remove(path) {
      const { exists, isDirectory } = Paths.info(phoneUri(path));
      if (exists)
        (isDirectory ? new Directory(phoneUri(path)) : fileAt(path)).delete();
    },
    sha256: async (path) => DiaryFiles.sha256(phonePath(path)),
    async sha256Of(bytes) {
      const { CryptoDigestAlgorithm, digest } =
        require("expo-crypto") as typeof import("expo-crypto");
      const hash = await digest(
        CryptoDigestAlgorithm.SHA256,
        bytes as BufferSource,
      );
      return Array.from(new Uint8Array(hash), (byte) =>
        byte.toString(16).padStart(2, "0"),
      ).join("");
    },
    freeBytes: () => DiaryFiles.freeBytes(),
  };
}
