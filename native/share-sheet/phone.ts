import { Directory, File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { phoneUri } from "../files/phone";

import type { ShareSheet } from "./types";

const isCancellation = (error: unknown) =>
  /CANCELL?ED/.test((error as { code?: string }).code ?? "");

export const createPhoneShareSheet = (): ShareSheet => ({
  async shareFile(path, { name, mimeType }) {
    const file = new File(phoneUri(path));
    if (file.name !== name)
      await file.move(new File(file.parentDirectory, name), {
        overwrite: true,
      });
    await shareAsync(file.uri, { mimeType });
  },
  async readPickedZip(read) {
    const { result: file } = await File.pickFileAsync({
      mimeTypes: ["application/zip", "application/octet-stream"],
    });
    if (!file) return null;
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
      // The iOS picker hands over a copy; Android's, the user's own file.
      if (Platform.OS === "ios") file.delete();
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
