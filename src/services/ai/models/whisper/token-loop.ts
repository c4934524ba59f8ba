import { SPEECH_LANGUAGES } from "@/constants/speech-languages";

import { decoded } from "./decoder";
import { ELEMENT } from "./onnx-graph";
import type { Memory, WhisperLayers } from "./whisper-layers";

type Lookup = (tokens: string) => string;

/** The 8-bit logits only pick this many tokens, which are then scored in 16 bits. */
const CANDIDATES = 16;
const { bool, float, int64 } = ELEMENT;

/** The likeliest text token after `state`, and its cost: minus the logarithm of its chance. */
function bestToken(g: WhisperLayers, embeddingsOf: Lookup, state: string) {
  const logits = g.slice(
    g.reshape(g.linear(state, "decoder.embed_tokens"), -1),
    g.list(0),
    g.list(g.config.eos_token_id + 1),
  );
  const candidates = g.newName();
  g.node("TopK", [logits, g.list(CANDIDATES)], [g.newName(), candidates]);
  const scores = g.op("LogSoftmax", [
    g.op("MatMul", [embeddingsOf(candidates), g.reshape(state, -1)]),
  ]);
  const best = g.op("ArgMax", [scores]);
  return {
    token: g.op("Gather", [candidates, best]),
    cost: g.op("Neg", [g.op("Gather", [scores, best])]),
  };
}

/** Each language's chance, and the prompt for the one that is best once the caller's odds are counted. */
function bestLanguage(g: WhisperLayers, embeddingsOf: Lookup, state: string) {
  const { lang_to_id, task_to_id, no_timestamps_token_id } = g.config;
  const tokens = g.list(
    ...SPEECH_LANGUAGES.map((lang) => lang_to_id[`<|${lang}|>`]),
  );
  const logits = g.op("MatMul", [embeddingsOf(tokens), g.reshape(state, -1)]);
  const best = g.op("ArgMax", [g.add(logits, g.op("Log", ["languageOdds"]))]);
  const tasks = g.list(task_to_id.transcribe, task_to_id.translate);
  return {
    chances: g.op("Softmax", [logits]),
    prompt: g.concat([
      g.op("Gather", [tokens, best]),
      g.op("Gather", [tasks, g.asInteger("translates")]),
      g.list(no_timestamps_token_id),
    ]),
  };
}

/** Returns a function from the decoder's queries to the frame of sound that its alignment heads look at most. */
function frameFinder(g: WhisperLayers, sound: Memory[], biasRow: string) {
  const heads = g.config.alignment_heads;
  const ofHead = (all: string, head: number) =>
    g.op("Gather", [all, g.list(head)], { axis: 1 });
  const keys = g.concat(
    heads.map(([layer, head]) => ofHead(sound[layer].keys, head)),
  );
  const isSound = g.asFloat(g.op("Equal", [biasRow, g.number(0)]));
  return (queries: string[]) => {
    const query = g.concat(
      heads.map(([layer, head]) =>
        ofHead(g.reshape(g.lastOf(queries[layer]), 1, g.heads, -1, 1), head),
      ),
    );
    const scores = g.div(
      g.reshape(g.op("MatMul", [keys, query]), heads.length, -1),
      g.number(Math.sqrt(g.headWidth)),
    );
    const attention = g.op("Softmax", [g.add(scores, biasRow)]);
    const total = g.op("ReduceSum", [attention, g.list(0)]);
    return g.op("ArgMax", [g.mul(total, isSound)], { axis: 1, keepdims: 0 });
  };
}

const namesIn = (memories: Memory[]) =>
  memories.flatMap(({ keys, values }) => [keys, values]);
const asFloats = (names: string[]) =>
  Object.fromEntries(names.map((name) => [name, float]));

/**
 * Writes the text greedily. The first step chooses the language, and each later one a token, until the text ends or
 * the input "mostTokens" is reached. Returns what every step gave.
 */
export async function tokenLoop(
  g: WhisperLayers,
  sound: Memory[],
  biasRow: string,
) {
  const embeddingsOf = g.table("decoder.embed_tokens");
  const attendedFrame = frameFinder(g, sound, biasRow);
  const past = sound.map(() => ({ keys: g.newName(), values: g.newName() }));

  const body = await g.body(
    { given: int64, ...asFloats(namesIn(past)) },
    async () => {
      const { states, present, queries } = await decoded(g, {
        embeddings: embeddingsOf(g.reshape("given", 1, -1)),
        past,
        sound,
        biasRow,
      });
      const state = g.lastOf(states);
      const { token, cost } = bestToken(g, embeddingsOf, state);
      const { chances, prompt } = bestLanguage(g, embeddingsOf, state);
      const isFirst = g.op("Equal", ["step", g.scalar(0)]);
      const next = g.slice(
        g.where(isFirst, prompt, token),
        g.list(0),
        g.where(isFirst, g.list(3), g.list(1)),
      );
      const chosen = g.slice(next, g.list(0), g.list(1));
      const ends = g.op("Equal", [chosen, g.list(g.config.eos_token_id)]);
      return {
        [g.reshape(g.op("Not", [ends]))]: bool,
        [next]: int64,
        ...asFloats(namesIn(present)),
        [chosen]: int64,
        ...asFloats([g.asFloat(attendedFrame(queries)), cost, chances]),
      };
    },
  );

  const nothing = g.numbers([1, g.heads, 0, g.headWidth], []);
  const carried = [
    g.list(g.config.decoder_start_token_id),
    ...namesIn(past).map(() => nothing),
  ];
  const steps = {
    tokens: g.newName(),
    frames: g.newName(),
    costs: g.newName(),
    languageChances: g.newName(),
  };
  g.node(
    "Loop",
    [
      g.reshape(g.add(g.asInteger("mostTokens"), g.list(1))),
      g.op("Cast", [g.scalar(1)], { to: bool }),
      ...carried,
    ],
    [...carried.map(g.newName), ...Object.values(steps)],
    { body },
  );
  return steps;
}
