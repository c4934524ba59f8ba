import mitt from "mitt";

import { isLargePhone } from "@/utils";
import { DiaryError } from "@/localization";
import type { InstalledModel, ModelFamily, ModelJob } from "@/models";
import type { Files } from "@/native";
import type { Network } from "@/services/network";

import type { ModelDeps } from "../memory/model-memory";

import { CATALOGUE, SPEECH_DETECTOR } from "./catalogue/catalogue";
import {
  forPhones,
  expectedFiles,
  totalBytes,
  type CatalogueModel,
  type ModelDescription,
} from "./catalogue/catalogue-model";
import { createDownloads } from "./downloads/downloads";
import { openOfferedFiles, type OfferedFiles } from "./own-files/offered-files";
import { copyOwnModel, findOwnModels } from "./own-files/own-models";
import { createShelf, folderBytes, matchesPin, modelFolder } from "./installed";
import {
  bestState,
  stateOf,
  type LibraryStatus,
  type ModelStage,
  type ModelStatus,
} from "./status";
import { DownloadError } from "./transfer/problems";

export interface ModelOptions {
  /** In place of the users' catalogue, for tests. */
  catalogue?: CatalogueModel[];
}

export type ModelLibrary = ReturnType<typeof createModelLibrary>;

export function createModelLibrary(
  deps: ModelDeps & { network: Network; options: ModelOptions },
) {
  const { device, files, system, settings, changes, memory } = deps;
  const everyModel = deps.options.catalogue ?? CATALOGUE;
  const catalogue = system.isComputer ? everyModel : forPhones(everyModel);
  const events = mitt<{ progress: undefined; change: undefined }>();
  const modelOf = (id?: string) => catalogue.find((model) => model.id === id);
  const fits = (id: string) =>
    !modelOf(id)?.needsLargePhone || isLargePhone(system);
  const shelf = createShelf(files, system.newId, (id, checked) => {
    const model = modelOf(id);
    return id === SPEECH_DETECTOR.id
      ? [SPEECH_DETECTOR.file]
      : model && expectedFiles(model, checked);
  });
  const downloads = createDownloads({
    ...deps,
    shelf,
    modelOf,
    onProgress: () => events.emit("progress"),
    onInstalled: () => events.emit("change"),
  });
  events.on("change", () => {
    changes.emit("models");
    events.emit("progress");
  });

  let unpacking: Promise<void> | null = null;
  async function unpackDetector() {
    const { id, file } = SPEECH_DETECTOR;
    if (await shelf.has(id)) return;
    const draft = `${modelFolder(id)}/${system.newId()}.part`;
    await files.write(draft, await device.bundledAssets.read("speechDetector"));
    if (!(await matchesPin(files, draft, file)))
      throw new DownloadError("damaged");
    await files.move(draft, `${modelFolder(id)}/${file.name}`);
    await shelf.add(SPEECH_DETECTOR, [file]);
  }

  /** The checked model to use for a job: the user's choice, else the first in line. `family` asks for one kind only. Cheap to call. */
  async function installed<Job extends ModelJob>(
    job: Job,
    family?: ModelFamily,
  ): Promise<InstalledModel<Job> | null> {
    if (job === "detector")
      await (unpacking ??= unpackDetector().finally(() => (unpacking = null)));
    // The user's own files are in no catalogue, and so come before it.
    const rank = ({ id }: ModelDescription) =>
      id === settings.get().chosenModels[job]
        ? -2
        : catalogue.findIndex((model) => model.id === id);
    const [best] = [...(await shelf.all()).values()]
      .filter(
        (model) =>
          model.job === job &&
          (!family || model.family === family) &&
          fits(model.id),
      )
      .sort((a, b) => rank(a) - rank(b));
    if (!best) return null;
    const paths = Object.entries(best.roles).map(([role, name]) => [
      role,
      `${modelFolder(best.id)}/${name}`,
    ]);
    return {
      id: best.id,
      job,
      family: best.family as ModelFamily<Job>,
      files: Object.fromEntries(paths),
    };
  }

  /** One model from each line of the catalogue in which none is installed: the one under way, else the first that can be had. */
  async function suggested() {
    const ids: string[] = [];
    for (const head of catalogue) {
      if (catalogue.some(({ nextInLine }) => nextInLine === head.id)) continue;
      const line = [head];
      for (let next; (next = modelOf(line.at(-1)!.nextInLine));)
        line.push(next);
      const options = line.filter(({ id }) => fits(id));
      if (
        (await Promise.all(options.map(({ job }) => installed(job)))).some(
          Boolean,
        )
      )
        continue;
      const pick =
        options.find(({ id }) => settings.get().wantedModels.includes(id)) ??
        options.find(({ id }) => !downloads.failureOf(id)?.replacedBy);
      if (pick) ids.push(pick.id);
    }
    return ids;
  }

  async function statusOf({
    id,
    job,
    family,
    title,
  }: ModelDescription): Promise<ModelStatus> {
    const model = modelOf(id);
    const downloadBytes = totalBytes(model?.downloads ?? []);
    const storedBytes = await folderBytes(files, modelFolder(id));
    const inUse = (await installed(job))?.id === id;
    const isReady = await shelf.has(id);
    const activity = downloads.activityOf(id);
    const failure = downloads.failureOf(id);
    let stage: ModelStage = storedBytes ? "paused" : "absent";
    if (isReady) stage = "ready";
    else if (failure) stage = "error";
    else if (settings.get().wantedModels.includes(id))
      stage = activity?.stage ?? "queued";
    const stored = isReady ? 1 : Math.min(1, storedBytes / downloadBytes);
    return {
      id,
      job,
      family,
      title,
      licence: model?.licence ?? null,
      downloadBytes,
      storedBytes,
      state: stateOf(stage),
      stage,
      progress: stage === "preparing" ? activity!.fraction : stored,
      errorText: failure?.text ?? null,
      replacedBy: failure?.replacedBy ?? null,
      inUse,
      fits: fits(id),
      isSpare:
        stage === "absent" &&
        catalogue.some(
          (other) => other.nextInLine === id && other.family === family,
        ),
    };
  }

  async function status(): Promise<LibraryStatus> {
    const own = [...(await shelf.all()).values()].filter(
      ({ id, job }) => !modelOf(id) && job !== "detector",
    );
    const models = await Promise.all([...catalogue, ...own].map(statusOf));
    return {
      modelState: bestState(
        models.filter((model) => model.job === "speech" && model.fits),
      ),
      models,
      suggested: await suggested(),
    };
  }

  async function remove(id: string) {
    await downloads.stop([id]);
    const wasReady = await shelf.has(id);
    await shelf.remove(id, async () => wasReady && memory.releaseAll());
    events.emit("change");
  }

  async function takeOwnModels(offered: OfferedFiles) {
    for (const model of await findOwnModels(offered, catalogue)) {
      if (await shelf.has(model.id)) continue;
      await copyOwnModel(files, offered, model);
      await shelf.add(model, model.pins);
      for (const { id, job } of [...(await shelf.all()).values()])
        if (job === model.job && id !== model.id && !modelOf(id))
          await remove(id);
      events.emit("change");
    }
  }

  /** The suggested models, except that one which is wholly in the folder stands in for its job. */
  async function bestAtHand(offered?: OfferedFiles) {
    const atHand: CatalogueModel[] = [];
    for (const model of offered ? catalogue : []) {
      let whole = fits(model.id);
      for (const file of model.downloads)
        whole &&= Boolean(await offered!.find(file));
      if (whole) atHand.push(model);
    }
    const rest = (await suggested()).filter(
      (id) => !atHand.some(({ job }) => job === modelOf(id)!.job),
    );
    return [...atHand.map(({ id }) => id), ...rest];
  }

  return {
    installed,
    status,
    /** Calls back when a model became usable, was switched or was deleted. */
    onChange: (listener: () => void) => events.on("change", listener),
    /** Calls back, a few times a second at most during a download, when `status` may have changed. Returns a function that stops that. */
    subscribe(listener: () => void) {
      events.on("progress", listener);
      return () => events.off("progress", listener);
    },
    /**
     * Gets the named models or, with none, the best for each job that has none. Files in `from` are taken first.
     * Resolves when all have ended; `status` says how. Rejects only for a wrong name or a wrong file in `from`.
     */
    async download(ids: string[] = [], from?: Files) {
      for (const name of ids) {
        const known = catalogue.map(({ id }) => id).join(", ");
        if (!modelOf(name))
          throw new DiaryError("models.unknown", { name, known });
        if (!fits(name)) throw new DiaryError("models.needsLargePhone");
      }
      const offered = from && (await openOfferedFiles(from, files));
      if (offered) await takeOwnModels(offered);
      await downloads.get(
        ids.length ? ids : await bestAtHand(offered),
        offered,
      );
    },
    /** Stops these downloads, and keeps what has arrived. */
    pause: downloads.stop,
    remove,
    /** Makes an installed model the one that does its job. */
    async choose(id: string) {
      const model = (await shelf.all()).get(id);
      if (!model) return;
      await settings.update({
        chosenModels: { ...settings.get().chosenModels, [model.job]: id },
      });
      events.emit("change");
    },
  };
}
