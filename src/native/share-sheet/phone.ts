import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { phoneUri } from "../files/phone";

import type { ByteSource, ShareSheet } from "./types";

/** In a folder that the inbox empties after a kill. */
const PICKED_ZIP = "DocumentPicker/picked.zip";

const isCancellation = (error: unknown) =>
  /CANCELL?ED/.test((error as { code?: string }).code ?? "");

async function readThrough<Result>(
  file: File,
  read: (source: ByteSource) => Promise<Result>,
) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return await read({
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    });
  } finally {
    handle.close();
  }
}

export const createPhoneShareSheet = (): ShareSheet => ({
  async shareFile(path, { name, mimeType }) {
    const file = new File(phoneUri(path));
    // The library leaves brackets in a name unescaped, and Android then refuses the address.
    const named = new File(
      phoneUri(path.slice(0, path.lastIndexOf("/") + 1) + name),
    );
    if (file.name !== name) await file.move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType });
  },
  async readPickedZip(read) {
    const { result: picked } = await File.pickFileAsync({
      mimeTypes: ["application/zip", "application/octet-stream"],
    });
    if (!picked) return null;
    // iOS hands over a copy. Android's handle on the user's own file would be closed by the next garbage collection.
    const copy =
      Platform.OS === "ios" ? picked : new File(Paths.cache, PICKED_ZIP);
    try {
      if (copy !== picked) {
        copy.parentDirectory.create({ idempotent: true });
        await picked.copy(copy, { overwrite: true });
      }
      return await readThrough(copy, read);
    } finally {
      if (copy.exists) copy.delete();
    }
  },
  async saveFile(path) {
    try {
      await new File(phoneUri(path)).copy(await Directory.pickDirectoryAsync());
      return true;
    } catch (error) {
      if (isCancellation(error)) return false;
      throw error;
    }
  },
});
