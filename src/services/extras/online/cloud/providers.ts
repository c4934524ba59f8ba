import type { CloudProvider } from "@/models";

/** Room for an answer, and for the thinking that some models count with it. */
const MOST_TOKENS = 4096;

interface Call {
  key: string;
  model: string;
  prompt: string;
  context: string;
}

type Parts = { text?: string; thought?: boolean }[];

/** The parts of the three providers' replies that are read. */
export interface ProviderReply {
  error?: { message?: string };
  output?: { type: string; content?: Parts }[];
  content?: Parts;
  candidates?: { content?: { parts?: Parts } }[];
}

interface ProviderApi {
  title: string;
  defaultModel: string;
  request(call: Call): {
    path: string;
    headers: Record<string, string>;
    body: object;
  };
  partsOf(reply: ProviderReply): Parts | undefined;
}

export const CLOUD_PROVIDERS: Record<CloudProvider, ProviderApi> = {
  openai: {
    title: "OpenAI",
    defaultModel: "gpt-5-mini",
    request: ({ key, model, prompt, context }) => ({
      path: "/v1/responses",
      headers: { Authorization: `Bearer ${key}` },
      body: {
        model,
        instructions: prompt,
        input: context,
        max_output_tokens: MOST_TOKENS,
        store: false,
      },
    }),
    partsOf: ({ output }) =>
      output?.flatMap(({ type, content = [] }) =>
        type === "message" ? content : [],
      ),
  },
  anthropic: {
    title: "Anthropic",
    defaultModel: "claude-haiku-4-5",
    request: ({ key, model, prompt, context }) => ({
      path: "/v1/messages",
      headers: { "x-api-key": key, "anthropic-version": "2023-06-01" },
      body: {
        model,
        system: prompt,
        messages: [{ role: "user", content: context }],
        max_tokens: MOST_TOKENS,
      },
    }),
    partsOf: ({ content }) => content,
  },
  gemini: {
    title: "Gemini",
    defaultModel: "gemini-flash-latest",
    request: ({ key, model, prompt, context }) => ({
      path: `/v1beta/models/${encodeURIComponent(model.replace(/^models\//, ""))}:generateContent`,
      headers: { "x-goog-api-key": key },
      body: {
        systemInstruction: { parts: [{ text: prompt }] },
        contents: [{ role: "user", parts: [{ text: context }] }],
        generationConfig: { maxOutputTokens: MOST_TOKENS },
      },
    }),
    partsOf: ({ candidates }) => candidates?.[0]?.content?.parts,
  },
};
