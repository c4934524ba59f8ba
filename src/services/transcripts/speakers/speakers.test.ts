import { exportedBytes, restoreBytes } from "@/test-utils/diary-contents";
import { openTestDiary } from "@/test-utils/test-diary";
import { toUnitLength } from "@/utils";
import {
  draftSpeaker,
  recordsTable,
  segmentsTable,
  speakersTable,
  voiceprintsTable,
} from "@/services/database";

import { throughTelephone } from "./telephone-band";

const [ANNA, BEN, CARA] = [0, 1, 2].map((axis) =>
  Float32Array.from({ length: 4 }, (_, i) => +(i === axis)),
);
const like = (voice, cosine) =>
  toUnitLength(
    voice.map((value, i) =>
      i === 3 ? Math.sqrt(1 - cosine ** 2) : value * cosine,
    ),
  );

const open = () =>
  openTestDiary({ options: { ai: { embed: async () => null } } });

/** A record in which each voice speaks one line, in the order given. */
async function heard(
  diary,
  voices,
  { type = "voice", voiceModel = "test" } = {},
) {
  const record = diary.records.draft({ type, status: "ready" });
  const speakers = voices.map((voiceEmbedding) =>
    draftSpeaker(diary.system, {
      recordId: record.id,
      voiceEmbedding,
      voiceModel,
    }),
  );
  const lines = speakers.map(({ id }, index) =>
    diary.segments.draft({
      recordId: record.id,
      speakerId: id,
      text: "Hello",
      startMs: index * 1000,
      endMs: index * 1000 + 900,
    }),
  );
  await diary.commit([
    recordsTable.insert(record),
    // Backwards, so that the order of rows cannot pass for the order of speaking.
    ...speakers.toReversed().map((speaker) => speakersTable.insert(speaker)),
    ...lines.map((line) => segmentsTable.insert(line)),
  ]);
  await diary.speakers.identify(record.id);
  const labels = async () =>
    Promise.all(
      (await diary.segments.of(record.id)).map(
        async ({ speakerId }) => (await diary.speakers.get(speakerId)).label,
      ),
    );
  return { id: record.id, ids: speakers.map(({ id }) => id), lines, labels };
}

const labelsOf = async (...args) => (await heard(...args)).labels();

test("until the owner's voice is known, the first to speak is Me, but not a lone voice in an import", async () => {
  const diary = await open();
  expect(await labelsOf(diary, [ANNA, BEN, CARA])).toEqual([
    "Me",
    "Other person",
    "Other person 2",
  ]);
  expect(await labelsOf(diary, [ANNA])).toEqual(["Me"]);
  expect(await labelsOf(diary, [ANNA], { type: "import_audio" })).toEqual([
    "Other person",
  ]);
});

test("This is me corrects the record and teaches the owner's voice", async () => {
  const diary = await open();
  const first = await heard(diary, [ANNA, BEN]);
  await diary.speakers.thisIsMe(first.ids[1]);
  expect(await first.labels()).toEqual(["Other person", "Me"]);
  expect(await labelsOf(diary, [CARA, like(BEN, 0.8)])).toEqual([
    "Other person",
    "Me",
  ]);
  expect(await labelsOf(diary, [CARA, ANNA])).toEqual([
    "Other person",
    "Other person 2",
  ]);
  expect(await labelsOf(diary, [like(BEN, 0.55)])).toEqual(["Me"]);
  expect(await labelsOf(diary, [CARA])).toEqual(["Other person"]);

  await diary.speakers.thisIsMe(first.ids[0]);
  expect(await first.labels()).toEqual(["Me", "Other person"]);
  expect(await labelsOf(diary, [BEN])).toEqual(["Other person"]);
});

test("a named voice matches at 0.75 and not below, once in a record, and only within one model", async () => {
  const diary = await open();
  const first = await heard(diary, [ANNA, BEN]);
  await diary.speakers.name(first.ids[1], "  Ben ");
  expect(await first.labels()).toEqual(["Me", "Ben"]);
  expect(await labelsOf(diary, [like(BEN, 0.751)])).toEqual(["Ben"]);
  expect(await labelsOf(diary, [like(BEN, 0.749)])).toEqual(["Me"]);
  expect(await labelsOf(diary, [ANNA, like(BEN, 0.8), like(BEN, 0.9)])).toEqual(
    ["Me", "Other person", "Ben"],
  );
  expect(await labelsOf(diary, [BEN], { voiceModel: "another" })).toEqual([
    "Me",
  ]);
  expect(await voiceprintsTable.select(diary.database)).toHaveLength(1);
});

test("a conversation asks which one is you, and the answer corrects the earlier ones too", async () => {
  const diary = await open();
  const asked = async ({ id }) =>
    (await diary.speakers.ownerChoices(id)).map(({ speaker }) => speaker.id);
  const alone = await heard(diary, [BEN]);
  const radio = await heard(diary, [ANNA, CARA]);
  const doctor = await heard(diary, [CARA, BEN]);
  const shop = await heard(diary, [ANNA, BEN]);
  expect(await asked(alone)).toEqual([]);
  expect(await asked(doctor)).toEqual(doctor.ids);

  await diary.speakers.noneIsMe(radio.id);
  expect(await asked(radio)).toEqual([]);
  expect(await radio.labels()).toEqual(["Other person", "Other person 2"]);

  await diary.speakers.thisIsMe(shop.ids[1]);
  expect(await asked(doctor)).toEqual([]);
  expect(await doctor.labels()).toEqual(["Other person", "Me"]);

  await diary.people.forgetOwner();
  expect(await asked(await heard(diary, [ANNA, BEN]))).toHaveLength(2);
});

