import fc from "fast-check";

import { createScriptedWatch } from "@/test-utils/scripted-watch";
import { openTestDiary, temporaryFolder } from "@/test-utils/test-diary";

const sound = (seed, length = 8000) =>
  Int16Array.from({ length }, (_, at) => ((at * (seed + 3)) % 2000) - 1000);

async function pair() {
  const watch = createScriptedWatch();
  const diary = await openTestDiary({ device: watch.device });
  await diary.start();
  const sync = async (files) => {
    files.forEach(watch.deliver);
    await diary.watch.catchUp();
    await diary.queue.idle();
  };
  return { watch, diary, sync };
}

test("a watch recording is filed under the time and place it was made, with its markers and its sound", async () => {
  const { watch, diary, sync } = await pair();
  const { recordId, files } = watch.record(sound(1, 48_000), {
    markersMs: [-1, 1500, 3001],
  });
  await sync(files);
  expect(await diary.records.list()).toMatchObject([
    {
      id: recordId,
      type: "watch_voice",
      status: "queued",
      titleIsDefault: true,
      createdAt: "2026-03-13T15:30:00.000Z",
      dayKey: "2026-03-14",
      durationMs: 3000,
    },
  ]);
  expect(await diary.records.markers(recordId)).toMatchObject([{ atMs: 1500 }]);
  expect(await diary.audio.length(recordId)).toBe(48_000);
  expect(await diary.queue.jobsOf(recordId)).toContainEqual(
    expect.objectContaining({ kind: "transcribe" }),
  );
  expect(await diary.files.list("watch/inbox")).toEqual([]);
});

test("a repeat that comes after Delete brings nothing back, and still frees the watch", async () => {
  const { watch, diary, sync } = await pair();
  const { recordId, files } = watch.record(sound(1));
  await sync(files);
  watch.receipts.length = 0;
  await diary.deletion.deleteRecord(recordId);
  await sync(files);
  watch.readReceipts();
  expect([await diary.records.list(), watch.takes.size]).toEqual([[], 0]);
  expect(await diary.files.list("watch/inbox")).toEqual([]);
});

test.each([
  { version: 2 },
  { recordId: "../../diary" },
  { recordId: "7b0e6d0a-52c1-4f0b-9a53-0c1f6f1d2e3a" },
  { startedAt: "yesterday" },
  { format: "../diary.sqlite" },
  { sha256: "0".repeat(64) },
])(
  "a manifest with %j gets no record and no receipt, and holds up no other",
  async (fault) => {
    const { watch, diary, sync } = await pair();
    const good = watch.record(sound(2));
    await sync([...watch.record(sound(1), fault).files, ...good.files]);
    expect(await diary.records.list()).toMatchObject([{ id: good.recordId }]);
    expect(new Set(watch.receipts)).toEqual(new Set([good.recordId]));
  },
);

test("transfers dropped, cut, repeated or reordered, and the app killed at any step, give one record each", async () => {
  const event = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.record({
        file: fc.nat(3),
        isCut: fc.nat(4).map((n) => n === 0),
      }),
    },
    { weight: 2, arbitrary: fc.record({ killAfter: fc.nat(5) }) },
    fc.record({ receiptsLost: fc.boolean() }),
  );
  const property = fc.asyncProperty(
    fc.array(event, { minLength: 4, maxLength: 16 }),
    async (events) => {
      const watch = createScriptedWatch();
      const home = temporaryFolder();
      const takes = [watch.record(sound(1)), watch.record(sound(2))];
      const files = takes.flatMap((take) => take.files);

      /** After `writesLeft` writes of any kind, none happens any more, as in a process that has died. */
      async function launch(writesLeft = Infinity) {
        let isArmed = false;
        const mortal = (ability, ...names) => ({
          ...ability,
          ...Object.fromEntries(
            names.map((name) => [
              name,
              async (...args) => {
                if (isArmed && writesLeft-- <= 0) throw new Error("killed");
                return ability[name](...args);
              },
            ]),
          ),
        });
        const diary = await openTestDiary({
          home,
          device: (real) => ({
            files: mortal(real.files, "write", "move", "remove"),
            database: mortal(real.database, "write"),
            watchLink: mortal(watch.device(real).watchLink, "post"),
          }),
        });
        isArmed = true;
        await diary.watch
          .catchUp()
          .catch((error) => expect(error.message).toBe("killed"));
        for (const { recordId, files } of takes) {
          if (watch.takes.has(recordId) && !watch.receipts.includes(recordId))
            continue;
          const { sourcePath } = await diary.records.require(recordId);
          expect(
            Buffer.from(await diary.files.read(sourcePath)).equals(
              files[1].bytes,
            ),
          ).toBe(true);
        }
        const ids = (await diary.records.list()).map(({ id }) => id);
        await diary.close();
        return ids;
      }

      for (const { file, isCut, killAfter, receiptsLost } of events) {
        if (file !== undefined) {
          const { name, bytes } = files[file];
          watch.deliver({
            name,
            bytes: isCut ? bytes.subarray(0, bytes.length >> 1) : bytes,
          });
        } else if (killAfter !== undefined) await launch(killAfter);
        else {
          await launch();
          if (receiptsLost) watch.receipts.length = 0;
          watch.readReceipts();
        }
      }
      [...watch.takes.values()].flat().forEach(watch.deliver);
      expect((await launch()).sort()).toEqual(
        takes.map(({ recordId }) => recordId).sort(),
      );
      watch.readReceipts();
      expect(watch.takes.size).toBe(0);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 60 });
});
