import sharp from "sharp";

import { SAMPLE_RATE } from "@/constants";
import type { NoteKind } from "@/models";
import type { Diary } from "@/services";
import { queueJobs } from "@/services/pipeline";
import {
  gapsTable,
  markersTable,
  notesTable,
  recordFolder,
  speakersTable,
  wordsTable,
  type Segment,
} from "@/services/database";
import { storeRecord } from "@/test-utils/test-diary";

/** Gives a record a hum that swells like speech. Nothing is queued, so the file stays as it is. */
export async function giveAudio(
  diary: Diary,
  recordId: string,
  seconds: number,
) {
  const loudness = (at: number) =>
    Math.abs(Math.sin(at * 0.31) * Math.sin(at * 0.83)) ** 2;
  const samples = Int16Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, index) => Math.sin(index / 12) * 12_000 * loudness(index / SAMPLE_RATE),
  );
  await diary.audio.append(recordId, samples);
  await diary.audio.seal(recordId);
  await diary.commit([
    { sql: "DELETE FROM jobs WHERE recordId = ?", params: [recordId] },
  ]);
}

function at(daysAgo: number, hours: number, minutes: number) {
  const time = new Date();
  time.setDate(time.getDate() - daysAgo);
  time.setHours(hours, minutes);
  return time.toISOString();
}

const translated = (
  lang: string,
  translatedText: string,
): Partial<Segment> => ({
  lang,
  translatedText,
  translatedLang: "en",
  translationState: "checked",
});

const MEETING = [
  {
    speaker: "Me",
    text: "So, the spring menu. Are we still on for the first of March?",
  },
  {
    speaker: "Lucía",
    text: "Sí, pero el proveedor de espárragos ha subido los precios.",
    ...translated("es", "Yes, but the asparagus supplier has raised prices."),
  },
  {
    speaker: "Lucía",
    text: "Conozco una granja más cerca.",
    ...translated("es", "I know a farm that’s closer."),
  },
  {
    speaker: "Tom",
    text: "Then let’s switch to the local farm. It saves a delivery too.",
  },
  { speaker: "Me", text: "Agreed. We open the terrace on the same day." },
  { speaker: "Me", text: "I’ll send the new menu to the printer by Friday." },
  { speaker: "Tom", text: "And I’ll book the photographer for next week." },
];

const MEMO = [
  "The river was completely still this morning, and I finally know how the talk should end.",
  "It should come back to the story about the bakery.",
  "People remember that one, and it says the whole thing without a single slide.",
  "I only need to cut the middle part, which has always been too long anyway.",
  "Ten minutes would do.",
  "The other thing is the van.",
  "It needs new tyres before we drive north.",
];

const MEETING_NOTES: [NoteKind, string, number][] = [
  ["key_point", "The asparagus supplier has raised prices.", 1],
  ["decision", "Switch to the local farm.", 3],
  ["todo", "Send the new menu to the printer by Friday.", 5],
  ["todo", "Book the photographer for next week.", 6],
];

async function storeMeeting(diary: Diary) {
  const meeting = await storeRecord(diary, MEETING, {
    title: "Spring menu planning",
    createdAt: at(0, 9, 30),
    placeLabel: "Lisbon",
  });
  const { id: recordId, createdAt } = meeting.record;
  await giveAudio(diary, recordId, 42);
  await diary.commit([
    speakersTable.update(meeting.speakers[0].id, { labelIsDefault: true }),
    markersTable.insert({
      id: "marker",
      recordId,
      atMs: 20_000,
      createdAt,
      label: null,
    }),
    gapsTable.insert({
      id: "gap",
      recordId,
      atMs: 30_000,
      lengthMs: 120_000,
      reason: "call",
    }),
    ...MEETING_NOTES.map(([kind, text, line], rank) => {
      const { id: segmentId, startMs: atMs } = meeting.segments[line];
      return notesTable.insert({
        id: `note-${rank}`,
        recordId,
        kind,
        text,
        segmentId,
        done: false,
        origin: "written",
        touched: false,
        rank,
        atMs,
        sourceWords: "",
        sphere: "work",
        segmentIds: null,
        typed: false,
        owner: null,
        ownerSegmentId: kind === "todo" ? segmentId : null,
        dueDay: null,
        movedTo: null,
        answeredUpdate: null,
      });
    }),
  ]);
  for (const { id, label } of meeting.speakers)
    await (label === "Me"
      ? diary.speakers.thisIsMe(id)
      : diary.speakers.name(id, label));
  return meeting;
}

