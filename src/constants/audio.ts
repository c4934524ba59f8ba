/** All captured and decoded audio is 16 kHz mono int16. */
export const SAMPLE_RATE = 16_000;
export const CHUNK_SAMPLES = 10 * SAMPLE_RATE;

/** The text of a line whose speech could not be made out. */
export const UNCLEAR_TEXT = "[…]";
