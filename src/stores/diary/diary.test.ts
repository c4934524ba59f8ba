import { QueryObserver } from "@tanstack/react-query";

import { createNodeDevice } from "@/native/node-device";
import { openDevice } from "@/native/open-device";
import { temporaryFolder } from "@/test-utils/test-diary";
import { until } from "@/test-utils/until";

import { diaryQueries, launchDiary } from "./diary";

jest.mock("@/native/open-device", () => ({ openDevice: jest.fn() }));

let diary;
beforeAll(async () => {
  openDevice.mockResolvedValue(
    createNodeDevice({ home: temporaryFolder(), models: temporaryFolder() }),
  );
  diary = await launchDiary();
});
afterEach(() => diaryQueries.clear());
afterAll(() => diary.close());

/** A screen whose name changes after its next load has read it. */
function overtakenScreen(initialData) {
  let name = "Before";
  let loads = 0;
  const screen = new QueryObserver(diaryQueries, {
    queryKey: ["name"],
    meta: { follows: ["people"] },
    initialData,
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
  return { screen, leave: screen.subscribe(() => {}) };
}

test("a screen shows a change that came while it was first loading", async () => {
  const { screen, leave } = overtakenScreen();
  await until(() => screen.getCurrentResult().isSuccess);
  const { data } = screen.getCurrentResult();
  leave();
  expect(data).toBe("After");
});

test("a screen that waits for a reload gets a change that came during it", async () => {
  const { screen, leave } = overtakenScreen("Before");
  const { data } = await screen.refetch();
  leave();
  expect(data).toBe("After");
});
