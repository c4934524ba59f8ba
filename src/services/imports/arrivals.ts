import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { DiaryError, problemOf, type Problem } from "@/localization";
import type { Offer } from "@/native";
import { logged } from "@/utils";
import type { Core } from "@/services/pipeline";
import { SCRATCH_FOLDER } from "@/services/database";

import type { Added, IncomingFile } from "./imports";
import { readTextChat } from "./readers/chat/text-chat";
import { splitLines } from "./readers/text/decode";
import { addNote } from "./typed-note";

/** One thing that was picked or shared. With no record and no error, it is still being copied. */
export interface Arrival {
  id: string;
  /** Null for text. */
  name: string | null;
  recordId?: string;
  isRepeat?: boolean;
  isUpdate?: boolean;
  /** Why it could not be copied in. */
  problem?: Problem;
}

const NEARLY_FULL_BYTES = 200_000_000;

/** Takes in what the pickers and the share sheet hand over, and keeps the results for the Import screen. */
export function createArrivals(
  core: Core,
  addFile: (file: IncomingFile) => Promise<Added>,
) {
  const { device, files, system, lifecycle } = core;
  /** The latest batch first. */
  const results = createStore<Arrival[]>(() => []);
  const sharing = new Mutex();
  const change = (next: (all: Arrival[]) => Arrival[]) =>
    results.setState(next, true);

  /** Text becomes a note, unless it turns out to be a chat. */
  async function add(offer: Offer): Promise<Added> {
    const path = `${SCRATCH_FOLDER}/${system.newId()}`;
    try {
      if (!("text" in offer)) {
        await offer.copyTo(path, files);
        return await addFile({ path, name: offer.name });
      }
      if (!(await readTextChat(await splitLines(offer.text), system)))
        return { record: await addNote(core, offer.text), isRepeat: false };
      // The byte order mark settles the encoding.
      await files.write(path, new TextEncoder().encode(`\ufeff${offer.text}`));
      return await addFile({ path, name: "text.txt" });
    } catch (error) {
      const isFull = (await files.freeBytes()) < NEARLY_FULL_BYTES;
      await files.remove(path);
      if (error instanceof DiaryError) throw error;
      throw isFull
        ? new DiaryError("imports.noRoom")
        : new DiaryError("imports.notCopied", { cause: problemOf(error) });
    }
  }

  const report = ({ record, ...outcome }: Added) => ({
    recordId: record.id,
    ...outcome,
  });

  /** One that fails does not stop the others. */
  async function receive(offers: Offer[]) {
    const batch = offers.map((offer): Arrival => ({
      id: system.newId(),
      name: "text" in offer ? null : offer.name,
    }));
    change((all) => [...batch, ...all]);
    for (const [index, offer] of offers.entries()) {
      const result = await add(offer).then(report, (error: unknown) => ({
        problem: problemOf(error),
      }));
      change((all) =>
        all.map((arrival) =>
          arrival === batch[index] ? { ...arrival, ...result } : arrival,
        ),
      );
    }
  }

  const receiveShared = () =>
    sharing.runExclusive(() => device.inbox.drain(receive));

  lifecycle.onStart(async () => {
    await device.inbox.tidy();
    // A large share must not hold up the start. What cannot be drained now stays for the next time.
    const look = () =>
      void receiveShared().catch(logged("arrivals receiveShared"));
    look();
    lifecycle.onClose(() => sharing.waitForUnlock());
    lifecycle.onClose(
      system.listen((event) => event === "foreground" && look()),
    );
  });

  return {
    results,
    receive,
    /** Unlike `receive`, it throws, so that typed text can stay where it is. */
    async addText(text: string) {
      const added = await add({ text });
      change((all) => [
        { id: system.newId(), name: null, ...report(added) },
        ...all,
      ]);
      return added;
    },
    /** Forgets all results but those still being copied. */
    clearResults: () =>
      change((all) =>
        all.filter(({ recordId, problem }) => !recordId && !problem),
      ),
  };
}
