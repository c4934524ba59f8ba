import { describeProblem, withErrorText } from "@/localization";
import type { Diary } from "@/services";

import { fail, print } from "../output";
import { onInterrupt } from "../session";

export async function record({ recorder, records }: Diary) {
  if (process.stdin.isTTY)
    throw new Error(
      "record reads 16 kHz mono int16 from standard input, as from `arecord -q -t raw -f S16_LE -r 16000`.",
    );
  const saved = new Promise<
    NonNullable<Awaited<ReturnType<typeof recorder.stop>>>
  >((resolve) => recorder.events.on("saved", resolve));
  onInterrupt(recorder.stop);
  await recorder.start();
  const { recordId, problem } = await saved;
  if (recordId) print(withErrorText(await records.require(recordId)));
  if (problem) fail(describeProblem(problem));
  else if (!recordId)
    fail("Standard input held no sound, so nothing was recorded.");
}
