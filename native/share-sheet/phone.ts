import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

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
