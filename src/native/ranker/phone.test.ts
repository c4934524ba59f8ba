// The stand-in follows llama.rn's rn-completion.cpp, with the real model's tokenizer.
import path from "node:path";

import { testModels } from "@/test-utils/test-models/test-models";

import { sharedLlama } from "../llama/node";

test("the phone's engine gets the tokens that the model was trained on, and scores come back in order", async () => {
  const { models } = await testModels("ranker");
  const model = await (
    await sharedLlama()
  ).loadModel({
    modelPath: path.join(models, "mmarco", "model.gguf"),
  });
  const read = [];
  async function rerank(query, documents) {
    for (const document of documents) {
      const tokens = [query, document].flatMap((text) =>
        model.tokenize(text, true),
      );
      read.push(model.tokenize(model.detokenize(tokens, true), true));
    }
    return [
      { index: 1, score: 3 },
      { index: 0, score: -8 },
    ];
  }
  jest.doMock("llama.rn", () => ({ initLlama: async () => ({ rerank }) }));
  jest.doMock("../files/phone", () => ({ phonePath: (file) => file }));
  const ranker = require("./phone").createPhoneRanker();
  await ranker.load("model.gguf", 1);

  const question = "Where is the key?";
  const passages = ["Es regnet heute.", "钥匙在花盆下面。"];
  expect(await ranker.score(question, passages)).toEqual([-8, 3]);
  const { bos, eos, shouldPrependBosToken, shouldAppendEosToken } =
    model.tokens;
  expect([shouldPrependBosToken, shouldAppendEosToken]).toEqual([false, false]);
  expect(read).toEqual(
    passages.map((passage) => [
      bos,
      ...model.tokenize(question),
      eos,
      eos,
      ...model.tokenize(passage),
      eos,
    ]),
  );
  await model.dispose();
});
