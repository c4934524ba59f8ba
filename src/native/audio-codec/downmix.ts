const BLOCK_FRAMES = 2048;
/** The channels are opposed when their difference has this many times the power of their sum. */
const OPPOSED = 4;

/**
 * Mixes a stream of interleaved stereo to mono. A miswired microphone gives two channels in opposite phase, whose
 * average is silence, so one is turned over for as long as that lasts.
 */
export function createDownmix() {
  let sign = 1;
  return (stereo: Int16Array): Int16Array => {
    const mono = new Int16Array(stereo.length >> 1);
    for (let start = 0; start < mono.length; start += BLOCK_FRAMES) {
      const end = Math.min(start + BLOCK_FRAMES, mono.length);
      let sumPower = 0;
      let differencePower = 0;
      for (let at = start; at < end; at++) {
        const left = stereo[2 * at];
        const right = stereo[2 * at + 1];
        sumPower += (left + right) * (left + right);
        differencePower += (left - right) * (left - right);
      }
      if (differencePower > OPPOSED * sumPower) sign = -1;
      else if (sumPower > differencePower) sign = 1;
      for (let at = start; at < end; at++)
        mono[at] = (stereo[2 * at] + sign * stereo[2 * at + 1]) >> 1;
    }
    return mono;
  };
}
