import { poolVectors } from "@/utils";

import type { Meaning } from "../../meaning";

/** The meaning model places a sentence near its translations, so English examples serve every language. */
const EXAMPLES = {
  todo: [
    "I'll send you the report by Friday.",
    "I need to call the dentist tomorrow.",
    "You will work on the plan before the next meeting.",
    "Don't forget to buy milk.",
    "Can you check that and email everyone?",
  ],
  decision: [
    "We decided to go with the cheaper option.",
    "So we will use the new one and drop the other.",
    "It's settled: we meet on Saturday at seven.",
    "We're not going to include that.",
    "The price will be forty.",
  ],
  chatter: [
    "Yeah, I don't know, I guess that's how it is.",
    "Okay, let's move on to the next thing.",
    "Hi, how are you, nice to see you.",
    "Can everyone hear me and see my screen?",
    "That's funny, I really like it.",
  ],
  work: [
    "The client meeting about the project budget and deadline.",
    "Our team will design, test and launch the product.",
    "My manager wants the sales report and the contract.",
    "The server bug, the data and the research results.",
  ],
  life: [
    "Dinner with my family and friends at home.",
    "I went for a walk, slept badly and saw the doctor.",
    "Mum's birthday, the kids' school and our weekend trip.",
    "Buy groceries, pay the rent and clean the flat.",
  ],
};

export type Prototypes = Record<keyof typeof EXAMPLES, Float32Array>;

const known = new WeakMap<Meaning, Prototypes>();

/** Where each kind of sentence lies in the meaning model's space, or null without the model. */
export async function prototypesOf(
  meaning: Meaning,
): Promise<Prototypes | null> {
  if (!known.has(meaning)) {
    const vectors = await meaning.embed(Object.values(EXAMPLES).flat());
    if (!vectors) return null;
    const pooled = Object.entries(EXAMPLES).map(([name, { length }]) => [
      name,
      poolVectors(vectors.splice(0, length)),
    ]);
    known.set(meaning, Object.fromEntries(pooled) as Prototypes);
  }
  return known.get(meaning)!;
}
