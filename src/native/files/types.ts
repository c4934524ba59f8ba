/**
 * The app's files, by relative path. Paths under `models/` are in the models' folder, and all others in
 * the diary's. Writes create missing folders.
 */
export interface Files {
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** When the file was last written, in ms. Null when there is no such file. */
  modifiedAt(path: string): Promise<number | null>;
  /** The entries of a folder, or none when it is missing. */
  list(folder: string): Promise<FileEntry[]>;
  /** Up to `length` bytes from `offset`; the whole file by default. */
  read(path: string, offset?: number, length?: number): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves when the file is on the disk itself, where a power cut cannot take it. */
  flush(path: string): Promise<void>;
  /** Flushes the file first, and replaces one that is already at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Lower-case hex, read in parts. */
  sha256(path: string): Promise<string>;
  /** The same for bytes in memory. */
  sha256Of(bytes: Uint8Array): Promise<string>;
  /** On a computer, the models may be on another disk than the diary. */
  freeBytes(folder?: "models"): Promise<number>;
}

export interface FileEntry {
  name: string;
  isFolder: boolean;
  bytes: number;
}
