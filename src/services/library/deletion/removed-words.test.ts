import fs from "node:fs";

import fc from "fast-check";

import { createNodeDevice } from "@/native/node-device";
import { openDiary } from "@/services";
import { addMarker } from "@/services/database";
import { queueAfterText } from "@/services/pipeline";
import { createFaultyDisk } from "@/test-utils/faulty-disk";
import {
  openTestDiary,
  storeRecord,
  temporaryFolder,
} from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { wordsOnDisk } from "@/test-utils/words-on-disk";

import { labelMarker, removeLine, removeMarker } from "../edits/edits";
import { shareRecord } from "../sharing";

// A planted word is "q", its core and "x". The core is looked for, so that a capital or a cut ending hides nothing.
const CORE = /zv[a-y]{3}zk/g;
const coresIn = (text) => text?.match(CORE) ?? [];
const SENTENCES = [
  (word) => `I need to send the ${word} contract to the lawyer by Friday.`,
  (word) => `We decided to move the delivery to the ${word} warehouse.`,
  (word) =>
    `The survey shows that most customers leave because ${word} takes over five days.`,
  (word) => `I'll book the inspection of the ${word} loading dock tomorrow.`,
];

/** Where the user's own words are kept. All else is made from these. */
const OWN_WORDS = `
SELECT title AS text FROM live_records UNION ALL SELECT placeLabel FROM live_records UNION ALL SELECT name FROM people
UNION ALL SELECT text FROM segments UNION ALL SELECT translatedText FROM segments WHERE translationState = 'corrected'
UNION ALL SELECT text FROM notes WHERE typed UNION ALL SELECT label FROM markers UNION ALL SELECT label FROM speakers`;

const ownWords = async ({ database }) =>
  new Set(
    (await database.query(OWN_WORDS)).flatMap(({ text }) => coresIn(text)),
  );

/** Each gives the text that it takes away, and the call that does it, or nothing when it does not apply. */
const STEPS = {
  editLine: ({ diary, line, word }) =>
    line && [
      line.text,
      () => diary.transcripts.editLine(line.id, SENTENCES[1](word)),
    ],
  removeLine: ({ diary, line, speakers }) =>
    line && [
      `${line.text} ${line.translatedText} ${speakers.find(({ id }) => id === line.speakerId)?.label}`,
      () => removeLine(diary, line),
    ],
  correctTranslation: ({ diary, line, word }) =>
    line && [
      line.translatedText,
      () => diary.translation.correct(line.id, SENTENCES[0](word)),
    ],
  rename: ({ diary, record, word }) => [
    record.title,
    () => diary.records.rename(record.id, word),
  ],
  namePlace: ({ diary, record, word }) => [
    record.placeLabel,
    () => diary.places.rename(record.id, word),
  ],
  unnamePlace: ({ diary, record }) => [
    record.placeLabel,
    () => diary.places.unname(record.id),
  ],
  addNote: ({ diary, record, word }) => [
    "",
    () => diary.notes.add(record.id, "todo", `Call ${word}`),
  ],
  editNote: ({ diary, note, word }) =>
    note && [note.ownText, () => diary.notes.edit(note.id, `Call ${word}`)],
  removeNote: ({ diary, note }) =>
    note && [note.ownText, () => diary.notes.remove(note.id)],
  tick: ({ diary, note }) =>
    note && ["", () => diary.notes.setDone(note.id, true)],
  nameSpeaker: ({ diary, speaker, word }) =>
    speaker &&
    !speaker.personId && [
      speaker.label,
      () => diary.speakers.name(speaker.id, word),
    ],
  renamePerson: ({ diary, person, word }) =>
    person && [person.name, () => diary.people.rename(person.id, word)],
  mergePeople: ({ diary, people: [one, other] }) =>
    other && [one.name, () => diary.people.merge(one.id, other.id)],
  removePerson: ({ diary, person }) =>
    person && [person.name, () => diary.people.remove(person.id)],
  labelMarker: ({ diary, marker, word }) =>
    marker && [marker.label, () => labelMarker(diary, marker, word)],
  removeMarker: ({ diary, marker }) =>
    marker && [marker.label, () => removeMarker(diary, marker)],
  deleteRecord: ({ diary, record, all }) => [
    all,
    () => diary.deletion.deleteRecord(record.id),
  ],
};

