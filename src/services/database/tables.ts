import type {
  DiaryRecord,
  Gap,
  Job,
  Marker,
  Person,
  Segment,
  Speaker,
  Voiceprint,
} from "@/models";

import { defineTable } from "./table";

export const recordsTable = defineTable<DiaryRecord>("records", {
  id: "plain",
  type: "plain",
  title: "plain",
  titleIsDefault: "flag",
  createdAt: "plain",
  dayKey: "plain",
  timeZone: "plain",
  durationMs: "plain",
  audioPath: "plain",
  sourcePath: "plain",
  sourceHash: "plain",
  sourceLang: "plain",
  forcedLang: "plain",
  status: "plain",
  errorText: "plain",
  placeLabel: "plain",
  lat: "plain",
  lon: "plain",
  deleted: "flag",
});

export const segmentsTable = defineTable<Segment>("segments", {
  id: "plain",
  recordId: "plain",
  startMs: "plain",
  endMs: "plain",
  speakerId: "plain",
  text: "plain",
  lang: "plain",
  translatedText: "plain",
  translatedLang: "plain",
  translationState: "plain",
  edited: "flag",
  sentAt: "plain",
  anchor: "json",
});

export const speakersTable = defineTable<Speaker>("speakers", {
  id: "plain",
  recordId: "plain",
  label: "plain",
  labelIsDefault: "flag",
  isMe: "flag",
  confirmed: "flag",
  personId: "plain",
  voiceEmbedding: "vector",
  voiceModel: "plain",
});

export const peopleTable = defineTable<Person>("people", {
  id: "plain",
  name: "plain",
});

export const voiceprintsTable = defineTable<Voiceprint>("voiceprints", {
  id: "plain",
  personId: "plain",
  speakerId: "plain",
  band: "plain",
  embedding: "vector",
  voiceModel: "plain",
});

export const markersTable = defineTable<Marker>("markers", {
  id: "plain",
  recordId: "plain",
  atMs: "plain",
  createdAt: "plain",
});

export const gapsTable = defineTable<Gap>("gaps", {
  id: "plain",
  recordId: "plain",
  atMs: "plain",
  lengthMs: "plain",
  reason: "plain",
});

export const jobsTable = defineTable<Job>("jobs", {
  id: "plain",
  recordId: "plain",
  kind: "plain",
  state: "plain",
  waitingFor: "plain",
  cursor: "json",
  progress: "plain",
  workedMs: "plain",
  unfinishedSteps: "plain",
  errorText: "plain",
});
