import { DiaryError } from "@/localization";

import { SPARE_BYTES } from "./format";

export function requireSpace(neededBytes: number, freeBytes: number) {
  const missing = neededBytes + SPARE_BYTES - freeBytes;
  if (missing > 0)
    throw new DiaryError("archive.noSpace", {
      megabytes: Math.ceil(missing / 1e6),
    });
}
