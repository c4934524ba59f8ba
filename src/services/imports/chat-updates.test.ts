import { segmentWrites } from "@/services/database";
import { importFile, zipOf } from "@/test-utils/import-samples/import-samples";
import { openTestDiary } from "@/test-utils/test-diary";

const MESSAGES = [
  "14/05/2025, 18:00 - Ana: The code is 4711",
  "14/05/2025, 18:01 - Ben: ok",
  "14/05/2025, 18:01 - Ben: ok",
  "14/05/2025, 18:01 - Ben: ok",
  "20/06/2025, 09:00 - Cas: I moved in",
  "21/06/2025, 09:00 - Ana: Welcome",
];
const exported = (from, to) => MESSAGES.slice(from, to).join("\n");

test("newer exports add only their new messages, and a removed line stays away", async () => {
  const diary = await openTestDiary();
  const first = await importFile(diary, "Flat.txt", exported(0, 3));
  await diary.commit([segmentWrites.remove(first.lines[0].id)]);

  const second = await importFile(
    diary,
    "Flat (2).zip",
    zipOf({ "_chat.txt": exported(0, 5) }),
  );
  expect(second).toMatchObject({
    id: first.id,
    status: "ready",
    title: "Flat",
    dayKey: "2025-05-14",
    texts: ["ok", "ok", "ok", "I moved in"],
  });
  // WhatsApp leaves the oldest messages out of a long chat's export.
  const third = await importFile(
    diary,
    "Flat (3).txt",
    exported(1, 6).replaceAll("Ben", "Ben Ode"),
  );
  expect(third.texts).toEqual([...second.texts, "Welcome"]);
  expect(await importFile(diary, "Old.txt", exported(0, 4))).toMatchObject({
    isRepeat: true,
    texts: third.texts,
  });
  expect(await diary.records.list()).toHaveLength(1);
});

test("another chat that shares a message stays apart", async () => {
  const diary = await openTestDiary();
  const greeting = "31/12/2025, 23:59 - Me: Happy new year!";
  await importFile(diary, "Ana.txt", greeting);
  const other = await importFile(
    diary,
    "Ben.txt",
    `${greeting}\n31/12/2025, 23:59 - Ben: Same to you`,
  );
  expect(other.texts).toHaveLength(2);
  expect(await diary.records.list()).toHaveLength(2);
});

test("a file that a kill left in the chat's folder hides no message", async () => {
  const diary = await openTestDiary();
  const { id } = await importFile(diary, "Flat.txt", exported(0, 2));
  await diary.files.write(
    `records/${id}/source-2.bin`,
    Buffer.from(exported(0, 6)),
  );
  await importFile(diary, "Flat.txt", exported(0, 5));
  expect(
    (await importFile(diary, "Flat.txt", exported(0, 6))).texts,
  ).toHaveLength(6);
});
