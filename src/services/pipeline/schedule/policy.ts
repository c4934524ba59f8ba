import type { Platform, Power } from "@/native";
import type { AllowedModels } from "@/services/ai/memory/model-memory";

/** What a feature is doing outside the queue. */
export type Need =
  | "download"
  /** A download that waits for Wi-Fi. */
  | "wifi"
  /** Joining a recording's audio after Stop. */
  | "save"
  /** A live conversation on the screen, which nobody touches. */
  | "screen"
  | "watchQuestion"
  | "watchTranslation";

export interface Situation {
  platform: Platform;
  inFront: boolean;
  /** Of this device's microphone. A call pauses it too. */
  recording: "none" | "live" | "paused";
  hasJobs: boolean;
  needs: ReadonlySet<Need>;
  /** iOS has started the processing task, or Android the foreground service. */
  hasTime: boolean;
  power: Power;
  /** The system warned a moment ago. */
  memoryIsShort: boolean;
}

/** What the work waits for. */
export type Wait = "recording" | "open" | "openOrCharge" | "memory";

export interface Plan {
  /** Null while jobs may run. */
  wait: Wait | null;
  runsDownloads: boolean;
  allowsModels: AllowedModels;
  /** Whether large models stay loaded between uses. */
  keepsModels: boolean;
  /** Whether long work that cannot be put off, such as an export, must leave the processor mostly idle. */
  throttles: boolean;
  keepsScreenOn: boolean;
  /** What the app stays alive for: with a service on Android, and for half a minute on iOS. */
  activity: "recording" | "paused" | "working" | "waiting" | null;
  /** Whether to ask iOS for time while the phone charges. */
  wantsTimeLater: boolean;
}

function waitOf(now: Situation): Wait | null {
  if (now.inFront || now.platform === "computer") return null;
  // Both systems kill the busiest and largest of the apps that are out of sight.
  if (now.recording !== "none") return "recording";
  // Outside its processing task, iOS allows 48 s of CPU time in a minute, which two threads use up in 24.
  if (!now.hasTime) return now.platform === "ios" ? "openOrCharge" : "open";
  if (now.platform === "android" && now.power === "low") return "openOrCharge";
  return now.memoryIsShort ? "memory" : null;
}

function modelsOf(now: Situation, wait: Wait | null): AllowedModels {
  if (!wait) return "all";
  if (wait === "recording" || wait === "memory") return "none";
  // An answer that is being written may end, since Android sets no limit on the CPU.
  if (now.platform === "android" || now.needs.has("watchTranslation"))
    return "all";
  // There is time to hear a question, and not to write the answer. It is given as quotes.
  return now.needs.has("watchQuestion") ? "speech" : "none";
}

/** The one place that says when work may run, what stays loaded, and what keeps the app alive. */
export function planFor(now: Situation): Plan {
  const { platform, inFront, recording, needs, power } = now;
  const wait = waitOf(now);
  const isPhone = platform !== "computer";
  const hasWork = now.hasJobs || needs.has("download");
  const hasWorkLater = hasWork || needs.has("wifi");
  const servesWatch =
    needs.has("watchQuestion") || needs.has("watchTranslation");
  const hasService = platform === "android" && now.hasTime;

  function activity(): Plan["activity"] {
    if (recording !== "none")
      return recording === "live" ? "recording" : "paused";
    if (platform === "ios")
      // Time for the running step to reach its end, and to ask for more.
      return needs.has("save") || servesWatch || (hasWorkLater && !inFront)
        ? "working"
        : null;
    // Android starts no service from the background, so one is started as soon as there is work.
    if (!isPhone || !(inFront || hasService)) return null;
    if (needs.has("save") || (hasWork && wait !== "openOrCharge"))
      return "working";
    return hasWorkLater ? "waiting" : null;
  }

  return {
    wait,
    // A download takes little memory, so on Android it goes on beside a recording.
    runsDownloads:
      !wait || (wait === "recording" && hasService && power !== "low"),
    allowsModels: modelsOf(now, wait),
    keepsModels: inFront || !isPhone || servesWatch || (!wait && now.hasJobs),
    throttles: platform === "ios" && !inFront && !now.hasTime,
    keepsScreenOn:
      inFront &&
      (needs.has("screen") ||
        (isPhone &&
          power !== "low" &&
          // A recording's live text is no reason: most are made to be pocketed.
          (needs.has("download") || (now.hasJobs && recording === "none")))),
    activity: activity(),
    wantsTimeLater:
      platform === "ios" && !inFront && (hasWorkLater || recording !== "none"),
  };
}
