import { createHash } from "node:crypto";

import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { DiaryError } from "@/localization";
import { foldersWithoutRow } from "@/services/database";
import {
  diaryContents,
  exportedBytes,
  restoreBytes,
} from "@/test-utils/diary-contents";
import { openTestDiary as open, storeRecord } from "@/test-utils/test-diary";

import { FORMAT_VERSION } from "./format";

let zip;
beforeAll(async () => {
  const diary = await open();
  for (const title of ["First", "Second"]) {
    const { record, speakers } = await storeRecord(
      diary,
      [{ text: `${title} we ship on Friday.`, speaker: "A" }, "Good."],
      { title, createdAt: `2026-03-0${title.length}T10:00:00Z` },
    );
    await diary.audio.append(record.id, new Int16Array(400).fill(7));
    await diary.audio.seal(record.id);
    await diary.speakers.name(speakers[0].id, "Ana");
    await diary.notes.add(record.id, "todo", "Pack");
    await diary.recaps.generate(record.dayKey);
  }
  await diary.assistant.ask("When do we ship?");
  zip = await exportedBytes(diary);
});

const nameOf = (files, ending) =>
  Object.keys(files).findLast((name) => name.endsWith(ending));
const repacked = (change) => (zip) => {
  const files = unzipSync(zip);
  change(files);
  return zipSync(files, { level: 0 });
};
/** Edits a JSON file and mends the manifest, as a faulty writer would. */
const edited = (ending, change) =>
  repacked((files) => {
    const edit = (name, change) => {
      const json = JSON.parse(strFromU8(files[name]));
      change(json);
      files[name] = strToU8(JSON.stringify(json));
    };
    const name = nameOf(files, ending);
    edit(name, change);
    const listed = {
      bytes: files[name].length,
      sha256: createHash("sha256").update(files[name]).digest("hex"),
    };
    if (name !== "manifest.json")
      edit("manifest.json", (manifest) => (manifest.files[name] = listed));
  });

describe("a bad archive is refused with the cause, and the diary is untouched", () => {
  test.each([
    ["cut short", (zip) => zip.subarray(0, zip.length >> 1), "cut short"],
    ["cut by a few bytes", (zip) => zip.subarray(0, -9), "cut short"],
    ["empty", () => new Uint8Array(), "not a Voice Diary export"],
    ["not a zip", () => strToU8("Dear diary"), "not a Voice Diary export"],
    [
      "some other zip",
      () => zipSync({ "manifest.json": strToU8("{}") }),
      "not a Voice Diary export",
    ],
    [
      "newer",
      edited(
        "manifest.json",
        (manifest) => (manifest.version = FORMAT_VERSION + 1),
      ),
      "newer version",
    ],
    [
      "a path that leaves its folder",
      repacked((files) => (files["../outside.txt"] = strToU8("x"))),
      "leaves its folder",
    ],
    [
      "an id that leaves its folder",
      edited("manifest.json", ({ records }) => (records[0].id = "../models")),
      /manifest.*altered/,
    ],
  ])("%s", async (_name, spoil, cause) => {
    const diary = await open();
    await storeRecord(diary, ["Mine"]);
    const before = await diaryContents(diary);
    await expect(restoreBytes(diary, spoil(zip))).rejects.toThrow(cause);
    expect(await diaryContents(diary)).toEqual(before);
    expect(await diary.files.list("scratch")).toEqual([]);
  });
});

