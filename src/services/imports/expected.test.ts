import fs from "node:fs";
import path from "node:path";

import {
  contentsOf,
  importFile,
} from "@/test-utils/import-samples/import-samples";
import { sharedFile } from "@/test-utils/shared-data";
import { openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { errorTextOf } from "@/localization";

const list = sharedFile("data/text/imports/expected.jsonl");
const cases = list
  ? fs
      .readFileSync(list, "utf8")
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line))
  : [];

const REFUSALS = { "the video has no audio track": "no sound" };
/** The Korean reader is not among the measuring files. */
const NEEDS_KOREAN = "photos/ko-headline.jpg";

/** Known misses of the models. Each has a test of its own, which is expected to fail. */
const MISREAD = [
  // PP-OCRv5 reads "MDI".
  "32 Track MIDI Sequence Recorder",
  // Whisper small hears 学校です.
  "学校にいます",
];

const folded = (text) =>
  text.normalize("NFKC").toLowerCase().replace(/\s/g, "");
const unpunctuated = (text) => folded(text).replace(/\p{P}/gu, "");

(list ? describe : describe.skip)(
  "real files give what their publishers state",
  () => {
    let diary;
    const textsByPhrase = {};
    beforeAll(async () => {
      diary = await openTestDiary(await testModels("photo", "whisper-small"));
    });

    test.each(list ? cases : [{ file: "none" }])("$file", async (expected) => {
      const { file, refusal, media, speakers, lang } = expected;
      let record = await importFile(
        diary,
        path.basename(file),
        fs.readFileSync(path.join(path.dirname(list), file)),
      );
      if (refusal || file === NEEDS_KOREAN) {
        expect(record).toMatchObject({ status: "failed", texts: [] });
        return expect(errorTextOf(record)).toContain(
          REFUSALS[refusal] ?? refusal ?? "No supported text found",
        );
      }
      if (media) {
        expect(Math.abs(record.durationMs - media.durationMs)).toBeLessThan(
          100,
        );
        await diary.queue.run(["transcribe"]);
        await diary.queue.idle();
        record = await contentsOf(diary, record.id);
      }
      const fold = media ? unpunctuated : folded;
      const text = fold(record.texts.join(""));
      expect(record.status).toBe("ready");
      for (const phrase of expected.contains)
        if (MISREAD.includes(phrase)) textsByPhrase[phrase] = text;
        else expect(text).toContain(fold(phrase));
      for (const choices of expected.contains_any ?? [])
        expect(text).toMatch(new RegExp(choices.join("|")));
      if (speakers) expect(record.senders.sort()).toEqual(speakers.sort());
      if (lang) expect(record.sourceLang).toBe(lang);
    });

    test.failing.each(MISREAD)("%s is read", (phrase) => {
      // A text that is missing must not pass as the known miss.
      expect(textsByPhrase[phrase] ?? folded(phrase)).toContain(folded(phrase));
    });
  },
);
