import { QueryObserver } from "@tanstack/react-query";

import { createNodeDevice } from "@/native/node-device";
import { openDevice } from "@/native/open-device";
import { temporaryFolder } from "@/test-utils/test-diary/test-diary";
import { until } from "@/test-utils/until/until";

import { diaryQueries, launchDiary } from "./diary";

jest.mock("@/native/open-device", () => ({ openDevice: jest.fn() }));

test("a screen shows a change that came while it was first loading", async () => {
  openDevice.mockResolvedValue(
    createNodeDevice({ home: temporaryFolder(), models: temporaryFolder() }),
  );
  const diary = await launchDiary();
  let name = "Before";
  let loads = 0;
  const screen = new QueryObserver(diaryQueries, {
    queryKey: ["name"],
    meta: { follows: ["people"] },
    async queryFn() {
      const read = name;
      if (!loads++) {
        await new Promise(setImmediate);
        name = "After";
        diary.changes.emit("people");
        await until(
          () => loads > 1 || screen.getCurrentQuery().state.isInvalidated,
        );
      }
      return read;
    },
  });
  const leave = screen.subscribe(() => {});
  await until(() => screen.getCurrentResult().isSuccess);
  const { data } = screen.getCurrentResult();
  leave();
  diaryQueries.clear();
  await diary.close();
  expect(data).toBe("After");
});
