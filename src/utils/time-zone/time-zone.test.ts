import { openTestDiary } from "@/test-utils/test-diary";

import { knownTimeZone } from "./time-zone";

test.each([
  ["Europe/Berlin", "Europe/Berlin"],
  ["GMT+05:30", "Asia/Kolkata"],
  ["GMT-08:00", "Etc/GMT+8"],
  ["+03:00", "Etc/GMT-3"],
  ["GMT+00:00", "UTC"],
])("%s is stored as %s", (given, stored) => {
  expect(knownTimeZone(given)).toBe(stored);
});

test.each([undefined, "", "Etc/Unknown"])(
  "a system that calls its zone %j gets one with its clock's offset",
  (given) => {
    const offset = jest.spyOn(Date.prototype, "getTimezoneOffset");
    offset.mockReturnValue(-345);
    const zone = knownTimeZone(given);
    offset.mockRestore();
    expect(zone).toBe("Asia/Kathmandu");
  },
);

test("a record made at an offset is filed under its local day", async () => {
  const { records } = await openTestDiary();
  expect(
    records.draft({
      type: "voice",
      status: "ready",
      createdAt: "2026-03-01T18:40:00Z",
      timeZone: "GMT+05:30",
    }).dayKey,
  ).toBe("2026-03-02");
});
