import { existsSync } from "node:fs";
import path from "node:path";

import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MAC_CHROME =
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome";

function findChromium(): string {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder: string) => NAMES.map((name) => path.join(folder, name)));
  const found =
    process.env.VOICE_DIARY_CHROMIUM ??
    [...onPath, MAC_CHROME].find(existsSync);
  if (found) return found;
  throw new Error(
    "The journeys need Chromium or Chrome. Install one, or set VOICE_DIARY_CHROMIUM to its path.",
  );
}

/** `microphone` is a WAV file that plays once, from when the page opens the microphone, or "denied". */
export const launchChromium = (microphone?: string) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--autoplay-policy=no-user-gesture-required",
      "--use-fake-device-for-media-stream",
      `--use-fake-ui-for-media-stream${microphone === "denied" ? "=deny" : ""}`,
      ...(microphone && microphone !== "denied"
        ? [
            `--use-file-for-fake-audio-capture=${path.resolve(microphone)}%noloop`,
          ]
        : []),
    ],
  });
