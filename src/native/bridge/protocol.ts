import type { Device } from "../device";
import type { System } from "../system/types";

export const BRIDGE_PATH = "/bridge";
export const FILES_PATH = "/files/";

/** The abilities that the page borrows from the loopback process. */
export const BRIDGED = [
  "audioCodec",
  "bundledAssets",
  "database",
  "diagnostics",
  "embedder",
  "files",
  "http",
  "languageModel",
  "photoEngine",
  "ranker",
  "secrets",
  "speechEngine",
  "voiceEngine",
] as const satisfies (keyof Device)[];

export type BridgedName = (typeof BRIDGED)[number];
export type BridgedDevice = Pick<Device, BridgedName>;
export type ComputerFacts = Pick<System, "memoryBytes" | "engineThreads">;

/** The close code for a second tab. Two pages would run two queues on one diary. */
export const OPEN_ELSEWHERE = 4009;

export interface Call {
  id: number;
  ability: BridgedName;
  method: string;
  args: unknown[];
  /** The positions in `args` at which the page passed a function. */
  callbacks: number[];
}

export type Reply =
  | {
      kind: "hello";
      methods: Record<BridgedName, string[]>;
      computer: ComputerFacts;
    }
  | { kind: "callback"; id: number; position: number; args: unknown[] }
  | { kind: "result"; id: number; value: unknown }
  | { kind: "error"; id: number; message: string; code?: unknown };
