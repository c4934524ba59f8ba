import { DiaryError } from "@/localization";
import type { Files } from "@/native";

import type {
  CatalogueModel,
  ModelDescription,
  Pin,
} from "../catalogue/catalogue-model";
import { matchesPin, modelFolder } from "../installed";
import { DownloadError } from "../transfer/problems";

import type { OfferedFiles } from "./offered-files";

/** The names by which files that no catalogue pins are taken for a job. */
const OWN_MODELS: Omit<ModelDescription, "id" | "title">[] = [
  { job: "voices", family: "campplus", roles: { model: "voices.onnx" } },
  {
    job: "photo",
    family: "ppocr",
    roles: {
      detector: "photo-detector.onnx",
      reader: "photo-reader.onnx",
      dictionary: "photo-reader.txt",
    },
  },
  { job: "writer", family: "chat", roles: { model: "writer.gguf" } },
  { job: "translator", family: "chat", roles: { model: "translator.gguf" } },
];

/** How each format begins. An engine that is given something else ends the process. */
const SIGNATURES: Record<string, string> = { gguf: "GGUF", onnx: "\x08" };

export interface OwnModel extends ModelDescription {
  pins: Pin[];
}

async function checkFormat(offered: OfferedFiles, { name }: Pin) {
  const signature = SIGNATURES[name.split(".").pop()!] ?? "";
  const start = await offered.start(name, signature.length);
  if (String.fromCharCode(...start) !== signature)
    throw new DiaryError("models.own.notAModel", { name });
}

/** Throws if a file is not a model, or if only some of a model's files are there. */
export async function findOwnModels(
  offered: OfferedFiles,
  catalogue: CatalogueModel[],
) {
  const pinned = new Set(
    catalogue.flatMap(({ downloads }) => downloads.map(({ sha256 }) => sha256)),
  );
  const found: OwnModel[] = [];
  for (const model of OWN_MODELS) {
    const names = Object.values(model.roles);
    const pins: Pin[] = [];
    const missing: string[] = [];
    for (const name of names) {
      const pin = await offered.pinOf(name);
      if (pin) pins.push(pin);
      else missing.push(name);
    }
    if (pins.every(({ sha256 }) => pinned.has(sha256))) continue;
    if (missing.length)
      throw new DiaryError("models.own.incomplete", { name: missing[0] });
    for (const pin of pins) await checkFormat(offered, pin);
    // Stored voices and vectors name their model, so other content must mean another id.
    const fingerprint = pins.map(({ sha256 }) => sha256.slice(0, 6)).join("");
    found.push({
      ...model,
      id: `own-${model.job}-${fingerprint}`,
      title: names[0],
      pins,
    });
  }
  return found;
}

export async function copyOwnModel(
  files: Files,
  offered: OfferedFiles,
  { id, pins }: OwnModel,
) {
  for (const pin of pins) {
    const path = `${modelFolder(id)}/${pin.name}`;
    await offered.copy(pin.name, path);
    if (!(await matchesPin(files, path, pin)))
      throw new DownloadError("damaged");
  }
}
