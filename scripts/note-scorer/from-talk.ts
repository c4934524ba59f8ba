import { readFileSync } from "node:fs";
import path from "node:path";

import type { Diary } from "@/services";
import { talkFeatures } from "@/services/summaries/notes/choosing/features";
import {
  DOERS,
  OUTCOMES,
  type Weights,
} from "@/services/summaries/notes/choosing/scorer";
import { sentencesOf } from "@/services/summaries/notes/sentences";

import names from "./names.json";
import { fitRegression } from "./regression";

const ROUNDS = 600;
const VECTOR_DECAY = 0.15;
const isTerm = (feature: string) => feature[2] === ":";
const decay = (feature: string) =>
  feature === "bias" ? 0 : isTerm(feature) ? 1.5 : 0.25;

async function readExamples({ segments, ai }: Diary) {
  const examples = [];
  let labels: string[] = [];
  for (const row of readFileSync(
    path.join(__dirname, "examples.txt"),
    "utf8",
  ).split("\n")) {
    if (row.startsWith("[")) labels = row.slice(1, -1).split(" ");
    if (!/^[^[#]/.test(row)) continue;
    const [, lang = "en", talk] = /^(?:([a-z]{2}): )?(.+)/.exec(row)!;
    const lines = talk
      .split(" >> ")
      .map((text, at) =>
        segments.draft({ recordId: "", speakerId: `${at}`, text, lang }),
      );
    const sentences = await sentencesOf(lines, { dayKey: "", first: 0 });
    examples.push({
      labels,
      text: sentences[0].text,
      features: talkFeatures(sentences, 0),
    });
  }
  const vectors = (await ai.embeddings.embed(
    examples.map(({ text }) => text),
  ))!;
  const counts = new Map<string, number>();
  for (const feature of examples.flatMap(({ features }) => features))
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  return examples.map((example, at) => ({
    ...example,
    // A term of one example says more of its topic than of its kind.
    features: example.features.filter((one) => counts.get(one)! > 1),
    vector: vectors[at],
  }));
}

function fitMeaning(examples: { vector: Float32Array; isPositive: boolean }[]) {
  const positives = examples.filter(({ isPositive }) => isPositive).length;
  return fitRegression(
    examples.map(({ vector, isPositive }) => ({
      vector,
      isPositive,
      features: ["bias"],
      share:
        examples.length /
        2 /
        (isPositive ? positives : examples.length - positives),
    })),
    { rounds: ROUNDS, decay, vectorDecay: 0.1 },
  );
}

/** The scorers that are learned from examples.txt and names.json. */
export async function learnFromTalk(diary: Diary) {
  const examples = await readExamples(diary);
  const labelled = (label: string, among = examples) =>
    among.map((example) => ({
      ...example,
      isPositive: example.labels.includes(label),
    }));
  const people = names.people.split(",");
  const nameVectors = (await diary.ai.embeddings.embed([
    ...people,
    ...names.others.split(","),
  ]))!;
  const scorers: Record<string, Weights> = {
    chatter: fitMeaning(labelled("chatter")),
    work: fitMeaning(
      labelled(
        "work",
        examples.filter(({ labels }) => /work|life/.test(labels.join())),
      ),
    ),
    person: fitMeaning(
      nameVectors.map((vector, at) => ({
        vector,
        isPositive: at < people.length,
      })),
    ),
  };
  const settings = { rounds: ROUNDS, decay, vectorDecay: VECTOR_DECAY };
  const tasks = examples.filter(({ labels }) => labels.includes("todo"));
  scorers.objection = fitRegression(labelled("objection"), settings);
  for (const doer of DOERS)
    scorers[`task ${doer}`] = fitRegression(labelled(doer, tasks), settings);
  for (const kind of OUTCOMES) {
    scorers[`talk ${kind}`] = fitRegression(labelled(kind), settings);
    scorers[`talkByPhrasing ${kind}`] = fitRegression(
      labelled(kind).map(({ features, isPositive }) => ({
        features,
        isPositive,
      })),
      settings,
    );
  }
  return scorers;
}
