import type { InstalledModel, ModelFamily, ModelJob } from "@/models";
import type { LanguageModel, Prompt } from "@/native";
import type { Diary } from "@/services";

import { openTestDiary } from "./test-diary";

type Reply = string | { text: string; cutOff: boolean };
type Script = (prompt: Prompt) => Reply | Promise<Reply>;

/** A language model that says what `script` returns, and keeps the prompts that it got. */
export function scriptedModel(script: Script) {
  const prompts: Prompt[] = [];
  let stopped = false;
  const model: LanguageModel = {
    hasGpu: async () => false,
    load: async () => {},
    async complete(prompt, onText) {
      prompts.push(prompt);
      stopped = false;
      const reply = await script(prompt);
      const whole =
        typeof reply === "string" ? { text: reply, cutOff: false } : reply;
      let text = "";
      for (const piece of whole.text.match(/\s+|\S+/g) ?? []) {
        if (stopped) break;
        text += piece;
        onText?.(piece);
        await Promise.resolve();
      }
      const cutOff = stopped || whole.cutOff;
      return { text, cutOff, promptTokens: 0, replyTokens: 0 };
    },
    stop: async () => void (stopped = true),
    release: async () => {},
  };
  return Object.assign(model, { prompts });
}

/** Does what follows a download, for a test that has changed which models are installed. */
export function announceModels({ changes, queue }: Diary) {
  changes.emit("models");
  void queue.wake("model");
  void queue.queueMissing({ afresh: true });
}

/** Makes the diary see a writer or a translator as installed, with a scripted model behind it. */
export function installScriptedModel(
  diary: Diary,
  script: Script,
  job: ModelJob = "writer",
) {
  const family: ModelFamily = job === "writer" ? "qwen3.5" : "hy-mt2";
  const files = { model: "models/scripted.gguf" };
  const installed: InstalledModel = { id: job, job, family, files };
  const { installed: real } = diary.models;
  diary.models.installed = (async (asked, kind) =>
    asked === job ? installed : real(asked, kind)) as typeof real;
  const model = scriptedModel(script);
  diary.device.languageModel = model;
  announceModels(diary);
  return model;
}

/** A fresh diary that borrows another's meaning model, which takes seconds to load. */
export async function openBeside(
  lender: Diary,
  options?: Parameters<typeof openTestDiary>[0],
) {
  const diary = await openTestDiary(options);
  diary.ai.embeddings.embed = (texts) => lender.ai.embeddings.embed(texts);
  return diary;
}
