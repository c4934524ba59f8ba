import { DiaryError } from "@/localization";
import type { CloudProvider } from "@/models";
import type { CloudModel, CloudState, Core } from "@/services/pipeline";
import type { Network } from "@/services/network";

import { CLOUD_PROVIDERS, type ProviderReply } from "./providers";

const TIME_LIMIT_MS = 45_000;
/** A phone keeps an app for days, so this long in the background also ends a session. */
const SESSION_BREAK_MS = 30 * 60_000;
const LONGEST_MESSAGE = 400;

const secretName = (provider: CloudProvider) => `cloud-key.${provider}`;

function readReply(provider: CloudProvider, text: string) {
  try {
    const reply = JSON.parse(text) as ProviderReply;
    const parts = CLOUD_PROVIDERS[provider].partsOf(reply) ?? [];
    const answer = parts
      .map((part) => (part.thought ? "" : (part.text ?? "")))
      .join("");
    return {
      answer: answer.trim(),
      shortfall: CLOUD_PROVIDERS[provider].shortfallOf(reply),
      complaint: reply.error?.message?.trim(),
    };
  } catch {
    return {};
  }
}

export function createCloud({
  device: { secrets },
  settings,
  system,
  changes,
  lifecycle,
  network,
}: Core & { network: Network }) {
  let confirmed: CloudProvider | null = null;
  let leftAt: number | null = null;

  const endSession = () => void (confirmed = null);
  function endSessionAfterBreak() {
    if (leftAt !== null && system.now().getTime() - leftAt > SESSION_BREAK_MS)
      endSession();
  }
  settings.follow("cloudAI", endSession);
  settings.follow("cloudProvider", endSession);
  lifecycle.onClose(
    system.listen((event) => {
      endSessionAfterBreak();
      if (event === "background") leftAt ??= system.now().getTime();
      if (event === "foreground") leftAt = null;
    }),
  );

  const hasKey = async (provider: CloudProvider) =>
    (await secrets.get(secretName(provider))) !== null;

  async function state(): Promise<CloudState> {
    const { cloudAI, cloudProvider } = settings.get();
    if (!cloudAI) return "off";
    if (!cloudProvider || !(await hasKey(cloudProvider))) return "needsKey";
    endSessionAfterBreak();
    return confirmed === cloudProvider ? "ready" : "needsConfirmation";
  }

  const complete: CloudModel["complete"] = async (prompt, context, signal) => {
    if ((await state()) !== "ready")
      throw new DiaryError("online.cloud.notReady");
    const provider = confirmed!;
    const { title, defaultModel, request } = CLOUD_PROVIDERS[provider];
    const key = (await secrets.get(secretName(provider)))!;
    const { path, headers, body } = request({
      key,
      model: settings.get().cloudModel ?? defaultModel,
      prompt,
      context,
    });
    const { status, text } = await network.ask(provider, {
      path,
      method: "POST",
      headers: { ...headers, "Content-Type": "application/json" },
      body: JSON.stringify(body),
      timeoutMs: TIME_LIMIT_MS,
      signal,
    });
    const { answer, shortfall, complaint } = readReply(provider, text);
    // Half an answer can say the opposite of the whole.
    if (shortfall)
      throw new DiaryError(`online.cloud.${shortfall}`, { provider: title });
    if (status === 200 && answer) return answer;
    if (!complaint)
      throw new DiaryError("online.cloud.noAnswer", {
        provider: title,
        status,
      });
    // The message is stored with the chat, and a provider may quote the key in it.
    const message = complaint.split(key).join("…").slice(0, LONGEST_MESSAGE);
    throw new DiaryError("online.cloud.complaint", {
      provider: title,
      message,
    });
  };

  return {
    state,
    complete,
    hasKey,
    /** The user has agreed, for this session, to send content to the chosen provider. */
    confirm() {
      confirmed = settings.get().cloudProvider;
      changes.emit("settings");
    },
    async saveKey(provider: CloudProvider, pasted: string) {
      const key = pasted.trim();
      // It goes into a header.
      if (!/^[\x21-\x7e]{8,1000}$/.test(key))
        throw new DiaryError("online.cloud.badKey");
      await secrets.set(secretName(provider), key);
      changes.emit("settings");
    },
    async removeKey(provider: CloudProvider) {
      await secrets.remove(secretName(provider));
      endSession();
      changes.emit("settings");
    },
  };
}
