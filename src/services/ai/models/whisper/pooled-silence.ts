import type { WhisperLayers } from "./whisper-layers";

/** The encoder's frames in the 30 s on which Whisper was trained. */
const FULL_FRAMES = 1500;
/** Places past the longest window, none of which is a sink. */
const ORDINARY_PLACES = [1045, 1110, 1175, 1200, 1265, 1310, 1350, 1420];
/** The share of silent frames that are sinks. */
const SINK_SHARE = 0.04;

/**
 * Adds positions to frames that end in silence, and a dozen frames that stand for the rest of the 30 s. `biasRow`
 * makes attention count each of those as the frames that it stands for. So a short window is heard almost as with
 * its full padding, at the cost of its speech alone.
 *
 * Each Whisper turns silence at some fixed places into sinks, on which its attention rests, and it loops without
 * them. `sinks` are a few of those places: with full padding, their vectors grow to many times the usual length.
 */
export function withPooledSilence(
  g: WhisperLayers,
  frames: string,
  sinks: number[],
) {
  const positions = g.floats("encoder.embed_positions.weight");
  // The last two frames show the convolutions' edge.
  const kept = g.sub(g.lengthOf(frames), g.list(2));
  const sound = g.add(
    g.slice(frames, g.list(0), kept, 1),
    g.slice(positions, g.list(0), kept),
  );
  const silence = g.add(
    g.lastOf(g.slice(frames, g.list(0), kept, 1)),
    g.op("Gather", [positions, g.list(...ORDINARY_PLACES, ...sinks)]),
  );
  const shares = [
    ...ORDINARY_PLACES.map(() => (1 - SINK_SHARE) / ORDINARY_PLACES.length),
    ...sinks.map(() => SINK_SHARE / sinks.length),
  ];
  const standsFor = g.mul(
    g.asFloat(g.sub(g.list(FULL_FRAMES), kept)),
    g.numbers([shares.length], shares),
  );
  return {
    frames: g.concat([sound, silence], 1),
    biasRow: g.concat([
      g.op("Expand", [g.number(0), kept]),
      g.op("Log", [standsFor]),
    ]),
  };
}
