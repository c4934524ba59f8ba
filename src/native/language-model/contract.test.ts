// llama.rn's own JavaScript runs here, over a stand-in that follows its RNLlamaJSI.cpp. The computer runs a real model.
import { readFileSync } from "node:fs";

import { testModels } from "@/test-utils/test-models/test-models";

import { createNodeLanguageModel } from "./node";

const nextTurn = () => new Promise(setImmediate);

function standIn() {
  let contextTokens = 0;
  let isInterrupted = false;
  return {
    async llamaInitContext(_, { n_ctx }) {
      contextTokens = n_ctx;
      return {
        model: { metadata: {}, chatTemplates: { jinja: { default: true } } },
      };
    },
    async llamaGetFormattedChat(_, messages) {
      await nextTurn();
      return { prompt: messages, additional_stops: [] };
    },
    llamaTokenize: async (_, text) => ({ tokens: text.split(" ") }),
    // It says the words of a grammar that allows only those, and otherwise never ends.
    async llamaCompletion(_, { prompt, grammar, n_predict, stop }, onToken) {
      isInterrupted = false;
      const prompt_n = prompt.split(" ").length;
      if (prompt_n >= contextTokens) throw new Error("Context is full");
      const words = grammar?.match(/"(.*)"/)[1].split(/(?= )/);
      const said = [];
      let stopped_word = false;
      while (
        said.length < Math.min(n_predict, words?.length ?? Infinity) &&
        !isInterrupted
      ) {
        if (prompt_n + said.length >= contextTokens)
          throw new Error("Inside a character, this would never return");
        const word = words?.[said.length] ?? " more";
        if ((stopped_word = stop.includes(word))) break;
        said.push(word);
        onToken?.({ token: said.at(-1) });
        await nextTurn();
      }
      return {
        text: said.join(""),
        stopped_eos: said.length === words?.length,
        stopped_word,
        tokens_predicted: said.length,
        timings: { prompt_n },
      };
    },
    llamaStopCompletion: () => void (isInterrupted = true),
    llamaReleaseContext: async () => {},
  };
}

function createPhoneLanguageModel() {
  const source = readFileSync(require.resolve("llama.rn"), "utf8");
  const bindings = standIn();
  async function install() {
    // The library insists on all of its bindings.
    for (const [name] of source.matchAll(/(?<=')llama[A-Z]\w+/g))
      globalThis[name] = (...args) => bindings[name](...args);
    return true;
  }
  jest.doMock("react-native", () => ({
    TurboModuleRegistry: { get: () => ({ install }) },
  }));
  jest.doMock("../files/phone", () => ({ phonePath: (path) => `/${path}` }));
  return require("./phone").createPhoneLanguageModel();
}

describe.each([
  ["a phone", createPhoneLanguageModel],
  [
    "a computer",
    async () => createNodeLanguageModel(await testModels("smollm2-writer")),
  ],
])("the language model on %s", (_, create) => {
  let model;
  const complete = (prompt, onText) =>
    model.complete(
      {
        system: "You write at length.",
        user: "Tell a long story.",
        maxTokens: 20,
        temperature: 0,
        ...prompt,
      },
      onText,
    );

  beforeAll(async () => {
    model = await create();
    await model.load({
      path: "models/smollm2/model.gguf",
      contextTokens: 256,
      threads: 1,
      gpu: false,
    });
  });
  afterAll(() => model.release());

  it("streams a reply that follows its grammar", async () => {
    let streamed = "";
    const reply = await complete(
      { grammar: 'root ::= "Buy some milk"' },
      (text) => (streamed += text),
    );
    expect([reply.text, streamed, reply.cutOff]).toEqual([
      "Buy some milk",
      "Buy some milk",
      false,
    ]);
  });

  it("ends a whole reply before a stop string", async () => {
    expect(
      await complete({ grammar: 'root ::= "Buy some milk"', stop: [" milk"] }),
    ).toMatchObject({ text: "Buy some", cutOff: false });
  });

  it("counts earlier exchanges as part of the prompt", async () => {
    const history = [{ user: "Go on.", assistant: "word ".repeat(300) }];
    expect(await complete({ history })).toMatchObject({
      text: "",
      cutOff: true,
    });
  });

  it("cuts a reply off at its limit", async () => {
    expect(await complete({ maxTokens: 3 })).toMatchObject({
      cutOff: true,
      replyTokens: 3,
    });
  });

  it("cuts a reply off where the context ends", async () => {
    const reply = await complete({
      user: "word ".repeat(210),
      grammar: `root ::= "${"one two ".repeat(50)}"`,
      maxTokens: 200,
    });
    expect(reply).toMatchObject({
      cutOff: true,
      text: expect.stringMatching(/^one two/),
    });
  });

  it("gives an empty reply to a prompt that does not fit", async () => {
    expect(await complete({ user: "word ".repeat(300) })).toMatchObject({
      text: "",
      cutOff: true,
    });
  });

  it("obeys a stop that comes at once, and answers the next prompt", async () => {
    const [reply] = await Promise.all([complete(), model.stop()]);
    expect(reply).toMatchObject({ text: "", cutOff: true });
    expect((await complete({ maxTokens: 2 })).text).not.toBe("");
  });
});
