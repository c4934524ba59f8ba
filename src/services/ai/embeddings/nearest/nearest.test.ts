import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { toUnitLength } from "@/utils";

import { packVector, sketchOf } from "../packing";

test("the sign bits find the few near lines among many, on every page", async () => {
  let seed = 7;
  const random = () =>
    (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5;
  const noise = () => toUnitLength(new Float32Array(384).map(random));
  const target = noise();
  const near = [1, 300, 8192, 8193, 9000];
  const diary = await openTestDiary();
  const { segments } = await storeRecord(diary, Array(9000).fill("A line"));
  await diary.commit(
    segments.map((_, at) => {
      const share = near.includes(at + 1) ? 0.6 : 0;
      const vector = noise().map((value, i) => value + share * target[i]);
      return {
        sql: "INSERT INTO line_vectors VALUES (?, ?, ?)",
        params: [at + 1, sketchOf(at + 1, vector), packVector(vector)],
      };
    }),
  );
  const found = await diary.ai.embeddings.nearest(target, 200);
  expect(found).toHaveLength(200);
  expect(found.slice(0, 20)).toEqual(expect.arrayContaining(near));
});
