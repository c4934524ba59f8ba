import type { OfferedFile } from "../inbox/types";

/** Each gives no files when the user cancels. */
export interface Pickers {
  files(): Promise<OfferedFile[]>;
  photosAndVideos(): Promise<OfferedFile[]>;
  /** Null when the user has refused the camera. */
  camera(): Promise<OfferedFile[] | null>;
}
