import type { Files } from "@/native";

import { readJson, ready, type Preparation } from "../preparation/preparation";
import { openTensors } from "../preparation/safetensors";

import type { WhisperConfig } from "./config";
import { convolved, encoded } from "./encoder";
import { ELEMENT } from "./onnx-graph";
import { withPooledSilence } from "./pooled-silence";
import { spectrogram } from "./spectrogram";
import { spellings } from "./spellings";
import { tokenLoop } from "./token-loop";
import { WhisperLayers } from "./whisper-layers";

/** A quarter of a second, after which Whisper knows that the speech is over. */
const CLOSING_ZEROS = 4000;
const { float, uint8 } = ELEMENT;

/** OpenAI's files in `folder`: the tokens' spellings, and a function that begins a graph on the weights. */
export async function openWhisper(files: Files, folder: string) {
  const read = <Content>(name: string) =>
    readJson<Content>(files, `${folder}/${name}.json`);
  const config = {
    ...(await read<object>("config")),
    ...(await read<object>("generation_config")),
  } as WhisperConfig;
  const tensors = await openTensors(files, `${folder}/model.safetensors`);
  return {
    ...(await spellings(await read("vocab"), config)),
    newGraph: () => new WhisperLayers(tensors, config),
  };
}

/**
 * Makes one graph from samples to text, which native/speech-engine/whisper-graph.ts runs. pooled-silence.ts says
 * what `sinks` are.
 */
export const whisperPreparation =
  (sinks: number[]): Preparation =>
  async (files, folder) => {
    const { rows, width, newGraph } = await openWhisper(files, folder);
    const g = newGraph();
    const { frames, biasRow } = withPooledSilence(
      g,
      convolved(g, spectrogram(g, "samples", CLOSING_ZEROS)),
      sinks,
    );
    const steps = await tokenLoop(
      g,
      await encoded(g, frames, biasRow),
      biasRow,
    );
    const table = g.constant(uint8, [rows.length / width, width], ready(rows));
    g.op("Gather", [table, steps.tokens], {}, "spellings");
    g.op("Identity", [steps.frames], {}, "frames");
    g.op("Identity", [steps.costs], {}, "costs");
    g.op("Gather", [steps.languageChances, g.scalar(0)], {}, "languageChances");
    return {
      "whisper.onnx": g.pieces(
        {
          samples: float,
          languageOdds: float,
          translates: float,
          mostTokens: float,
        },
        {
          spellings: uint8,
          frames: float,
          costs: float,
          languageChances: float,
        },
      ),
    };
  };
