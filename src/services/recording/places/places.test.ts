import { openTestDiary, storeRecord } from "@/test-utils/test-diary";

import { nearestTown } from "./towns/nearest-town";

test.each([
  [48.8584, 2.2945, "Paris"],
  [35.0116, 135.7681, "Kyoto"],
  [-34.6037, -58.3816, "Buenos Aires"],
  [0, -30, null],
])("%s, %s is named %s", (lat, lon, name) =>
  expect(nearestTown({ lat, lon })).toBe(name),
);

test("a recording gets its place only with the toggle on, and the user's label holds for later ones", async () => {
  const location = {
    requestPermission: jest.fn(async () => false),
    current: jest.fn(async () => ({ lat: 35.0116, lon: 135.7681 })),
  };
  const diary = await openTestDiary({ device: () => ({ location }) });
  const { record: first } = await storeRecord(diary, []);
  const { record: second } = await storeRecord(diary, []);
  function placeOnStart({ id }) {
    const changed = new Promise((resolve) =>
      diary.changes.on("record", resolve),
    );
    diary.recorder.events.emit("started", id);
    return changed.then(async () => (await diary.records.get(id)).placeLabel);
  }

  await expect(diary.places.setEnabled(true)).rejects.toThrow(
    "needs your location",
  );
  diary.recorder.events.emit("started", first.id);
  expect(location.current).not.toHaveBeenCalled();

  location.requestPermission.mockResolvedValue(true);
  await diary.places.setEnabled(true);
  expect(await placeOnStart(first)).toBe("Kyoto");
  await diary.places.rename(first.id, " Home ");
  expect(await placeOnStart(second)).toBe("Home");
});
