import fs from "node:fs";
import path from "node:path";

import { unzipSync } from "fflate";

import { diaryContents, restoreBytes } from "@/test-utils/diary-contents";
import { openTestDiary, temporaryFolder } from "@/test-utils/test-diary";
import { msToSamples } from "@/utils";

const RELEASES = fs.readdirSync(__dirname).filter((name) => /^\d/.test(name));

describe.each(RELEASES)("what release %s stored", (release) => {
  const kept = (name) => fs.readFileSync(path.join(__dirname, release, name));
  const contents = JSON.parse(kept("contents.json").toString());

  function openStored() {
    const home = temporaryFolder();
    for (const [name, bytes] of Object.entries(unzipSync(kept("diary.zip")))) {
      fs.mkdirSync(path.join(home, path.dirname(name)), { recursive: true });
      fs.writeFileSync(path.join(home, name), bytes);
    }
    return openTestDiary({ home });
  }

  async function openRestored() {
    const diary = await openTestDiary();
    await restoreBytes(diary, kept("export.zip"));
    return diary;
  }

  test.each([
    ["diary", openStored],
    ["export", openRestored],
  ])("its %s opens whole, plays and is searched", async (_, open) => {
    const diary = await open();
    const found = await diaryContents(diary);
    const records = found.records.filter(
      ({ record }) => record.status !== "recording",
    );
    expect({ ...found, records }).toMatchObject(contents);

    const audible = contents.records
      .map(({ record }) => record)
      .filter(({ audioPath }) => audioPath);
    expect(
      audible.map(({ audioPath }) => path.extname(audioPath)).sort(),
    ).toEqual([".m4a", ".wav"]);
    for (const { id, durationMs } of audible) {
      const samples = await diary.audio.read(
        id,
        0,
        msToSamples(durationMs - 1),
      );
      expect(samples).toHaveLength(msToSamples(durationMs - 1));
      expect(samples.some((sample) => sample > 1000)).toBe(true);
    }
    expect((await diary.search.find({ words: "東京" })).hits).toContainEqual(
      expect.objectContaining({ text: "東京の会議は来週です。" }),
    );
  });

  test("the recording that was under way in its diary comes back", async () => {
    const diary = await openStored();
    const { id } = (await diary.records.list()).find(
      ({ status }) => status === "recording",
    );
    const captured = await diary.audio.read(id, 0, 1e6);
    expect(await diary.lifecycle.start()).toEqual([]);
    expect(await diary.records.get(id)).toMatchObject({
      status: "queued",
      audioPath: `records/${id}/audio.wav`,
    });
    expect(captured.length).toBeGreaterThan(msToSamples(500));
    expect(await diary.audio.read(id, 0, 1e6)).toEqual(captured);
  });

  test("its diary, once migrated, has the schema of a new one", async () => {
    const schemaOf = ({ database }) =>
      database.query("SELECT name, sql FROM sqlite_schema ORDER BY name");
    expect(await schemaOf(await openStored())).toEqual(
      await schemaOf(await openTestDiary()),
    );
  });
});
