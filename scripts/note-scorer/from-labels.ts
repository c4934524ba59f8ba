import { readFileSync } from "node:fs";
import path from "node:path";

import { NOTE_KINDS, type NoteKind } from "@/models";
import type { Diary } from "@/services";
import { describeSentences } from "@/services/summaries/notes/choosing/in-meeting";
import { oddsInMeeting } from "@/services/summaries/notes/choosing/meeting-odds";
import {
  weigh,
  type Weights,
} from "@/services/summaries/notes/choosing/scorer";
import { salienceOfAll } from "@/services/summaries/notes/outline/salience";

import { learnFromMeetings, type Prepared } from "./from-meetings";
import { fitRegression, type Example } from "./regression";

const LETTERS: Record<NoteKind, string> = {
  decision: "D",
  todo: "T",
  key_point: "KD",
};
const FOLDS = 3;
const SETTINGS = {
  rounds: 300,
  decay: (feature: string) =>
    feature === "bias" ? 0 : feature[0] === '"' ? 14 : 8,
  vectorDecay: 5,
};

/** For each meeting, its sentences' letters by their places. */
const readLabels = () =>
  new Map(
    readFileSync(path.join(__dirname, "meeting-labels.txt"), "utf8")
      .split("\n")
      .map((row) => {
        const [id, ...labels] = row.split(" ");
        return [
          id,
          new Map(labels.map((label) => [parseFloat(label), label.at(-1)!])),
        ];
      }),
  );

/** Each meeting's odds come from weights that were learned without its team, as a user's meeting's do. */
export async function describeLabelled(
  { ai }: Diary,
  prepared: Prepared[],
  withWording: boolean,
) {
  const labels = readLabels();
  const teamOf = ({ meeting }: Prepared) => meeting.id.slice(0, 6);
  const teams = [...new Set(prepared.map(teamOf))];
  const rows = [];
  for (let fold = 0; fold < FOLDS; fold++) {
    const isOwn = (one: Prepared) =>
      teams.indexOf(teamOf(one)) % FOLDS === fold;
    const others = prepared.filter((one) => !isOwn(one));
    const todo = learnFromMeetings(others, "todo", withWording);
    const decision = learnFromMeetings(others, "decision", withWording);
    for (const { meeting, all, isCommon } of prepared.filter(isOwn)) {
      const letterAt = (index: number) =>
        labels.get(meeting.id)?.get(Math.round(all[index].at * 100) / 100);
      const indices = [...all.keys()].filter(letterAt);
      const described = describeSentences(
        all,
        salienceOfAll(all),
        indices,
        await ai.embeddings.embed(indices.map((index) => all[index].text)),
        await oddsInMeeting(all, meeting.turns.length, (name, features) =>
          weigh(name.endsWith("todo") ? todo : decision, features),
        ),
        {
          lines: meeting.turns.length,
          labels: Object.fromEntries(
            meeting.turns.map(({ speaker }) => [speaker, speaker]),
          ),
        },
      );
      rows.push(
        ...described.map(({ features, wording, measures }, at) => ({
          features: withWording
            ? [...features, ...wording.filter(isCommon)]
            : features,
          vector: measures,
          letter: letterAt(indices[at])!,
        })),
      );
    }
  }
  return rows;
}

export const learnFromLabels = (
  rows: Awaited<ReturnType<typeof describeLabelled>>,
) =>
  NOTE_KINDS.map((kind): [NoteKind, Weights] => [
    kind,
    fitRegression(
      rows.map((row): Example => ({
        ...row,
        isPositive: LETTERS[kind].includes(row.letter),
      })),
      SETTINGS,
    ),
  ]);
