import type { ChatHistoryItem, LlamaChat } from "node-llama-cpp";

import { nodePath, type NodeFolders } from "../files/node";
import { sharedLlama } from "../llama/node";

import { SAMPLING, type LanguageModel } from "./types";

const tokensOf = (chat: LlamaChat, chatHistory: ChatHistoryItem[]) =>
  chat.chatWrapper
    .generateContextState({ chatHistory })
    .contextText.tokenize(chat.model.tokenizer);

/** A recurrent model such as Qwen3.5 can go back only to a checkpoint, so one is left after the instructions. */
async function keepInstructions(chat: LlamaChat, system: ChatHistoryItem[]) {
  const { sequence } = chat;
  const tokens = tokensOf(chat, system);
  if (
    sequence.compareContextTokens(tokens).firstDifferentIndex >= tokens.length
  )
    return;
  await sequence.adaptStateToTokens(tokens, false);
  await sequence.evaluateWithoutGeneratingNewTokens(
    tokens.slice(sequence.nextTokenIndex),
  );
  await sequence.takeCheckpoint();
}

export function createNodeLanguageModel(folders: NodeFolders): LanguageModel {
  let loaded: LlamaChat | null = null;
  let running = new AbortController();

  async function release() {
    await loaded?.model.dispose();
    loaded = null;
  }

  return {
    hasGpu: async () => false,
    async load({ path, contextTokens, threads }) {
      await release();
      const { LlamaChat, QwenChatWrapper } = await import("node-llama-cpp");
      const llama = await sharedLlama();
      const model = await llama.loadModel({
        modelPath: nodePath(folders, path),
      });
      const context = await model.createContext({
        contextSize: contextTokens,
        threads,
      });
      loaded = new LlamaChat({
        contextSequence: context.getSequence(),
        chatWrapper: model.fileInfo.metadata.general.architecture.startsWith(
          "qwen35",
        )
          ? new QwenChatWrapper({ variation: "3.5", thoughts: "discourage" })
          : "auto",
      });
    },
    async complete(prompt, onText) {
      const {
        system,
        history = [],
        user,
        grammar,
        stop,
        maxTokens,
        temperature,
      } = prompt;
      const chat = loaded!;
      const { signal } = (running = new AbortController());
      const instructions: ChatHistoryItem[] = system
        ? [{ type: "system", text: system }]
        : [];
      const messages: ChatHistoryItem[] = [
        ...instructions,
        ...history.flatMap((exchange): ChatHistoryItem[] => [
          { type: "user", text: exchange.user },
          { type: "model", response: [exchange.assistant] },
        ]),
        { type: "user", text: user },
        { type: "model", response: [] },
      ];
      const room = chat.sequence.contextSize - tokensOf(chat, messages).length;
      if (room < 2)
        return { text: "", cutOff: true, promptTokens: 0, replyTokens: 0 };

      const before = chat.sequence.tokenMeter.getState();
      if (system && chat.sequence.needsCheckpoints)
        await keepInstructions(chat, instructions);
      const reply = await chat
        .generateResponse(messages, {
          customStopTriggers: stop,
          grammar: grammar
            ? await chat.model.llama.createGrammar({ grammar })
            : undefined,
          maxTokens: Math.min(maxTokens, room - 1),
          temperature,
          seed: prompt.seed ?? SAMPLING.seed,
          topK: SAMPLING.topK,
          topP: SAMPLING.topP,
          repeatPenalty: {
            penalty: prompt.repeatPenalty ?? SAMPLING.repeatPenalty,
          },
          onTextChunk: onText,
          signal,
          stopOnAbortSignal: true,
        })
        .catch((error: unknown) => {
          // It throws when stopped before its first token.
          if (!signal.aborted) throw error;
        });
      const used = chat.sequence.tokenMeter.diff(before);
      return {
        text: reply?.response ?? "",
        cutOff: !reply || /^(abort|maxTokens)$/.test(reply.metadata.stopReason),
        promptTokens: used.usedInputTokens,
        replyTokens: used.usedOutputTokens,
      };
    },
    stop: async () => running.abort(),
    release,
  };
}
