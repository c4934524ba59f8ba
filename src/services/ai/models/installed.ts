import { Mutex } from "async-mutex";

import type { Files } from "@/native";
import { logged } from "@/utils";

import type { ModelDescription, Pin } from "./catalogue/catalogue-model";
import { readJson } from "./preparation/preparation";

const MODELS_FOLDER = "models";
export const RECEIPT_FILE = "checked.json";

/** What a receipt is renamed to when a file no longer matches it. */
const DAMAGE_FILE = "damaged.json";

export const modelFolder = (id: string) => `${MODELS_FOLDER}/${id}`;

/** Says what a model's folder held when its hashes were checked. */
export interface Receipt extends ModelDescription {
  checked: (Pin & { modifiedAt: number | null })[];
}

export const matchesPin = async (files: Files, path: string, pin: Pin) =>
  (await files.size(path)) === pin.bytes &&
  (await files.sha256(path)) === pin.sha256;

export async function folderBytes(
  files: Files,
  folder: string,
): Promise<number> {
  let total = 0;
  for (const { name, isFolder, bytes } of await files.list(folder))
    total += isFolder ? await folderBytes(files, `${folder}/${name}`) : bytes;
  return total;
}

export type InstalledModels = ReturnType<typeof createInstalledModels>;

/**
 * The models whose files are whole. A file is hashed again only when its date has changed since its receipt, so a
 * launch reads no gigabytes. `pinsOf` gives the files that this version of the app expects of a model that it knows.
 */
export function createInstalledModels(
  files: Files,
  newId: () => string,
  pinsOf: (id: string, checked: Pin[]) => Pin[] | undefined,
) {
  const turn = new Mutex();
  let receipts: Map<string, Receipt> | null = null;

  async function writeReceipt(
    { id, job, family, title, roles }: ModelDescription,
    pins: Pin[],
  ) {
    const folder = modelFolder(id);
    const receipt: Receipt = { id, job, family, title, roles, checked: [] };
    for (const { name, bytes, sha256 } of pins) {
      const modifiedAt = await files.modifiedAt(`${folder}/${name}`);
      receipt.checked.push({ name, bytes, sha256, modifiedAt });
    }
    const draft = `${folder}/${newId()}.part`;
    await files.write(draft, new TextEncoder().encode(JSON.stringify(receipt)));
    await files.remove(`${folder}/${DAMAGE_FILE}`);
    await files.move(draft, `${folder}/${RECEIPT_FILE}`);
    return receipt;
  }

  async function inspect(
    id: string,
    trustDates: boolean,
  ): Promise<Receipt | null> {
    const folder = modelFolder(id);
    const receipt = await readJson<Receipt>(files, `${folder}/${RECEIPT_FILE}`);
    let hasNewDates = false;
    const pins = pinsOf(id, receipt.checked) ?? receipt.checked;
    for (const pin of pins) {
      const path = `${folder}/${pin.name}`;
      const last = receipt.checked.find(
        ({ name, sha256 }) => name === pin.name && sha256 === pin.sha256,
      );
      if (!last || (await files.size(path)) !== pin.bytes) return null;
      const isUntouched = (await files.modifiedAt(path)) === last.modifiedAt;
      if (isUntouched && trustDates) continue;
      if (!(await matchesPin(files, path, pin))) {
        await files.move(
          `${folder}/${RECEIPT_FILE}`,
          `${folder}/${DAMAGE_FILE}`,
        );
        return null;
      }
      hasNewDates ||= !isUntouched;
    }
    // On a full disk the model is still good, and is only hashed again next time.
    if (hasNewDates)
      await writeReceipt(receipt, pins).catch(logged("installed writeReceipt"));
    return { ...receipt, id };
  }

  async function scan(trustDates = true) {
    const found = new Map<string, Receipt>();
    for (const { name, isFolder } of await files.list(MODELS_FOLDER)) {
      const receipt =
        isFolder &&
        (await inspect(name, trustDates).catch(
          logged("installed inspect", null),
        ));
      if (receipt) found.set(name, receipt);
    }
    return found;
  }

  const all = async (): Promise<ReadonlyMap<string, Receipt>> =>
    (!turn.isLocked() && receipts) ||
    turn.runExclusive(async () => (receipts ??= await scan()));

  return {
    all,
    has: async (id: string) => (await all()).has(id),
    isDamaged: async (id: string) =>
      (await files.size(`${modelFolder(id)}/${DAMAGE_FILE}`)) !== null,
    /** Hashes every file whatever its date, and gives the models that then fail. No model is given out meanwhile. */
    checkAgain() {
      return turn.runExclusive(async () => {
        const before = receipts ?? (await scan());
        const after = (receipts = await scan(false));
        return [...before.values()].filter(({ id }) => !after.has(id));
      });
    },
    /** For a model whose files have just passed their check. */
    add: (model: ModelDescription, pins: Pin[]) =>
      turn.runExclusive(async () => {
        const receipt = await writeReceipt(model, pins);
        receipts?.set(model.id, receipt);
      }),
    /** Takes the model out of use. Its files stay until `unloaded` resolves. */
    async remove(id: string, unloaded: () => Promise<unknown>) {
      await turn.runExclusive(async () => {
        await files.remove(`${modelFolder(id)}/${RECEIPT_FILE}`);
        receipts?.delete(id);
      });
      await unloaded();
      await files.remove(modelFolder(id));
    },
  };
}
