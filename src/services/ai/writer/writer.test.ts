import { installScriptedModel } from "@/test-utils/scripted-model";
import { openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

const request = {
  system: "You answer questions about geography in a few words. ".repeat(6),
  user: "Is Paris in France?",
  maxTokens: 8,
};

describe("the real engine", () => {
  let writer;
  beforeAll(
    async () =>
      ({ writer } = (
        await openTestDiary(await testModels("smollm2-writer"))
      ).ai),
  );

  test("follows a grammar, streams, and evaluates fixed instructions once", async () => {
    const pieces = [];
    const first = await writer.write({
      ...request,
      grammar: 'root ::= "ja" | "nein"',
      onText: (text) => pieces.push(text),
    });
    expect(first).toMatchObject({
      text: expect.stringMatching(/^(ja|nein)$/),
      cutOff: false,
    });
    expect(pieces.join("")).toBe(first.text);
    const second = await writer.write({ ...request, user: "Name a river." });
    expect(second.promptTokens).toBeLessThan(first.promptTokens / 4);
  });

  test("reads an earlier exchange only once", async () => {
    const user = "Is Paris, which lies on the Seine, in France? ".repeat(8);
    const grammar = 'root ::= "Yes"';
    await writer.write({ ...request, user, grammar });
    const history = [{ user, assistant: "Yes" }];
    const next = await writer.write({ ...request, history, grammar });
    expect(next.promptTokens).toBeLessThan(25);
  });

  test("says when it was stopped, ran out of tokens, or got too long a prompt", async () => {
    const endless = { ...request, grammar: 'root ::= "la " root' };
    const stop = new AbortController();
    const stopped = await writer.write({
      ...endless,
      maxTokens: 500,
      signal: stop.signal,
      onText: () => stop.abort(),
    });
    expect(stopped.cutOff).toBe(true);
    expect(stopped.replyTokens).toBeLessThan(10);
    expect((await writer.write(endless)).cutOff).toBe(true);
    expect(
      await writer.write({ ...request, user: "word ".repeat(5000) }),
    ).toMatchObject({ text: "", cutOff: true });
  });
});

test("work that loses the GPU to the lock screen is done again on the CPU", async () => {
  const listeners = new Set();
  let inFront = true;
  const listen = (listener) => (
    listeners.add(listener),
    () => listeners.delete(listener)
  );
  const diary = await openTestDiary({
    device: (real) => ({
      system: { ...real.system, listen, inForeground: () => inFront },
    }),
  });
  const model = installScriptedModel(diary, () => {
    if (inFront) {
      inFront = false;
      for (const listener of listeners) listener("background");
    }
    return "Yes.";
  });
  model.hasGpu = async () => true;
  model.load = jest.fn();
  expect(await diary.ai.writer.write(request)).toMatchObject({
    text: "Yes.",
    cutOff: false,
  });
  expect(model.load.mock.calls.map(([{ gpu }]) => gpu)).toEqual([true, false]);
});
