import type { InstalledModel } from "@/models";
import type { Picture } from "@/native";
import { SCRATCH_FOLDER } from "@/services/database";
import { pace } from "@/utils";

import type { ModelDeps } from "../memory/model-memory";
import type { ModelLibrary } from "../models";

import { readDictionary } from "./dictionary";
import { detectorGraph, readerGraph } from "./graphs";
import type { Readers } from "./read-line";
import { readPicture } from "./read-picture";

export interface PhotoAI {
  /** The picture's paragraphs, or none when it has no supported text. Null while the photo model is missing. */
  ocr(picture: Picture): Promise<string[] | null>;
}

const GRAPHS = {
  detector: detectorGraph,
  reader: readerGraph,
  koreanReader: readerGraph,
};
const GRAPH_FOLDER = `${SCRATCH_FOLDER}/photo-models`;

export function createPhotoAI({
  device,
  files,
  memory,
  models,
  system,
}: ModelDeps & { models: ModelLibrary }): PhotoAI {
  const engine = device.photoEngine;
  let dictionaries: Readers["dictionaries"];

  async function load({ files: roles }: InstalledModel) {
    const paths: Record<string, string> = {};
    try {
      for (const [name, rewire] of Object.entries(GRAPHS)) {
        if (!roles[name]) continue;
        paths[name] = `${GRAPH_FOLDER}/${name}.onnx`;
        await files.write(paths[name], rewire(await files.read(roles[name])));
        await pace();
      }
      await engine.load(paths, system.engineThreads);
    } finally {
      await files.remove(GRAPH_FOLDER);
    }
    const read = async (path: string) =>
      readDictionary(await files.read(path), path);
    dictionaries = {
      reader: await read(roles.dictionary),
      koreanReader: roles.koreanReader
        ? await read(roles.koreanDictionary)
        : undefined,
    };
  }

  return {
    async ocr(picture) {
      const model = await models.installed("photo");
      if (!model) return null;
      return memory.use(
        {
          engine: "photo",
          key: model.id,
          size: "small",
          load: () => load(model),
          release: () => engine.release(),
        },
        () => readPicture({ engine, dictionaries }, picture),
      );
    },
  };
}
