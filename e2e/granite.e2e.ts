import { hasTestModel, testModels } from "@/test-utils/test-models/test-models";
import { synthesizedClip, wavFile } from "@/test-utils/test-speech/test-speech";
import { until } from "@/test-utils/until";

import { openApp } from "./harness";

const withGranite = hasTestModel("granite") ? test : test.skip;
const MODEL_WAIT = { timeout: 400_000 };
const IN_GERMAN = /Brot|Milch|Frühstück|Kinder/;

withGranite(
  "a German reader records Spanish, sees it translated while recording, and gets German notes",
  async () => {
    const { samples } = synthesizedClip("spanish-2");
    const app = await openApp({
      ...(await testModels("whisper-small", "minilm", "granite")),
      settings: { nativeLang: "de" },
      microphone: wavFile(samples),
    });
    const { page, device } = app;
    const tap = (name) =>
      page.getByRole("button", { name, exact: true }).click();

    await tap("Record");
    await page.getByText(IN_GERMAN).first().waitFor(MODEL_WAIT);
    await app.screenshot("translation-live");
    await tap("Stop");
    await page.waitForURL(/\/record\/./);
    await until(
      async () =>
        !(
          await device.database.query(
            "SELECT 1 FROM jobs WHERE kind IN ('transcribe', 'translate', 'notes') AND state != 'failed'",
          )
        ).length,
    );
    expect(
      await device.database.query(
        "SELECT DISTINCT lang, translatedLang, translationState FROM segments",
      ),
    ).toEqual([
      { lang: "es", translatedLang: "de", translationState: "checked" },
    ]);
    expect(
      await device.database.query("SELECT text FROM notes"),
    ).toContainEqual({ text: expect.stringMatching(IN_GERMAN) });
    await page.getByText(IN_GERMAN).first().waitFor();
    await app.screenshot("translation-granite");
    expect([app.errors, app.outsideRequests]).toEqual([[], []]);
  },
  900_000,
);
