import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { logFailure } from "@/utils";

import { MOST_LOG_BYTES } from "./log-file";

test("failures are logged, and none of the diary's words with them", async () => {
  const diary = await openTestDiary();
  const { record } = await storeRecord(diary, ["Marzipanovich owes me"], {
    title: "Quillfeather",
  });
  diary.queue.handle("notes", async ({ record }) => {
    const [line] = await diary.segments.of(record.id);
    throw new RangeError(`${record.title}\n    at Quillfeather (x)`, {
      cause: await diary.files.read(line.text).catch((error) => error),
    });
  });
  await diary.queue.add(record.id, ["notes"]);
  await diary.files.write("scratch/x", Buffer.from("%PDF-1.7 Zebrawood"));
  await diary.imports.addFile({ path: "scratch/x", name: "Zebrawood.pdf" });
  await diary.queue.run(["read", "notes"]);
  await diary.queue.idle();

  const log = await diary.readLog();
  expect(log).toMatch(/job notes: RangeError .*from Error ENOENT/);
  expect(log).toMatch(/job read: Error imports\.error\./);
  expect(log).not.toMatch(/Marzipanovich|Quillfeather|Zebrawood/i);
});

test("the log keeps its latest lines, within its size", async () => {
  const diary = await openTestDiary();
  for (let count = 1; count <= 2000; count++)
    logFailure(`failure number ${count} ${"of many ".repeat(8)}`, null);
  const log = await diary.readLog();
  expect(log.length).toBeLessThanOrEqual(2 * MOST_LOG_BYTES);
  expect(log).toContain("failure number 2000 ");
  expect(log).not.toContain("failure number 1 ");
});
