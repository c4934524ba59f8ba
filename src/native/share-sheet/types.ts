export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Passes files between the app and the user's own storage. */
export interface ShareSheet {
  /** Opens the system's share sheet. The file is renamed to `name` within its folder, since that is what receivers see. */
  shareFile(
    path: string,
    as: { name: string; mimeType: string },
  ): Promise<void>;
  /** Copies the file, under its own name, to a folder that the user picks. False when they cancel. */
  saveFile(path: string): Promise<boolean>;
  /** Reads a zip that the user picks. Null when they cancel. */
  readPickedZip<Result>(
    read: (file: ByteSource) => Promise<Result>,
  ): Promise<Result | null>;
}
