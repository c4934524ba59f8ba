// Fills the tests' model cache beforehand, so that a slow download is not taken for a slow test.
import { cleanUp } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

async function getTestModels() {
  await testModels(
    "whisper-small",
    "whisper-base",
    "minilm",
    "ranker",
    "smollm2-writer",
  );
  for (const name of ["voices", "photo", "granite"] as const)
    await testModels(name).catch(({ message }: Error) =>
      console.error(`${message} Its tests will be skipped.`),
    );
}

void getTestModels().finally(cleanUp);