describe("a bad file in an export is named, and keeps nothing else from being restored", () => {
  const BOTH = ["Second", "First"];
  const inRecord = (change) => edited("record.json", change);

  test.each([
    [
      "a flipped audio byte",
      repacked((files) => (files[nameOf(files, ".wav")][100] ^= 1)),
      ".wav",
      BOTH,
    ],
    [
      "a missing file",
      repacked((files) => delete files[nameOf(files, ".wav")]),
      ".wav",
      BOTH,
    ],
    [
      "no diary.json",
      repacked((files) => delete files["diary.json"]),
      "diary.json",
      BOTH,
    ],
    [
      "a Person with no name",
      edited("diary.json", ({ people }) => delete people[0].name),
      "diary.json",
      BOTH,
    ],
    [
      "audio outside the record",
      inRecord(({ record }) => (record.audioPath = "diary.sqlite")),
      "record.json",
      ["First"],
    ],
    [
      "a line by nobody",
      inRecord(({ segments }) => (segments[0].speakerId = "nobody")),
      "record.json",
      ["First"],
    ],
    [
      "an unknown zone",
      inRecord(({ record }) => (record.timeZone = "Mars/Olympus")),
      "record.json",
      ["First"],
    ],
    [
      "an unknown type",
      inRecord(({ record }) => (record.type = "voicd")),
      "record.json",
      ["First"],
    ],
  ])("%s", async (_name, spoil, ending, titles) => {
    const diary = await open();
    const { damaged } = await restoreBytes(diary, spoil(zip));
    expect(damaged).toEqual([expect.stringContaining(ending)]);
    expect((await diary.records.list()).map(({ title }) => title)).toEqual(
      titles,
    );
    expect(await diary.files.list("scratch")).toEqual([]);

    // A sound copy then gives the rest.
    await restoreBytes(diary, zip);
    for (const { id } of await diary.records.list())
      expect(await diary.audio.length(id)).toBe(400);
  });
});

test("a question that points nowhere is left out with its answer", async () => {
  const diary = await open();
  const spoil = edited(
    "diary.json",
    ({ chatTurns }) => (chatTurns[0].replyTo = "nothing"),
  );
  expect(await restoreBytes(diary, spoil(zip))).toMatchObject({
    records: 2,
    questions: 0,
  });
});

const placesIn = (value) =>
  Object.entries(value).flatMap(([key, inner]) => [
    [value, key],
    ...(inner && typeof inner === "object" ? placesIn(inner) : []),
  ]);

test("whatever is wrong with an export, it is refused with a cause or leaves a sound diary that exports", async () => {
  const oddValues = fc.constantFrom(
    ...[undefined, null, true, -1, 0.5, 1e300, [], {}, [null], [[]]],
    ...[
      "",
      "x",
      "..",
      "a/b",
      "a\\b",
      "\0",
      "__proto__",
      "constructor",
      "0000-00-00",
      "x".repeat(300),
    ],
  );
  const spoilers = fc.oneof(
    fc.record({ at: fc.nat(zip.length - 1), bit: fc.nat(7) }),
    {
      weight: 4,
      arbitrary: fc.record({
        file: fc.constantFrom(
          "record.json",
          "record.json",
          "diary.json",
          "manifest.json",
        ),
        place: fc.nat(9999),
        value: oddValues,
        doubles: fc.nat(9).map((draw) => !draw),
      }),
    },
  );
  function spoiled({ at, bit, file, place, value, doubles }) {
    if (!file) return zip.with(at, zip[at] ^ (1 << bit));
    return edited(file, (json) => {
      const places = placesIn(json).filter(
        ([parent]) => !doubles || Array.isArray(parent),
      );
      const [parent, key] = places[place % places.length];
      if (doubles) parent.push(parent[key]);
      else parent[key] = value;
    })(zip);
  }

  await fc.assert(
    fc.asyncProperty(fc.noBias(spoilers), async (spoiler) => {
      const diary = await open();
      const restored = await restoreBytes(diary, spoiled(spoiler)).catch(
        (error) => {
          if (!(error instanceof DiaryError)) throw error;
          return { records: 0 };
        },
      );
      expect(await diary.records.list()).toHaveLength(restored.records);
      expect(await foldersWithoutRow(diary)).toEqual([]);
      await exportedBytes(diary);
      expect(diary.rescue.hasRun()).toBe(false);
      await diary.close();
    }),
    { seed: 18, numRuns: 60, endOnFailure: true },
  );
});
