import type { Files } from "@/native";
import { yieldThread } from "@/utils";
import type { Network } from "@/services/network";

import {
  totalBytes,
  type CatalogueModel,
  type Pin,
} from "../catalogue/catalogue-model";
import type { OfferedFiles } from "../own-files/offered-files";
import { writePieces } from "../preparation/preparation";
import { folderBytes, matchesPin, modelFolder } from "../installed";

import { fetchFile } from "./fetch-file";
import { DownloadError, type DownloadProblem } from "./problems";

const SPARE_BYTES = 1e9;

export type InstallStage = "downloading" | "checking" | "preparing";

export interface Installation {
  files: Files;
  network: Network;
  inRanges: boolean;
  offered?: OfferedFiles;
  signal: AbortSignal;
  /** `fraction` is of the model's downloads, or of its preparation. */
  report(stage: InstallStage, fraction: number): void;
}

/** A file gets its real name only once its hash is right. `fill` completes the partial file that it is given. */
async function complete(
  files: Files,
  path: string,
  pin: Pin,
  problem: DownloadProblem,
  fill: (partial: string) => Promise<void>,
) {
  if (await matchesPin(files, path, pin)) return;
  await files.remove(path);
  const partial = `${path}.part`;
  // When work is resumed the fault may lie in the older part, so it gets a second try from the start.
  for (let tries = (await files.size(partial)) ? 2 : 1; tries > 0; tries--) {
    await fill(partial);
    if (await matchesPin(files, partial, pin)) return files.move(partial, path);
    await files.remove(partial);
  }
  throw new DownloadError(problem);
}

async function download(
  work: Installation,
  { id, downloads, prepared }: CatalogueModel,
  folder: string,
) {
  const { files, offered, signal, report } = work;
  const total = totalBytes(downloads);
  const missing = total - (await folderBytes(files, modelFolder(id)));
  // What is prepared lies beside its sources for a while.
  const spare = Math.max(
    SPARE_BYTES,
    1.2 * totalBytes(prepared?.outputs ?? []),
  );
  if ((await files.freeBytes("models")) < missing + spare)
    throw new DownloadError("storage");

  let done = 0;
  for (const file of downloads) {
    await complete(
      files,
      `${folder}/${file.name}`,
      file,
      "damaged",
      async (partial) => {
        const onBytes = (bytes: number) =>
          report("downloading", (done + bytes) / total);
        const source = await offered?.find(file);
        if (source) await offered!.copy(source, partial, onBytes);
        else await fetchFile(work, file, partial, signal, onBytes);
        report("checking", (done + file.bytes) / total);
      },
    );
    done += file.bytes;
  }
}

async function allMatch(files: Files, folder: string, pins: Pin[]) {
  for (const pin of pins)
    if (!(await matchesPin(files, `${folder}/${pin.name}`, pin))) return false;
  return true;
}

/** Leaves the model's folder with its checked files. After a kill at any point, it goes on from what is there. */
export async function install(work: Installation, model: CatalogueModel) {
  const { files, signal, report } = work;
  const folder = modelFolder(model.id);
  if (!model.prepared) return download(work, model, folder);

  const { outputs, load } = model.prepared;
  const sources = `${folder}/source`;
  if (!(await allMatch(files, folder, outputs))) {
    await download(work, model, sources);
    report("preparing", 0);
    const plan = await load()(files, sources);
    let done = 0;
    for (const output of outputs) {
      await complete(
        files,
        `${folder}/${output.name}`,
        output,
        "prepared",
        (partial) =>
          writePieces(files, partial, plan[output.name], async (bytes) => {
            report("preparing", (done + bytes) / totalBytes(outputs));
            await yieldThread();
            if (signal.aborted) throw new Error("Stopped");
          }),
      );
      done += output.bytes;
    }
  }
  await files.remove(sources);
}
