import {
  replyWith,
  reroutedTo,
  startLocalServer,
  stopLocalServers,
} from "@/test-utils/local-server";
import { openTestDiary } from "@/test-utils/test-diary";

afterAll(stopLocalServers);

const KEY = "sk-test-0123456789";

/** Each provider's documented request, reply and errors. */
const PROVIDERS = {
  openai: {
    request: {
      url: "/v1/responses",
      headers: {
        "x-meant-for": "api.openai.com",
        authorization: `Bearer ${KEY}`,
      },
    },
    body: {
      model: "chosen/model",
      instructions: "Be brief.",
      input: "When?",
      max_output_tokens: 4096,
      store: false,
    },
    success: {
      error: null,
      output: [
        { type: "reasoning", summary: [] },
        {
          type: "message",
          role: "assistant",
          content: [{ type: "output_text", text: "On Friday." }],
        },
      ],
    },
    badKeyStatus: 401,
    error: (message) => ({
      error: { message, type: "invalid_request_error", param: null },
    }),
  },
  anthropic: {
    request: {
      url: "/v1/messages",
      headers: {
        "x-meant-for": "api.anthropic.com",
        "x-api-key": KEY,
        "anthropic-version": "2023-06-01",
      },
    },
    body: {
      model: "chosen/model",
      system: "Be brief.",
      messages: [{ role: "user", content: "When?" }],
      max_tokens: 4096,
    },
    success: {
      type: "message",
      content: [
        { type: "thinking", thinking: "Hm." },
        { type: "text", text: "On Friday." },
      ],
    },
    badKeyStatus: 401,
    error: (message) => ({
      type: "error",
      error: { type: "authentication_error", message },
    }),
  },
  gemini: {
    request: {
      url: "/v1beta/models/chosen%2Fmodel:generateContent",
      headers: {
        "x-meant-for": "generativelanguage.googleapis.com",
        "x-goog-api-key": KEY,
      },
    },
    body: {
      systemInstruction: { parts: [{ text: "Be brief." }] },
      contents: [{ role: "user", parts: [{ text: "When?" }] }],
      generationConfig: { maxOutputTokens: 4096 },
    },
    success: {
      candidates: [
        {
          content: {
            parts: [
              { text: "Hm.", thought: true },
              { text: "On " },
              { text: "Friday." },
            ],
          },
        },
      ],
    },
    badKeyStatus: 400,
    error: (message) => ({
      error: { code: 400, message, status: "INVALID_ARGUMENT" },
    }),
  },
};

async function open(cloudProvider, device = () => ({})) {
  const server = await startLocalServer(
    replyWith(200, PROVIDERS[cloudProvider].success),
  );
  const diary = await openTestDiary({
    device: (real) => ({ ...reroutedTo(server.origin)(real), ...device(real) }),
  });
  const { cloud } = diary.online;
  await diary.settings.update({
    cloudAI: true,
    cloudProvider,
    cloudModel: "chosen/model",
  });
  await cloud.saveKey(cloudProvider, ` ${KEY}\n`);
  cloud.confirm();
  return {
    ...server,
    diary,
    cloud,
    complete: () => cloud.complete("Be brief.", "When?"),
  };
}

describe.each(Object.entries(PROVIDERS))("%s", (provider, api) => {
  test("success", async () => {
    const { complete, requests } = await open(provider);
    expect(await complete()).toBe("On Friday.");
    expect(requests).toMatchObject([{ method: "POST", ...api.request }]);
    expect(JSON.parse(requests[0].body)).toEqual(api.body);
  });

  test.each([
    [
      "a bad key",
      replyWith(api.badKeyStatus, api.error(`Wrong key: ${KEY}.`)),
      /: Wrong key: …\.$/,
    ],
    ["429", replyWith(429, api.error("Slow down.")), /: Slow down\.$/],
    [
      "a reply that is not JSON",
      replyWith(200, "<html>"),
      /no usable answer \(status 200\)/,
    ],
    [
      "JSON of another shape",
      replyWith(200, '{"output":7,"content":7,"candidates":[{}]}'),
      /no usable answer/,
    ],
    ["a gateway's error page", replyWith(502, "Bad gateway"), /status 502/],
  ])("%s", async (_, reply, message) => {
    const { complete, next } = await open(provider);
    next.push(reply);
    await expect(complete()).rejects.toThrow(message);
  });

  test("timeout", async () => {
    const { diary, complete, next } = await open(provider);
    const { ask } = diary.network;
    diary.network.ask = (service, request) =>
      ask(service, { ...request, timeoutMs: request.timeoutMs / 200 });
    next.push(() => {});
    await expect(complete()).rejects.toThrow("took too long");
  });
});

