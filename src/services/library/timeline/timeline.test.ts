import fc from "fast-check";

import { formatsFor } from "@/localization/formats/formats";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";

import { lineAt, textStateOf, timeLeftMs, transcriptRows } from ".";

const noon = (day) => ({
  createdAt: `${day}T12:00:00Z`,
  timeZone: "UTC",
  title: day,
});
const titlesOf = ({ entries }) => entries.map(({ title }) => title);

test("pages run newest first, start at any day, and leave out deleted records", async () => {
  const diary = await openTestDiary();
  for (const day of ["2026-03-02", "2026-02-27", "2026-03-31", "2025-12-31"])
    await storeRecord(diary, ["One.", "Two."], noon(day));
  await storeRecord(diary, ["Gone."], { ...noon("2026-03-15"), deleted: true });

  const first = await diary.timeline.entries(2);
  expect([titlesOf(first), first.hasMore]).toEqual([
    ["2026-03-31", "2026-03-02"],
    true,
  ]);
  expect(first.entries[0].firstWords).toBe("One. Two.");
  const older = await diary.timeline.entries(2, "2026-03-01");
  expect([titlesOf(older), older.hasMore]).toEqual([
    ["2026-02-27", "2025-12-31"],
    false,
  ]);
  expect(await diary.timeline.daysOf("2026-03")).toEqual([
    "2026-03-02",
    "2026-03-31",
  ]);
});

test("a chat stands under each day of its messages, in its own zone", async () => {
  const diary = await openTestDiary();
  const { segments } = await storeRecord(
    diary,
    [
      { text: "Hello.", sentAt: "2026-01-05T01:00:00.000Z" },
      { text: "Spring!", sentAt: "2026-03-31T15:30:00.000Z" },
      { text: "At last.", sentAt: "2026-04-01T02:00:00.000Z" },
    ],
    { type: "chat", createdAt: "2026-01-05T01:00Z", timeZone: "Asia/Tokyo" },
  );
  await storeRecord(diary, ["Between."], noon("2026-02-01"));

  expect((await diary.timeline.entries(9)).entries).toMatchObject([
    { dayKey: "2026-04-01", firstWords: "Spring!", segmentId: segments[1].id },
    { dayKey: "2026-02-01", segmentId: null },
    { dayKey: "2026-01-05", firstWords: "Hello.", segmentId: null },
  ]);
  expect(await diary.timeline.daysOf("2026-03")).toEqual([]);
  expect(await diary.timeline.daysOf("2026-04")).toEqual(["2026-04-01"]);
});

test("a page is read in index order, with no sort of the whole diary", async () => {
  const diary = await openTestDiary();
  const query = diary.database.query;
  const plan = [];
  diary.database.query = async (sql, params) => {
    plan.push(...(await query(`EXPLAIN QUERY PLAN ${sql}`, params)));
    return [];
  };
  await diary.timeline.entries(40);
  const outer = plan
    .filter(({ parent }) => parent === 0)
    .map(({ detail }) => detail)
    .join("\n");
  expect(outer).toContain("records_by_day");
  expect(outer).toContain("segments_by_day");
  expect(outer).not.toContain("TEMP B-TREE");
});

test("a record made at 00:30 in Tokyo keeps its day and time in Los Angeles", async () => {
  let timeZone = "Asia/Tokyo";
  const diary = await openTestDiary({
    device: ({ system }) => ({
      system: { ...system, timeZone: () => timeZone },
    }),
  });
  await storeRecord(diary, ["Late."], { createdAt: "2026-03-01T15:30:00Z" });
  timeZone = "America/Los_Angeles";
  const [entry] = (await diary.timeline.entries(1)).entries;
  expect(entry.dayKey).toBe("2026-03-02");
  expect(formatsFor("de").time(entry.createdAt, entry.timeZone)).toBe("0:30");
});

test("the first lines of a record tell of foreign lines further on", async () => {
  const diary = await openTestDiary();
  const { record } = await storeRecord(diary, [
    "One.",
    "Two.",
    { text: "42", lang: "und" },
    { text: "Tres.", lang: "es", translationState: "needs_model" },
  ]);
  expect(await diary.timeline.view(record.id, 2)).toMatchObject({
    segments: [{ text: "One." }, { text: "Two." }],
    isWhole: false,
    translationStates: ["needs_model"],
  });
  expect((await diary.timeline.view(record.id, 4)).isWhole).toBe(true);
  expect(await diary.timeline.view("nothing")).toBeNull();
});

test("rows keep every line, marker and gap in order, and a card holds one speaker", () => {
  const times = fc
    .array(fc.nat(200_000), { maxLength: 12 })
    .map((list) => list.sort((a, b) => a - b));
  fc.assert(
    fc.property(
      times,
      times,
      times,
      fc.nat(),
      (starts, marks, breaks, position) => {
        const segments = starts.map((startMs, index) => ({
          id: `s${index}`,
          startMs,
          speakerId: String(startMs % 2),
          sentAt: null,
          anchor: null,
        }));
        const rows = transcriptRows({
          segments,
          markers: marks.map((atMs) => ({ atMs })),
          gaps: breaks.map((atMs) => ({ atMs })),
        });
        expect(rows.map((row) => row.atMs ?? row.segment.startMs)).toEqual(
          [...starts, ...marks, ...breaks].sort((a, b) => a - b),
        );
        rows.forEach((row, index) => {
          if (row.kind !== "line") return;
          expect(row.closesCard).toBe(rows[index + 1]?.opensCard ?? true);
          if (!row.opensCard)
            expect(rows[index - 1].segment.speakerId).toBe(
              row.segment.speakerId,
            );
        });
        const ms = position % 200_000;
        expect(lineAt(segments, ms)).toBe(
          segments.findLast(({ startMs }) => startMs <= ms),
        );
      },
    ),
    { seed: 8 },
  );
});

test.each([
  ["queued", { kind: "transcribe", waitingFor: "model" }, "needsSpeechModel"],
  ["queued", { kind: "read", waitingFor: "model" }, "needsPhotoModel"],
  ["queued", { kind: "transcribe", waitingFor: null }, "queued"],
  ["transcribing", { kind: "read", waitingFor: null }, "reading"],
  ["ready", null, "noSpeech"],
])("a %s record with no lines and the job %j is %s", (status, job, state) => {
  expect(textStateOf({ status }, job, false)).toBe(state);
});

test("time left follows the pace so far, once there is one", () => {
  expect(timeLeftMs({ progress: 0.25, workedMs: 10_000 })).toBe(30_000);
  expect(timeLeftMs({ progress: 0.25, workedMs: 200 })).toBeNull();
  expect(timeLeftMs({ progress: 0, workedMs: 10_000 })).toBeNull();
});
