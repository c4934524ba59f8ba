// Fills the tests' model cache beforehand, so that a slow download is not taken for a slow test.
import { cleanUp } from "@/test-utils/test-diary/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

void testModels(
  "whisper-small",
  "whisper-base",
  "minilm",
  "smollm2-writer",
).finally(cleanUp);
