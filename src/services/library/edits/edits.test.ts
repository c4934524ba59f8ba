import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { addMarker, speakersOf } from "@/services/database";
import {
  openTestDiary,
  storeRecord,
  temporaryFolder,
} from "@/test-utils/test-diary";

import { labelMarker, removeLine, removeMarker } from "./edits";

const storedBytes = (home) =>
  readdirSync(home)
    .filter((name) => name.startsWith("diary.sqlite"))
    .map((name) => readFileSync(path.join(home, name), "latin1"))
    .join("");

test("a deleted line leaves the record and the file, with a speaker who said nothing else", async () => {
  const home = temporaryFolder();
  const diary = await openTestDiary({ home });
  const { record, segments } = await storeRecord(diary, [
    { speaker: "Ines", text: "The gate is open." },
    { speaker: "Otto", text: "The code is quetzal." },
  ]);
  await removeLine(diary, segments[1]);

  expect(await diary.segments.of(record.id)).toMatchObject([segments[0]]);
  expect(await speakersOf(diary.database, record.id)).toMatchObject([
    { label: "Ines" },
  ]);
  expect(storedBytes(home)).toContain("The gate is open");
  expect(storedBytes(home)).not.toContain("quetzal");
});

test("a double tap makes one marker, which can be labelled and removed", async () => {
  const diary = await openTestDiary();
  const { record } = await storeRecord(diary, ["Hello."]);
  const { id: recordId, createdAt } = record;
  const stored = () => diary.records.markers(recordId);
  for (const atMs of [5000, 5300, 7000])
    await diary.commit([
      addMarker({ id: `at-${atMs}`, recordId, atMs, createdAt }),
    ]);
  const [first, second, third] = await stored();
  expect([first.atMs, second.atMs, third]).toEqual([5000, 7000, undefined]);

  await labelMarker(diary, first, " The price ");
  await removeMarker(diary, second);
  expect(await stored()).toEqual([{ ...first, label: "The price" }]);
  await labelMarker(diary, first, " ");
  expect(await stored()).toEqual([first]);
});
