/** Hands one of the app's files to the user. */
export interface ShareSheet {
  /** Opens the system's share sheet. The file is renamed to `name` within its folder, since that is what receivers see. */
  shareFile(
    path: string,
    as: { name: string; mimeType: string },
  ): Promise<void>;
  /** Copies the file, under its own name, to a folder that the user picks. False when they cancel. */
  saveFile(path: string): Promise<boolean>;
}
