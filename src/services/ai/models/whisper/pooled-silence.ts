import { ELEMENT } from "./onnx-graph";
import type { WhisperLayers } from "./whisper-layers";

/** The encoder's frames in the 30 s on which Whisper was trained. */
const FULL_FRAMES = 1500;
const FRAMES_KEPT_AFTER_SOUND = 40;
const POOLED_FRAMES = 100;

/**
 * Adds positions to the encoder's frames. Zeros at the end of the input are replaced by a few frames spread over the
 * rest of the 30 s, and `bias` makes attention weigh each by the frames that it stands for. So a short window is heard
 * almost as with its full padding, at the cost of its speech alone. Input that ends in sound is left as it is.
 */
export function withPooledSilence(g: WhisperLayers, frames: string) {
  const asFloat = (x: string) => g.op("Cast", [x], { to: ELEMENT.float });
  const positions = g.floats("encoder.embed_positions.weight");
  const length = g.lengthOf(frames);

  // Zeros lie at the spectrogram's floor. The engine's own last frames do not, so they are left out.
  const spectrogram = g.op("Slice", ["mel", g.list(0), g.list(-4), g.list(2)]);
  const peaks = g.op("ReduceMax", [spectrogram], { axes: [1], keepdims: 0 });
  const sounding = g.op("Greater", [
    peaks,
    g.op("ReduceMin", ["mel"], { keepdims: 0 }),
  ]);
  const lastSound = g.op("ArgMax", [asFloat(sounding)], {
    axis: 1,
    keepdims: 0,
    select_last_index: 1,
  });
  const kept = g.op("Min", [
    length,
    g.add(g.op("Div", [lastSound, g.list(2)]), g.list(FRAMES_KEPT_AFTER_SOUND)),
  ]);
  const sound = g.add(
    g.op("Slice", [frames, g.list(0), kept, g.list(1)]),
    g.op("Slice", [positions, g.list(0), kept]),
  );

  const pooled = g.op("Min", [
    g.list(POOLED_FRAMES),
    g.op("Sub", [length, kept]),
  ]);
  const parts = g.op("Max", [pooled, g.list(1)]);
  const span = g.op("Sub", [g.list(FULL_FRAMES - 1), kept]);
  const counting = g.list(
    ...Array.from({ length: POOLED_FRAMES }, (_, index) => index + 1),
  );
  const steps = g.op("Slice", [counting, g.list(0), pooled]);
  const places = g.add(kept, g.op("Div", [g.op("Mul", [span, steps]), parts]));
  const silentFrame = g.op("Slice", [
    frames,
    g.op("Sub", [kept, g.list(1)]),
    kept,
    g.list(1),
  ]);
  const x = g.op(
    "Concat",
    [sound, g.add(silentFrame, g.op("Gather", [positions, places]))],
    { axis: 1 },
  );

  const weight = g.op("Log", [
    g.op("Div", [asFloat(g.op("Max", [span, g.list(1)])), asFloat(parts)]),
  ]);
  const row = g.op(
    "Concat",
    [
      g.op("Expand", [asFloat(g.list(0)), kept]),
      g.op("Expand", [weight, pooled]),
    ],
    { axis: 0 },
  );
  const square = g.op("Concat", [g.list(1, 1), g.lengthOf(x), g.lengthOf(x)], {
    axis: 0,
  });
  return { x, bias: g.op("Expand", [row, square]) };
}
