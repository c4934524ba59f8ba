import { problemOf, type Problem } from "@/localization";
import type { LocalAI } from "@/services/ai/local-ai";
import type { AssistantExtras } from "@/services/pipeline";

import { writeOnPhone, type WriteOptions } from "./on-phone";
import { contextOf, INSTRUCTIONS, type Brief } from "./prompt";
import { createReplyReader, type Written } from "./reply";

export const UNWRITTEN = {
  sentences: [],
  isRefused: false,
  viaCloud: false,
  remarks: [],
};

/** Asks cloud AI where the user has allowed it, and the writer where that gives nothing. Never rejects. */
export async function writeAnswer(
  { ai, online: { cloud } }: AssistantExtras & { ai: LocalAI },
  brief: Brief,
  options: WriteOptions,
): Promise<Written & { viaCloud: boolean; remarks: Problem[] }> {
  const { signal } = options;
  const remarks: Problem[] = [];
  const remark =
    (code: "assistant.cloudFailed" | "assistant.writerFailed") =>
    (error: unknown) => {
      if (!signal?.aborted)
        remarks.push({ code, params: { cause: problemOf(error) } });
      return null;
    };

  async function inCloud() {
    const reader = createReplyReader(ai.embeddings, brief);
    // An earlier question stays on the phone: it may have been asked with cloud AI off.
    reader.read(
      await cloud.complete(
        INSTRUCTIONS,
        contextOf({ ...brief, follows: null }),
        signal,
      ),
    );
    return reader.end(false);
  }

  const locally = async () =>
    signal?.aborted || !(await ai.writer.available())
      ? null
      : writeOnPhone(ai, brief, options);

  const state = await cloud.state().catch(remark("assistant.cloudFailed"));
  if (state === "needsKey") remarks.push({ code: "assistant.cloudNeedsKey" });
  if (state === "ready" && !signal?.aborted) {
    const written = await inCloud().catch(remark("assistant.cloudFailed"));
    if (written?.sentences.length || written?.isRefused)
      return { ...written, viaCloud: true, remarks };
    if (written) remarks.push({ code: "assistant.cloudUnchecked" });
  }
  const written = await locally().catch(remark("assistant.writerFailed"));
  if (signal?.aborted) remarks.push({ code: "assistant.stopped" });
  return { ...UNWRITTEN, ...written, remarks };
}
