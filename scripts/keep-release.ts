// Stores a small diary and its export as this release writes them. Run it once for each new format version.
import fs from "node:fs";
import path from "node:path";

import { zipSync } from "fflate";

import { version } from "@/package.json";
import { filesUnder } from "@/services/backup/folder-files";
import { diaryContents, exportedBytes } from "@/test-utils/diary-contents";
import { createScriptedMicrophone } from "@/test-utils/scripted-microphone";
import { cleanUp, openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  synthesizedClip,
} from "@/test-utils/test-speech/test-speech";

const FOLDER = `src/services/database/released/${version}`;
const CHAT = `25/03/2024, 09:15 - Ana: We need a bigger room for the workshop in April, because thirty people have signed up.
25/03/2024, 09:16 - Ben: We decided to hold the workshop at the library.
25/03/2024, 09:17 - Ana: I will book the room and send the invitations by Friday.
25/03/2024, 09:18 - Ben: 東京の会議は来週です。`;

async function keepRelease() {
  // A release's files are never written again.
  fs.mkdirSync(FOLDER);
  const microphone = createScriptedMicrophone();
  const diary = await openTestDiary({
    ...(await testModels("whisper-small", "voices", "minilm")),
    device: () => ({ microphone }),
  });
  const { files, queue, recorder } = diary;
  const say = (...names: string[]) =>
    microphone.speak(joinClips(names.map(synthesizedClip)).samples);

  const talk = await recorder.start();
  await say("low-2");
  await recorder.mark();
  await recorder.pause();
  await recorder.resume();
  await say("high-1", "spanish-2");
  await recorder.stop();
  await files.write("scratch/chat.txt", Buffer.from(CHAT));
  const chat = await diary.imports.addFile({
    path: "scratch/chat.txt",
    name: "Workshop.txt",
  });
  await queue.run();
  await queue.idle();
  await queue.stop();
  const [me, other] = await diary.speakers.of(talk);
  await diary.speakers.thisIsMe(me.id);
  await diary.speakers.name(other.id, "Ana");
  await diary.transcripts.rememberCorrection({ heard: "Anna", meant: "Ana" });
  await diary.recaps.generate(chat.record.dayKey);
  await diary.assistant.ask("Where is the workshop?");

  // One record stays a WAV, with its jobs still to do.
  await recorder.start();
  await say("thank-you");
  await recorder.stop();
  const keep = (name: string, content: string | Uint8Array) =>
    fs.writeFileSync(path.join(FOLDER, name), content);
  keep("export.zip", await exportedBytes(diary));
  keep("contents.json", JSON.stringify(await diaryContents(diary)));

  // The folder is copied during one more recording, as a kill would leave it.
  await recorder.start();
  await say("yes");
  const stored: Record<string, Uint8Array> = {};
  for (const file of await filesUnder(files, "."))
    stored[file.path] = await files.read(file.path);
  keep("diary.zip", zipSync(stored));
}

void keepRelease().finally(cleanUp);