const said = (text) => ({ content: [{ type: "text", text }] });
test.each([
  [
    "openai",
    {
      incomplete_details: { reason: "max_output_tokens" },
      output: [{ type: "message", ...said("Yes, but") }],
    },
    "cut off",
  ],
  [
    "openai",
    {
      output: [
        { type: "message", content: [{ type: "refusal", refusal: "No." }] },
      ],
    },
    "refused",
  ],
  ["anthropic", { ...said("Yes, but"), stop_reason: "max_tokens" }, "cut off"],
  ["anthropic", { content: [], stop_reason: "refusal" }, "refused"],
  [
    "gemini",
    {
      candidates: [
        {
          content: { parts: [{ text: "Yes, but" }] },
          finishReason: "MAX_TOKENS",
        },
      ],
    },
    "cut off",
  ],
  ["gemini", { candidates: [{ finishReason: "SAFETY" }] }, "refused"],
  ["gemini", { promptFeedback: { blockReason: "OTHER" } }, "refused"],
])("%s: the reply %j is named as %s", async (provider, reply, name) => {
  const { complete, next } = await open(provider);
  next.push(replyWith(200, reply));
  await expect(complete()).rejects.toThrow(name);
});

test("stopping closes the request", async () => {
  const { cloud, next } = await open("openai");
  const stopper = new AbortController();
  const closed = new Promise((done) =>
    next.push((_, response) => {
      response.on("close", done);
      stopper.abort();
    }),
  );
  await expect(
    cloud.complete("Be brief.", "When?", stopper.signal),
  ).rejects.toThrow();
  await closed;
});

test("only OpenAI's default model is told to reason little", async () => {
  const { diary, complete, requests } = await open("openai");
  await diary.settings.update({ cloudModel: null });
  await complete();
  expect(JSON.parse(requests[0].body).reasoning).toEqual({ effort: "low" });
});

test("nothing is sent without the switch, a key and this session's confirmation", async () => {
  let listeners = [];
  let now = 0;
  const { diary, cloud, complete, requests } = await open(
    "openai",
    ({ system }) => ({
      system: {
        ...system,
        now: () => new Date(now),
        listen: (listener) => (listeners.push(listener), () => {}),
      },
    }),
  );
  async function expectRefused(state) {
    expect(await cloud.state()).toBe(state);
    await expect(complete()).rejects.toThrow(
      "needs a key and your confirmation",
    );
    cloud.confirm();
  }
  function leaveFor(minutes) {
    listeners.forEach((listener) => listener("background"));
    now += minutes * 60_000;
    listeners.forEach((listener) => listener("foreground"));
  }

  leaveFor(5);
  expect(await cloud.state()).toBe("ready");
  leaveFor(31);
  await expectRefused("needsConfirmation");
  await diary.settings.update({ cloudAI: false });
  await expectRefused("off");
  await diary.settings.update({ cloudAI: true });
  await expectRefused("needsConfirmation");
  await diary.settings.update({ cloudProvider: "gemini" });
  await expectRefused("needsKey");
  await diary.settings.update({ cloudProvider: "openai" });
  await expectRefused("needsConfirmation");
  expect(await (await openTestDiary(diary.folders)).online.cloud.state()).toBe(
    "needsConfirmation",
  );
  await cloud.removeKey("openai");
  await expectRefused("needsKey");
  expect(requests).toEqual([]);
});

test.each([
  "",
  "short",
  "sk-12345678\r\nX-Other: 1",
  "sk-1234 5678",
  "sk-密钥12345678",
])("the key %j is refused", async (key) => {
  const { online } = await openTestDiary();
  await expect(online.cloud.saveKey("openai", key)).rejects.toThrow(
    "doesn’t look like an API key",
  );
  expect(await online.cloud.hasKey("openai")).toBe(false);
});
