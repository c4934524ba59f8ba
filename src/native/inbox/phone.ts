import { Directory, File, Paths } from "expo-file-system";
import {
  clearSharedPayloads,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";

import { phoneUri } from "../files/phone";

import type { Inbox, Offer, OfferedFile } from "./types";

const CACHE_FOLDERS = ["DocumentPicker", "ImagePicker", "ImageManipulator"];

function removeIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** `isOurCopy`: the system made the file for this app, so it is taken away. Any other file is only read. */
export const offerOf = (
  uri: string,
  isOurCopy: boolean,
  name?: string | null,
): OfferedFile => ({
  name: name ?? decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1)),
  async copyTo(path) {
    // Never under the other app's name for it, which could be a path.
    const file = new File(uri);
    const target = new File(phoneUri(path));
    try {
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await (isOurCopy ? file.move(target) : file.copy(target));
    } finally {
      if (isOurCopy) removeIfThere(new File(uri));
    }
  },
});

// Android calls a shared CSV or text file "text" too. The patch of expo-sharing adds its `name`.
const offerOfShare = ({
  shareType,
  value,
  name,
}: SharePayload & { name?: string | null }): Offer =>
  (shareType === "text" || shareType === "url") &&
  !/^content:\/\/\S+$/.test(value)
    ? { text: value }
    : offerOf(value, false, name);

export const createPhoneInbox = (): Inbox => ({
  async drain(take) {
    const valuesOf = (payloads: SharePayload[]) =>
      payloads.map(({ value }) => value).join("\n");
    let shared = getSharedPayloads();
    while (shared.length) {
      await take(shared.map(offerOfShare));
      // Another share may have replaced this one meanwhile.
      const now = getSharedPayloads();
      if (valuesOf(now) === valuesOf(shared)) return clearSharedPayloads();
      shared = now;
    }
  },
  async tidy() {
    for (const name of CACHE_FOLDERS)
      removeIfThere(new Directory(Paths.cache, name));
  },
});
