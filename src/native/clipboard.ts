import { setStringAsync } from "expo-clipboard";

/** Resolves to whether the system took the text. */
export const writeClipboard = (text: string) => setStringAsync(text);
