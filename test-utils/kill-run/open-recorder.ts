import type { Device } from "@/native";
import { createNodeAudioCodec } from "@/native/audio-codec/node";
import { createNodeBackground } from "@/native/background/node";
import { createNodeDatabase } from "@/native/database/node";
import { createNodeFiles } from "@/native/files/node";
import { createNodeNotifier } from "@/native/notifier/node";
import { createNodeSystem } from "@/native/system/node";
import { createRecordAudio } from "@/services/recording/audio";
import { openCore } from "@/services/pipeline";
import { createRecorder } from "@/services/recording/recorder";

import { createScriptedMicrophone } from "../scripted-microphone";

/** The diary's recording half alone, which opens quickly enough to be killed a thousand times. */
export async function openRecorder(
  home: string,
  replace?: (real: Device) => Partial<Device>,
) {
  const folders = { home, models: home };
  const microphone = createScriptedMicrophone();
  const real = {
    audioCodec: createNodeAudioCodec(folders),
    background: createNodeBackground(),
    database: createNodeDatabase(folders),
    files: createNodeFiles(folders),
    notifier: createNodeNotifier(),
    system: createNodeSystem(),
    microphone,
  } as Partial<Device> as Device;
  const core = await openCore({ ...real, ...replace?.(real) });
  const audio = createRecordAudio(core);
  const recorder = createRecorder({ ...core, audio });
  return { ...core, audio, recorder, microphone };
}