test("a named voice and the owner's outlive a merge, their record, and a move to another phone", async () => {
  const diary = await open();
  const { id, ids } = await heard(diary, [ANNA, BEN, CARA]);
  await diary.speakers.thisIsMe(ids[2]);
  await diary.speakers.name(ids[1], "Ben");
  const before = await exportedBytes(diary);
  await diary.speakers.merge(ids[1], ids[0]);
  await diary.deletion.deleteRecord(id);

  const next = await open();
  await next.speakers.name((await heard(next, [ANNA])).ids[0], "BEN");
  await restoreBytes(next, await exportedBytes(diary));
  expect(await labelsOf(diary, [BEN, CARA])).toEqual(["Ben", "Me"]);
  expect(await labelsOf(next, [BEN, CARA])).toEqual(["BEN", "Me"]);

  expect(await restoreBytes(diary, before)).toMatchObject({ records: 1 });
  expect(await voiceprintsTable.select(diary.database)).toMatchObject([
    { speakerId: ids[2] },
    { speakerId: ids[1] },
  ]);
});

test("a voice between two namings matches, and one beyond them does not", async () => {
  const diary = await open();
  for (const voice of [ANNA, BEN])
    await diary.speakers.name((await heard(diary, [voice])).ids[0], "Ben");
  const mixed = (...shares) => [toUnitLength(Float32Array.of(...shares))];
  expect(await labelsOf(diary, mixed(0.72, 0.25, 0.65, 0))).toEqual(["Ben"]);
  expect(await labelsOf(diary, mixed(0.72, -0.25, 0.65, 0))).toEqual(["Me"]);
});

test("naming again replaces what was learned, and a name is one Person whatever its case", async () => {
  const diary = await open();
  const { ids } = await heard(diary, [ANNA, BEN]);
  await diary.speakers.name(ids[1], "Wrong");
  const [ben, again] = await Promise.all([
    diary.speakers.name(ids[1], "Ben"),
    diary.speakers.name(ids[1], "BEN"),
  ]);
  expect(again).toEqual(ben);
  expect(await labelsOf(diary, [BEN])).toEqual(["Ben"]);
  await expect(diary.speakers.name(ids[1], " ")).rejects.toThrow("Type a name");
  await expect(diary.speakers.name("nobody", "Ben")).rejects.toThrow(
    "no such speaker",
  );
});

test("a line moves to another speaker or a new one, and two speakers merge", async () => {
  const diary = await open();
  const record = await heard(diary, [ANNA, BEN, CARA]);
  await diary.speakers.moveLine(record.lines[1].id, record.ids[0]);
  expect(await record.labels()).toEqual(["Me", "Me", "Other person"]);
  expect(await diary.speakers.of(record.id)).toHaveLength(2);
  await diary.speakers.moveLine(record.lines[1].id, null);
  expect(await record.labels()).toEqual([
    "Me",
    "Other person",
    "Other person 2",
  ]);
  await diary.speakers.merge(record.ids[2], record.ids[0]);
  expect(await record.labels()).toEqual(["Me", "Other person", "Me"]);
});

test("People merge and rename everywhere, and deleting one forgets the voice", async () => {
  const diary = await open();
  const record = await heard(diary, [ANNA, BEN, CARA]);
  const ben = await diary.speakers.name(record.ids[1], "Ben");
  const benny = await diary.speakers.name(record.ids[2], "Benny");
  await expect(diary.people.rename(benny.id, "ben")).rejects.toThrow(
    "already in People",
  );
  await diary.people.merge(benny.id, ben.id);
  await diary.people.rename(ben.id, "Benjamin");
  expect(await record.labels()).toEqual(["Me", "Benjamin", "Benjamin"]);
  expect(await labelsOf(diary, [CARA])).toEqual(["Benjamin"]);
  expect(await diary.people.list()).toMatchObject([
    { name: "Benjamin", recordCount: 2 },
  ]);

  await diary.people.remove(ben.id);
  expect(await record.labels()).toEqual([
    "Me",
    "Other person",
    "Other person 2",
  ]);
  expect(await voiceprintsTable.select(diary.database)).toEqual([]);
  expect((await diary.speakers.get(record.ids[1])).voiceEmbedding).toBeNull();
});

test("acceptance check 9: default titles and labels follow the interface language, and the user's own stay", async () => {
  const diary = await open();
  const plain = await heard(diary, [ANNA, BEN, CARA]);
  const custom = await heard(diary, [ANNA, BEN]);
  await diary.records.rename(custom.id, "Voice note");
  await diary.speakers.name(custom.ids[1], "Other person");
  await diary.settings.update({ uiLang: "ja" });
  expect([
    (await diary.records.get(plain.id)).title,
    ...(await plain.labels()),
  ]).toEqual(["音声メモ", "自分", "相手", "相手 2"]);
  expect([
    (await diary.records.get(custom.id)).title,
    ...(await custom.labels()),
  ]).toEqual(["Voice note", "自分", "Other person"]);
});

test("the telephone copy keeps 1 kHz and loses 6 kHz", async () => {
  const peakAfter = async (hertz) => {
    const tone = Int16Array.from(
      { length: 4000 },
      (_, i) => 10_000 * Math.sin((2 * Math.PI * hertz * i) / 16_000),
    );
    return Math.max(...(await throughTelephone(tone)).subarray(200, 3800));
  };
  expect(await peakAfter(1000)).toBeCloseTo(10_000, -2);
  expect(await peakAfter(6000)).toBeLessThan(5);
});
