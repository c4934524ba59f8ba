import fc from "fast-check";

import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { dayKeyOf } from "@/utils";

import { daysIn } from "./line-days";

test("a time's day is that of the zone's calendar, also as the clocks change", () => {
  const zones = ["America/Santiago", "Asia/Kathmandu", "Pacific/Auckland"];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.constantFrom("2025-04-05", "2025-09-06", "2025-09-27"),
      fc.nat(3 * 24 * 60),
      (zone, day, minutes) => {
        const time = new Date(Date.parse(day) + minutes * 60_000);
        expect(daysIn(zone)(time.toISOString())).toBe(dayKeyOf(time, zone));
      },
    ),
    { seed: 18, numRuns: 500 },
  );
});

test("messages stored with no day get it when the diary opens, and other lines count on their record's day", async () => {
  const diary = await openTestDiary();
  await storeRecord(
    diary,
    ["Heading", { text: "Hi", sentAt: "2026-03-09T16:00:00Z", sentDay: null }],
    { type: "chat", createdAt: "2026-01-05T01:00Z", timeZone: "Asia/Tokyo" },
  );
  const { database } = await openTestDiary(diary.folders);
  expect(
    await database.query("SELECT dayKey FROM line_days ORDER BY seq"),
  ).toEqual([{ dayKey: "2026-01-05" }, { dayKey: "2026-03-10" }]);
});