/** Two voices that nobody has named, so the record asks which one is the owner's. */
async function storeDentist(diary: Diary) {
  const visit = await storeRecord(
    diary,
    [
      {
        speaker: "Me",
        text: "Take it with food, and come back in three weeks.",
      },
      { speaker: "Other person", text: "Is a morning appointment possible?" },
    ],
    { title: "At the dentist", durationMs: 761_000, createdAt: at(1, 11, 15) },
  );
  await diary.commit(
    visit.speakers.map(({ id }, index) =>
      speakersTable.update(id, {
        labelIsDefault: true,
        isMe: index === 0,
        voiceEmbedding: Float32Array.of(index, 1 - index),
        voiceModel: "made-up",
      }),
    ),
  );
  return visit;
}

async function storePhoto(diary: Diary) {
  const id = diary.system.newId();
  const sourcePath = `${recordFolder(id)}/photo.jpg`;
  const sign = `<svg width="800" height="500"><rect width="800" height="500" fill="#1F4D3A"/><text x="400" y="275" font-size="72" text-anchor="middle" fill="#FFF">本日は休業します</text></svg>`;
  await diary.files.write(
    sourcePath,
    await sharp(Buffer.from(sign)).jpeg().toBuffer(),
  );
  const line = {
    ...UNTIMED,
    text: "本日は休業します",
    ...translated("ja", "We are closed today."),
  };
  return storeRecord(diary, [line], {
    id,
    type: "photo_text",
    sourcePath,
    durationMs: null,
    createdAt: at(3, 12, 5),
  });
}

const UNTIMED = { startMs: 0, endMs: 0 };

/** A few days of an invented diary, with a record of each kind and in each state that a screen shows. */
export async function storeSampleDiary(diary: Diary) {
  const meeting = await storeMeeting(diary);
  const memo = await storeRecord(
    diary,
    MEMO.map((text) => ({ text, speaker: "Me" })),
    { title: "Morning walk", type: "watch_voice", createdAt: at(0, 7, 42) },
  );
  await giveAudio(diary, memo.record.id, 40);
  const chat = await storeRecord(
    diary,
    [
      {
        ...UNTIMED,
        speaker: "Mina",
        text: "Dinner on Saturday? I found a place by the harbour.",
        sentAt: at(1, 19, 2),
      },
      {
        ...UNTIMED,
        speaker: "Alex",
        text: "Perfect. I’ll book a table for eight o’clock.",
        sentAt: at(1, 19, 10),
      },
    ],
    {
      title: "Chat with Mina",
      type: "chat",
      durationMs: null,
      createdAt: at(1, 19, 2),
    },
  );
  const dentist = await storeDentist(diary);
  const document = await storeRecord(
    diary,
    [
      {
        ...UNTIMED,
        text: "The lease runs for two years from the first of April.",
        anchor: { kind: "page", number: 1 },
      },
      {
        ...UNTIMED,
        text: "Die Kaution beträgt drei Monatsmieten.",
        lang: "de",
        translationState: "needs_model",
        anchor: { kind: "page", number: 2 },
      },
    ],
    {
      title:
        "Lease for the second-floor workshop on Rua das Flores, final version",
      type: "document",
      durationMs: null,
      createdAt: at(3, 16, 20),
    },
  );
  const photo = await storePhoto(diary);
  const waiting = await storeRecord(diary, [], {
    status: "queued",
    createdAt: at(4, 18, 0),
  });
  await giveAudio(diary, waiting.record.id, 8);
  await diary.commit(queueJobs(waiting.record.id, ["transcribe"]));
  const failed = await storeRecord(diary, [], {
    type: "import_video",
    status: "failed",
    problem: { text: "This video has no sound." },
    durationMs: null,
    createdAt: at(4, 10, 0),
  });
  const { id: sourceSegmentId, recordId } = meeting.segments[2];
  await diary.commit([
    wordsTable.insert({
      id: "word",
      term: "granja",
      sameness: "granja",
      lang: "es",
      meaning: "farm",
      meaningLang: "en",
      recordId,
      sourceSegmentId,
      scene: null,
      dueAt: at(1, 0, 0),
      ease: 2.5,
      reps: 0,
      intervalDays: 0,
      dismissed: false,
    }),
    ...queueJobs(recordId, ["index"]),
  ]);
  await diary.queue.run(["index"]);
  await diary.queue.idle();
  await diary.recaps.generate(meeting.record.dayKey);
  await diary.assistant.ask("Who sends the menu to the printer?");
  return { meeting, memo, dentist, chat, document, photo, waiting, failed };
}
