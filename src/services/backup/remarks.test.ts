import { createNodeDevice } from "@/native/node-device";
import { migrate, MIGRATIONS } from "@/services/database/migrations/migrations";
import { openTestDiary, temporaryFolder } from "@/test-utils/test-diary";

import { parseDiaryFile } from "./restore-shared";

test("the remarks of a version 1 diary or export keep their words", async () => {
  const folders = { home: temporaryFolder(), models: temporaryFolder() };
  const { database } = createNodeDevice(folders);
  await migrate(database, MIGRATIONS.slice(0, 1));
  await database.script(
    `INSERT INTO chat_turns VALUES ('a', 'assistant', '', 0, 'none', '["Offline.", "Said \\"no\\""]', NULL, '2026-01-01')`,
  );
  await database.close();

  const diary = await openTestDiary(folders);
  expect((await diary.assistant.history(1))[0].remarks).toEqual([
    "Offline.",
    'Said "no"',
  ]);
  const [turn] = await diary.assistant.history(1);
  expect(
    parseDiaryFile({ chatTurns: [turn] }).rows.chatTurns[0].remarks,
  ).toEqual([{ text: "Offline." }, { text: 'Said "no"' }]);
});
