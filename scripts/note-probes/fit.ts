// Learns the notes' probes from examples.txt: npx tsx scripts/note-probes/fit.ts
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { cleanUp, openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { dot } from "@/utils";

const ROUNDS = 3000;
const STEP = 8;
const DECAY = 3e-4;

function readExamples() {
  let labels: string[] = [];
  return readFileSync(path.join(__dirname, "examples.txt"), "utf8")
    .split("\n")
    .flatMap((text) => {
      if (text.startsWith("[")) labels = text.slice(1, -1).split(" ");
      return /^[^[#]/.test(text) ? { text, labels } : [];
    });
}

/** Logistic regression in which both sides weigh the same. The last weight is the bias. */
function fit(vectors: Float32Array[], truths: boolean[]): number[] {
  const size = vectors[0].length;
  const weights = new Float32Array(size + 1);
  const positives = truths.filter(Boolean).length;
  for (let round = 0; round < ROUNDS; round++) {
    const next = weights.map((weight) => weight * (1 - STEP * DECAY));
    vectors.forEach((vector, at) => {
      const chance = 1 / (1 + Math.exp(-dot(vector, weights) - weights[size]));
      const share = 2 * (truths[at] ? positives : truths.length - positives);
      const push = (STEP * (Number(truths[at]) - chance)) / share;
      vector.forEach((value, index) => (next[index] += push * value));
      next[size] += push / STEP;
    });
    weights.set(next);
  }
  return [...weights].map((weight) => Number(weight.toFixed(2)));
}

async function main() {
  const examples = readExamples();
  const { ai } = await openTestDiary(await testModels("minilm"));
  const vectors = (await ai.embeddings.embed(
    examples.map(({ text }) => text),
  ))!;
  const probes = ["todo", "decision", "chatter", "work"].map((label) => {
    const takesPart = (_: unknown, at: number) =>
      label !== "work" || examples[at].labels.length > 1;
    const truths = examples
      .filter(takesPart)
      .map(({ labels }) => labels.includes(label));
    return [label, fit(vectors.filter(takesPart), truths)];
  });
  writeFileSync(
    "src/services/summaries/notes/probes/weights.json",
    JSON.stringify(Object.fromEntries(probes)),
  );
  await cleanUp();
}

void main();