async function sceneOf(diary, pick, word) {
  const one = (list) => list[pick % list.length];
  const record = one(await diary.records.list());
  if (!record) return null;
  const lines = await diary.segments.of(record.id);
  const markers = await diary.records.markers(record.id);
  const speakers = await diary.speakers.of(record.id);
  const people = await diary.people.list();
  const notes = await diary.database.query(
    "SELECT id, iif(typed, text, '') AS ownText FROM notes WHERE recordId = ? AND text != ''",
    [record.id],
  );
  const unnamed = speakers.filter(({ personId }) => !personId);
  return {
    ...{ diary, record, word, people, speakers: unnamed },
    ...{
      line: one(lines),
      note: one(notes),
      marker: one(markers),
      speaker: one(speakers),
      person: one(people),
    },
    all: JSON.stringify([record, lines, markers, unnamed, notes]),
  };
}

let lender;
beforeAll(
  async () => (lender = await openTestDiary(await testModels("minilm"))),
);

async function play(steps) {
  const planted = [];
  function plant() {
    const letters = (planted.length + 625)
      .toString(25)
      .replace(/./g, (digit) => String.fromCharCode(97 + parseInt(digit, 25)));
    planted.push(`zv${letters}zk`);
    return `q${planted.at(-1)}x`;
  }

  let diary, disk, database, home;
  async function restart() {
    await disk?.kill();
    // A copy, because closing the database would empty its log, which a kill does not.
    const [old, next] = [home, temporaryFolder()];
    if (old) fs.cpSync(old, next, { recursive: true });
    await database?.close();
    home = next;
    disk = createFaultyDisk();
    const real = createNodeDevice({ home, models: temporaryFolder() });
    database = real.database;
    diary = await openDiary({
      ...real,
      ...disk.wrap(real),
      shareSheet: { shareFile: async () => {} },
    });
    diary.ai.embeddings.embed = (texts) => lender.ai.embeddings.embed(texts);
    expect(await diary.lifecycle.start()).toEqual([]);
  }

  /** Makes all that the app makes from the user's words. */
  async function derive() {
    await diary.queue.run();
    await diary.queue.idle();
    await diary.queue.stop();
    await diary.search.find({ words: "contract" });
    await diary.assistant.ask("Where does the delivery move to?");
    for (const { id, dayKey } of await diary.records.list()) {
      await diary.recaps.generate(dayKey);
      await shareRecord(diary, id, "markdown");
    }
  }

  await restart();
  for (const title of [plant(), undefined, plant()]) {
    const names = [plant(), plant()];
    const lines = SENTENCES.map((sentence, at) => ({
      text: sentence(plant()),
      speaker: names[at % 2],
    }));
    const { record, speakers } = await storeRecord(diary, lines, {
      title,
      placeLabel: plant(),
    });
    await diary.speakers.name(speakers[0].id, speakers[0].label);
    await diary.commit([
      addMarker({
        id: `m${record.id}`,
        recordId: record.id,
        atMs: 0,
        createdAt: record.createdAt,
      }),
      ...queueAfterText(record.id),
    ]);
  }
  await derive();
  expect((await diary.notes.todos()).length).toBeGreaterThan(2);

  for (const { name, pick, diesAfter, then } of steps) {
    const scene = await sceneOf(diary, pick, plant());
    const step = scene && STEPS[name](scene);
    if (!step) continue;
    const [taken, perform] = step;
    const before = await ownWords(diary);
    disk.callsToLive = diesAfter ?? Infinity;
    const isDone = await Promise.race([
      perform().then(() => true),
      disk.death.promise,
    ]);
    disk.callsToLive = Infinity;
    if (!isDone || then === "restart") await restart();

    const after = await ownWords(diary);
    const gone = [...before].filter((core) => !after.has(core));
    expect([
      name,
      gone.filter((core) => !coresIn(taken).includes(core)),
    ]).toEqual([name, []]);
    if (isDone)
      expect([name, gone.length > 0]).toEqual([
        name,
        coresIn(taken).length > 0,
      ]);
    const removed = planted.filter((core) => !after.has(core));
    expect([name, wordsOnDisk(home, removed)]).toEqual([name, []]);
    if (then === "derive") await derive();
  }
  await diary.close();
}

test("after any edits, ticks, deletes, kills and restarts, a word that the user removed is in no file, and no other is gone", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.noBias(
          fc.record({
            name: fc.constantFrom(
              ...Object.keys(STEPS),
              "editLine",
              "tick",
              "addNote",
            ),
            pick: fc.nat(59),
            diesAfter: fc.option(fc.nat(16), { freq: 2 }),
            then: fc.constantFrom("derive", "restart", null, null),
          }),
        ),
        { minLength: 20, maxLength: 20 },
      ),
      play,
    ),
    { seed: 18, numRuns: 6, endOnFailure: true },
  ));
