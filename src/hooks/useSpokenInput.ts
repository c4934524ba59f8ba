import { useEffect, useRef, useState } from "react";

import { DiaryError } from "@/localization";
import type { Utterance } from "@/services/ai/speech";
import { msToSamples } from "@/utils";

import { useDiary } from "./useDiary";
import { showMicrophoneFailure } from "./useRecordAction";

const LONGEST_MS = 30_000;

/** Listens for one utterance, until a pause or `finish`, and hands it to `onHeard`. Leaving the screen drops it. */
export function useSpokenInput(
  onHeard: (samples: Int16Array) => Promise<void>,
  pauseMs = 1200,
) {
  const diary = useDiary();
  const [phase, setPhase] = useState<"idle" | "listening" | "working">("idle");
  const end = useRef<(how: "finished" | "dropped") => void>(null);
  useEffect(() => () => end.current?.("dropped"), []);

  async function listen() {
    const cutter = diary.ai.cutUtterances({
      pauseMs,
      longestMs: LONGEST_MS,
    });
    const ended = new Promise<"finished" | "dropped">(
      (resolve) => (end.current = resolve),
    );
    const heard: Utterance[] = [];
    let count = 0;
    const stop = await diary.recorder.listen(
      (samples) =>
        void cutter.push(samples).then(
          (utterances) => {
            heard.push(...utterances);
            count += samples.length;
            if (heard.length || count > msToSamples(LONGEST_MS))
              end.current?.("finished");
          },
          () => end.current?.("finished"),
        ),
      () => end.current?.("dropped"),
    );
    setPhase("listening");
    const how = await ended;
    setPhase("working");
    await stop();
    if (how === "dropped") return;
    const rest = await cutter.flush();
    const [first] = [...heard, ...rest];
    if (!first) throw new DiaryError("assistant.heardNothing");
    await onHeard(first.samples);
  }

  return {
    phase,
    async start() {
      setPhase("working");
      await diary.device.speechOutput.stop();
      await listen().catch(showMicrophoneFailure);
      setPhase("idle");
    },
    finish: () => end.current?.("finished"),
  };
}
