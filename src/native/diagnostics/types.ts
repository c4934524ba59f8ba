/** What a report about this device needs, and that tells nothing about its owner. */
export interface Diagnostics {
  /** The model and the system's version. */
  describe(): Promise<string>;
  /** Of the process in which the engines run. */
  usedMemoryBytes(): Promise<number>;
}
