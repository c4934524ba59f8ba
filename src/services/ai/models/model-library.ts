import mitt from "mitt";

import { hasGigabytes, isLargePhone, logged } from "@/utils";
import { DiaryError } from "@/localization";
import type { InstalledModel, ModelFamily, ModelJob } from "@/models";
import type { Files } from "@/native";
import type { Network } from "@/services/network";

import type { ModelDeps } from "../memory/model-memory";

import { CATALOGUE, SPEECH_DETECTOR } from "./catalogue/catalogue";
import {
  forPhones,
  expectedFiles,
  type CatalogueModel,
  type ModelDescription,
} from "./catalogue/catalogue-model";
import { createDownloads } from "./downloads/downloads";
import { openOfferedFiles, type OfferedFiles } from "./own-files/offered-files";
import { copyOwnModel, findOwnModels } from "./own-files/own-models";
import { createInstalledModels, matchesPin, modelFolder } from "./installed";
import { bestState, type LibraryStatus } from "./status";
import { createStatusReader, damageTo } from "./read-status";
import { suggest } from "./suggestions";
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
    hasGigabytes(system, modelOf(id)?.needsGigabytes ?? 0);
  // A large phone keeps using what it has, even if that is now offered only with more memory.
  const canRun = (id: string) => fits(id) || isLargePhone(system);
  const onDevice = createInstalledModels(files, system.newId, (id, checked) => {
    const model = modelOf(id);
    return id === SPEECH_DETECTOR.id
      ? [SPEECH_DETECTOR.file]
      : model && expectedFiles(model, checked);
  });
  const downloads = createDownloads({
    ...deps,
    onDevice,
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
    if (await onDevice.has(id)) return;
    const draft = `${modelFolder(id)}/${system.newId()}.part`;
    await files.write(draft, await device.bundledAssets.read("speechDetector"));
    if (!(await matchesPin(files, draft, file)))
      throw new DownloadError("damaged");
    await files.move(draft, `${modelFolder(id)}/${file.name}`);
    await onDevice.add(SPEECH_DETECTOR, [file]);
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
    const [best] = [...(await onDevice.all()).values()]
      .filter(
        (model) =>
          model.job === job &&
          (!family || model.family === family) &&
          canRun(model.id),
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

  async function suggested({ forgetRefusals = false } = {}) {
    const present = [...(await onDevice.all()).values()].filter(({ id }) =>
      canRun(id),
    );
    return suggest(catalogue, {
      fits,
      isDone: (job) => present.some((model) => model.job === job),
      isWanted: (id) => settings.get().wantedModels.includes(id),
      isRefused: (id) =>
        !forgetRefusals && Boolean(downloads.failureOf(id)?.next),
    });
  }

  const statusOf = createStatusReader({
    ...deps,
    catalogue,
    onDevice,
    downloads,
    installed,
    fits,
    canRun,
  });

  async function status(): Promise<LibraryStatus> {
    const own = [...(await onDevice.all()).values()].filter(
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
    const wasReady = await onDevice.has(id);
    await onDevice.remove(id, async () => wasReady && memory.releaseAll());
    events.emit("change");
  }

  async function takeOwnModels(offered: OfferedFiles) {
    for (const model of await findOwnModels(offered, catalogue)) {
      if (await onDevice.has(model.id)) continue;
      await copyOwnModel(files, offered, model);
      await onDevice.add(model, model.pins);
      for (const { id, job } of [...(await onDevice.all()).values()])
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
    const rest = (await suggested({ forgetRefusals: true })).filter(
      (id) => !atHand.some(({ job }) => job === modelOf(id)!.job),
    );
    return [...atHand.map(({ id }) => id), ...rest];
  }

  /** Without voices, all who speak in the first transcripts would be one person. */
  async function withVoices(ids: string[]) {
    if (!ids.some((id) => modelOf(id)!.job === "speech")) return ids;
    return [
      ...ids,
      ...(await suggested()).filter((id) => modelOf(id)!.job === "voices"),
    ];
  }

  /** Hashes every model again, takes the damaged ones out of use, and gives the first one's error. */
  async function findDamage() {
    const [damaged] = await onDevice.checkAgain();
    if (damaged) events.emit("change");
    return damaged && damageTo(damaged.title);
  }
  memory.explainLoadFailures(findDamage);
  // A file can rot with its size and date unchanged, and an engine that is given it ends the process.
  deps.lifecycle.onStart(async () => {
    const cutShort = await deps.database.query(
      "SELECT 1 FROM jobs WHERE unfinishedSteps > 0 LIMIT 1",
    );
    if (cutShort.length) findDamage().catch(logged("models check"));
  });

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
        if (!fits(name))
          throw new DiaryError("models.needsMemory", {
            gigabytes: modelOf(name)!.needsGigabytes,
          });
      }
      const offered = from && (await openOfferedFiles(from, files));
      if (offered) await takeOwnModels(offered);
      await downloads.get(
        ids.length ? await withVoices(ids) : await bestAtHand(offered),
        offered,
      );
    },
    /** Stops these downloads, and keeps what has arrived. */
    pause: downloads.stop,
    remove,
    /** Makes an installed model the one that does its job. */
    async choose(id: string) {
      const model = (await onDevice.all()).get(id);
      if (!model) return;
      await settings.update({
        chosenModels: { ...settings.get().chosenModels, [model.job]: id },
      });
      events.emit("change");
    },
  };
}
