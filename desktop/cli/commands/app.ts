import { spawn } from "node:child_process";

import { createNodeDevice } from "@/native/node-device";

import { computerFolders } from "../../home/folders";
import { builtPages, startServer } from "../../server/server";
import { tell, warn } from "../output";
import { onInterrupt, reading, takeDiary } from "../session";

import { getModels } from "./download";

// A browser remembers leave to use the microphone for one port only.
const USUAL_PORT = 4517;

export interface AppOptions {
  port?: number;
  open: boolean;
  download: boolean;
}

function openBrowser(url: string) {
  const opener = process.platform === "darwin" ? "open" : "xdg-open";
  spawn(opener, [url], { stdio: "ignore", detached: true })
    // The address has been printed.
    .on("error", () => {})
    .unref();
}

/** Runs the app in a browser until it is interrupted. `buildApp` returns the web build's folder. */
export async function app(options: AppOptions, buildApp: () => string) {
  const folders = computerFolders();
  takeDiary();
  const pages = builtPages(buildApp());
  if (options.download)
    await reading(async (diary) => {
      if (await diary.models.installed("speech")) return;
      tell(
        `Getting the models into ${folders.models}. With --no-download, the app offers that instead.`,
      );
      if ((await getModels(diary)).modelState !== "ready")
        warn(
          "No speech model is ready. You can record, and try again in Settings.",
        );
    });

  const parts = { device: createNodeDevice(folders), folders, pages };
  const server = await startServer({
    ...parts,
    port: options.port ?? USUAL_PORT,
  }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE" || options.port) throw error;
    return startServer(parts);
  });
  const interrupted = new Promise(onInterrupt);
  tell(
    `Voice Diary is running on the diary in ${folders.home}. Ctrl-C stops it. Open:`,
  );
  process.stdout.write(`${server.launchUrl}\n`);
  if (options.open && process.stdout.isTTY) openBrowser(server.launchUrl);

  await interrupted;
  await server.close();
  await parts.device.database.close();
}
