import type { CloudProvider } from "@/models";

/** Room for an answer, and for the thinking that some models count with it. */
const MOST_TOKENS = 4096;

interface Call {
  key: string;
  model: string;
  prompt: string;
  context: string;
}

type Parts = { type?: string; text?: string; thought?: boolean }[];

/** Why a reply is not a whole answer. */
type Shortfall = "cutOff" | "refused";

/** The parts of the three providers' replies that are read. */
export interface ProviderReply {
  error?: { message?: string };
  output?: { type: string; content?: Parts }[];
  incomplete_details?: { reason?: string } | null;
  content?: Parts;
  stop_reason?: string;
  candidates?: { content?: { parts?: Parts }; finishReason?: string }[];
  promptFeedback?: { blockReason?: string };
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
  shortfallOf(reply: ProviderReply): Shortfall | null;
}

// The successor that OpenAI names for gpt-5-mini, which it shut down on 11 December 2026. Checked in January 2027.
const OPENAI_MODEL = "gpt-6.1-terra";

export const CLOUD_PROVIDERS: Record<CloudProvider, ProviderApi> = {
  openai: {
    title: "OpenAI",
    defaultModel: OPENAI_MODEL,
    request: ({ key, model, prompt, context }) => ({
      path: "/v1/responses",
      headers: { Authorization: `Bearer ${key}` },
      body: {
        model,
        instructions: prompt,
        input: context,
        max_output_tokens: MOST_TOKENS,
        store: false,
        // A model that does not reason refuses this field.
        ...(model === OPENAI_MODEL && { reasoning: { effort: "low" } }),
      },
    }),
    partsOf: ({ output }) =>
      output?.flatMap(({ type, content = [] }) =>
        type === "message" ? content : [],
      ),
    shortfallOf({ output, incomplete_details: details }) {
      if (details)
        return details.reason === "content_filter" ? "refused" : "cutOff";
      const parts = output?.flatMap(({ content = [] }) => content);
      return parts?.some(({ type }) => type === "refusal") ? "refused" : null;
    },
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
    shortfallOf({ stop_reason: reason = "end_turn" }) {
      if (reason === "end_turn") return null;
      return reason === "refusal" ? "refused" : "cutOff";
    },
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
    shortfallOf({ candidates, promptFeedback }) {
      const reason =
        promptFeedback?.blockReason ?? candidates?.[0]?.finishReason ?? "STOP";
      if (reason === "STOP") return null;
      return reason === "MAX_TOKENS" ? "cutOff" : "refused";
    },
  },
};
