import { manufacturer, modelName, osVersion } from "expo-device";
import { Platform } from "react-native";

import { DiarySystem } from "@/modules/diary-system";

import type { Diagnostics } from "./types";

export const createPhoneDiagnostics = (): Diagnostics => ({
  describe: async () =>
    `${manufacturer} ${modelName}, ${Platform.OS} ${osVersion}`,
  usedMemoryBytes: () => DiarySystem.usedMemoryBytes(),
});
