import { SAMPLE_RATE } from "@/constants";
import { msToSamples } from "@/utils";
import { joinVoices, voiceFrom, type Voice } from "@/utils/voice";

import { VOICE_SAMPLES } from "../embedder";
import { lengthOf, totalLength, type Span } from "../signal";

type Embed = (span: Span) => Promise<Float32Array>;

/** A piece of speech, with the voice of the 2 s around it that were `embedded`. */
export interface VoiceClip extends Span {
  embedded: Span;
  voice: Voice;
}

const HOP = msToSamples(1000);
/** This much of a neighbour does not colour a voice. */
const SLACK = msToSamples(200);
const ENOUGH_SHARE = 0.5;

/** Parts unbroken speech into clips. */
export async function clipsOf(flow: Span, embed: Embed): Promise<VoiceClip[]> {
  const spare = Math.max(0, lengthOf(flow) - VOICE_SAMPLES);
  const count = 1 + Math.round(spare / HOP);
  const step = count > 1 ? spare / (count - 1) : 0;
  const border = (index: number) =>
    Math.round(flow.start + VOICE_SAMPLES / 2 + (index - 0.5) * step);
  const clips: VoiceClip[] = [];
  for (let index = 0; index < count; index++) {
    const from = Math.round(flow.start + index * step);
    const embedded = {
      start: from,
      end: Math.min(flow.end, from + VOICE_SAMPLES),
    };
    const start = index ? border(index) : flow.start;
    const end = index < count - 1 ? border(index + 1) : flow.end;
    const voice = voiceFrom(
      await embed(embedded),
      lengthOf(embedded) / SAMPLE_RATE,
      (end - start) / SAMPLE_RATE,
    );
    clips.push({ start, end, embedded, voice });
  }
  return clips;
}

/** The voice in a span alone: from the clips that lie inside it, or else embedded anew. */
export async function voiceIn(span: Span, clips: VoiceClip[], embed: Embed) {
  const inside = clips.filter(
    ({ embedded }) =>
      embedded.start >= span.start - SLACK && embedded.end <= span.end + SLACK,
  );
  const own =
    totalLength(inside) >= ENOUGH_SHARE * lengthOf(span)
      ? inside
      : await clipsOf(span, embed);
  return own.map(({ voice }) => voice).reduce(joinVoices);
}
