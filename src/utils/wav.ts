import { SAMPLE_RATE } from "@/constants";

export const WAV_HEADER_BYTES = 44;
const MOST_DATA_BYTES = 2 ** 32 - 2 - WAV_HEADER_BYTES;

/** The header of a 16 kHz mono int16 WAV file. */
export function wavHeader(sampleCount: number): Uint8Array {
  const dataBytes = Math.min(sampleCount * 2, MOST_DATA_BYTES);
  const header = new TextEncoder().encode(
    "RIFF____WAVEfmt ____________________data____",
  );
  const view = new DataView(header.buffer, header.byteOffset);
  view.setUint32(4, dataBytes + WAV_HEADER_BYTES - 8, true);
  view.setUint32(16, 16, true); // Size of the format part
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * 2, true);
  view.setUint16(32, 2, true); // Bytes a frame
  view.setUint16(34, 16, true); // Bits a sample
  view.setUint32(40, dataBytes, true);
  return header;
}
