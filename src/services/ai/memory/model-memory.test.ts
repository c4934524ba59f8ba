import { createModelMemory, ModelsPausedError } from "./model-memory";

function phoneWith(gibibytes) {
  const held = new Set();
  const memory = createModelMemory({ memoryBytes: gibibytes * 2 ** 30 });
  const use = (engine, size, work = async () => [...held].sort()) =>
    memory.use(
      {
        engine,
        key: engine,
        size,
        load: async () => held.add(engine),
        release: async () => held.delete(engine),
      },
      work,
    );
  return { memory, held, use };
}

test("a small phone holds one large model at a time, unless the interpreter asks for two", async () => {
  const { memory, use } = phoneWith(3.6);
  await use("meaning", "small");
  await use("speech", "large");
  expect(await use("text", "large")).toEqual(["meaning", "text"]);
  memory.allowSharing();
  expect(await use("speech", "large")).toEqual(["meaning", "speech", "text"]);
});

test("a huge model never shares memory with a large one, and is not released while it works", async () => {
  const { use, held } = phoneWith(12);
  const slowly = () =>
    new Promise((resolve) => setTimeout(() => resolve([...held]), 20));
  expect(
    await Promise.all([use("speech", "huge", slowly), use("text", "large")]),
  ).toEqual([["speech"], ["text"]]);
});

test("large models that are not allowed are refused, and small ones work", async () => {
  const { memory, use } = phoneWith(8);
  memory.allow("none");
  await expect(use("speech", "large")).rejects.toThrow(ModelsPausedError);
  expect(await use("meaning", "small")).toEqual(["meaning"]);
  memory.allow("speech");
  await expect(use("text", "large")).rejects.toThrow(ModelsPausedError);
  expect(await use("speech", "large")).toContain("speech");
});

test("long work is interrupted when its model is no longer allowed, and its half result is not used", async () => {
  const { memory } = phoneWith(8);
  const reply = Promise.withResolvers();
  const model = {
    ...{ engine: "text", key: "a", size: "large", load: async () => {} },
    interrupt: () => reply.resolve("Half a"),
  };
  const writing = memory.use(model, () => {
    setImmediate(() => memory.allow("none"));
    return reply.promise;
  });
  await expect(writing).rejects.toThrow(ModelsPausedError);
});
