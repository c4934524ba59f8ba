/** Four bytes a pixel, row by row. */
export interface Picture {
  width: number;
  height: number;
  rgba: Uint8Array;
}

/** The `code` of an error that the picture's file caused. */
export const PICTURE_UNREADABLE = "PICTURE_UNREADABLE";

export const unreadablePicture = (cause: unknown) =>
  Object.assign(new Error("The picture cannot be decoded", { cause }), {
    code: PICTURE_UNREADABLE,
  });

/** A picture's size when it is shrunk to hold at most `mostPixels`. */
export function sizeWithin(
  { width, height }: Omit<Picture, "rgba">,
  mostPixels: number,
) {
  const scale = Math.min(1, Math.sqrt(mostPixels / (width * height)));
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

export const JPEG_QUALITY = 0.9;

/** Decodes pictures, and runs ONNX models whose one input is a picture. */
export interface PhotoEngine {
  /** Writes a picture of any format as an upright JPEG without metadata. */
  saveUpright(
    path: string,
    jpegPath: string,
    mostPixels: number,
  ): Promise<void>;
  /** The pixels of a file that `saveUpright` wrote. */
  pixels(jpegPath: string, mostPixels: number): Promise<Picture>;
  /** Replaces the loaded models. `paths` gives each a name. */
  load(paths: Record<string, string>, threads: number): Promise<void>;
  /** The bytes of each output, by its name. */
  run(model: string, picture: Picture): Promise<Record<string, Uint8Array>>;
  release(): Promise<void>;
}

/** The models' input: uint8, 1 × height × width × 4. */
export const PICTURE_INPUT = "picture";
