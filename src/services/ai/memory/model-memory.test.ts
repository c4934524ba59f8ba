import { createModelMemory, ModelsPausedError } from "./model-memory";

function phoneWith(gibibytes) {
  const held = new Set();
  const onResume = jest.fn();
  const memory = createModelMemory(
    { memoryBytes: gibibytes * 2 ** 30 },
    onResume,
  );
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
  return { memory, held, use, onResume };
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

test("while paused, large models are released and refused, and small ones work", async () => {
  const { memory, use, onResume } = phoneWith(8);
  await use("speech", "large");
  await memory.setPaused(true);
  await expect(use("speech", "large")).rejects.toThrow(ModelsPausedError);
  expect(await use("meaning", "small")).toEqual(["meaning"]);
  await memory.setPaused(false);
  expect(onResume).toHaveBeenCalledTimes(1);
});
