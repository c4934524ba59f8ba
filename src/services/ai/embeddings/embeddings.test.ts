import fc from "fast-check";

import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { dot } from "@/utils";
import { segmentsTable } from "@/services/database";

import { windowsOf } from "./windows";

test("a line's vector is worked out once, crosses languages and follows an edit", async () => {
  const diary = await openTestDiary(await testModels("minilm"));
  const { segments } = await storeRecord(diary, [
    "My cat sleeps all day.",
    "予算は承認されました。",
    "",
    "1.".repeat(300),
  ]);
  const [question] = await diary.ai.embeddings.embed([
    "The budget was approved.",
  ]);
  const vectors = await diary.ai.embeddings.ofSegments(segments);
  expect(vectors.map((vector) => dot(vector, question) > 0.9)).toEqual([
    false,
    true,
    false,
    false,
  ]);
  expect((await diary.ai.embeddings.nearest(question, 2))[0]).toBe(2);

  const embed = jest.spyOn(diary.device.embedder, "embed");
  expect(await diary.ai.embeddings.ofSegments(segments)).toEqual(vectors);
  expect(embed).not.toHaveBeenCalled();

  await diary.commit([
    segmentsTable.update(segments[1].id, { text: "It is raining." }),
  ]);
  await diary.ai.embeddings.ofSegments(segments);
  expect(await diary.ai.embeddings.nearest(question, 9)).not.toContain(2);
});

test("without the model there are no vectors", async () => {
  expect(
    await (await openTestDiary()).ai.embeddings.embed(["Hello"]),
  ).toBeNull();
});

test("a long text is cut into short windows, with nothing lost", () => {
  const visible = (text) => text.normalize("NFKC").replace(/\s/g, "");
  fc.assert(
    fc.property(
      fc.string({
        unit: "grapheme",
        minLength: 20,
        maxLength: 900,
        size: "max",
      }),
      (text) => {
        const windows = windowsOf(text);
        expect(windows.join("").replace(/\s/g, "")).toBe(visible(text));
        expect(
          windows.every(
            (window) => window.length <= 452 && window.isWellFormed(),
          ),
        ).toBe(true);
      },
    ),
    { seed: 3, numRuns: 50 },
  );
});
