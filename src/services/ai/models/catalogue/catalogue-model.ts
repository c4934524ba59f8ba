import type { ModelFamily, ModelJob } from "@/models";

import type { Preparation } from "../preparation/preparation";

export interface Pin {
  /** Its path in the model's folder. */
  name: string;
  bytes: number;
  sha256: string;
}

export interface HostedFile extends Pin {
  /** Its path on the file host. */
  address: string;
}

export interface ModelDescription {
  id: string;
  job: ModelJob;
  family: ModelFamily;
  title: string;
  /** The file or folder that plays each of the family's roles. */
  roles: Record<string, string>;
}

export interface CatalogueModel extends ModelDescription {
  licence: string;
  /** The least memory, as devices are sold, with which it is offered. */
  needsGigabytes?: number;
  /** It is downloaded only when the user picks it. */
  isOptional?: boolean;
  /** Its source weights are more than a phone should download and prepare. */
  needsComputer?: boolean;
  /** The model to get instead, where this one is refused or too large. */
  nextInLine?: string;
  downloads: HostedFile[];
  /** Where the downloads are only raw material. What is made from them is pinned too. */
  prepared?: {
    outputs: Pin[];
    /** What an earlier release made. It stays in use, since making the new files takes the download again. */
    formerOutputs?: Pin[];
    load(): Preparation;
  };
}

type PinRow = [name: string, bytes: number, sha256: string];

export const pins = (...rows: PinRow[]): Pin[] =>
  rows.map(([name, bytes, sha256]) => ({ name, bytes, sha256 }));

/** Files of one revision of a repository, which are kept under `prefix`. */
export const hosted = (
  repository: string,
  revision: string,
  rows: PinRow[],
  prefix = "",
): HostedFile[] =>
  pins(...rows).map((pin) => ({
    ...pin,
    name: prefix + pin.name,
    address: `/${repository}/resolve/${revision}/${pin.name}`,
  }));

/** The files that the engine loads. */
export const loadedFiles = (model: CatalogueModel): Pin[] =>
  model.prepared?.outputs ?? model.downloads;

/** The files to expect of an installed model, whose receipt lists those that were `checked`. */
export function expectedFiles(model: CatalogueModel, checked: Pin[]): Pin[] {
  const former = model.prepared?.formerOutputs;
  return former?.some(({ sha256 }) => sha256 === checked[0]?.sha256)
    ? former
    : loadedFiles(model);
}

export const totalBytes = (files: { bytes: number }[]) =>
  files.reduce((sum, { bytes }) => sum + bytes, 0);

/** The catalogue as a phone sees it, with each line closed up around the models that it leaves out. */
export function forPhones(catalogue: CatalogueModel[]): CatalogueModel[] {
  function nextFrom(id?: string): string | undefined {
    const model = catalogue.find((other) => other.id === id);
    return model?.needsComputer ? nextFrom(model.nextInLine) : id;
  }
  return catalogue
    .filter(({ needsComputer }) => !needsComputer)
    .map((model) => ({ ...model, nextInLine: nextFrom(model.nextInLine) }));
}
