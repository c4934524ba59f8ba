import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import { DiaryError, i18n } from "@/localization";
import { fileUrl } from "@/native/file-url/file-url";
import { openPlayer } from "@/native/player/player";
import type { Player } from "@/native/player/types";
import type { Diary } from "@/services";

import { showFailure } from "./messages";

const SPEEDS = [1, 1.25, 1.5, 2, 0.75];
const END_SLACK_MS = 250;

export type Playback = ReturnType<typeof createPlayback>;

/** One record's player. The file is opened at the first play, and commands run in the order given. */
export function createPlayback(diary: Diary, recordId: string) {
  const store = createStore(() => ({
    positionMs: 0,
    playing: false,
    speed: 1,
    begun: false,
  }));
  const commands = new Mutex();
  let opened: { player: Player; letGo: () => void } | null = null;

  function unload() {
    opened?.player.close();
    opened?.letGo();
    opened = null;
    store.setState({ playing: false });
  }

  function fail(error: unknown) {
    unload();
    showFailure(error);
  }

  const inTurn = (command: () => unknown) =>
    commands.runExclusive(async () => void (await command())).catch(fail);

  async function load() {
    // Held before the path is read, so that compression cannot swap the file in between.
    const letGo = diary.audio.hold(recordId);
    try {
      const { audioPath } = await diary.records.require(recordId);
      if (!audioPath || !(await diary.files.size(audioPath)))
        throw new DiaryError("record.noAudio");
      const cannotPlay = () => new DiaryError("record.cannotPlay");
      const player = await openPlayer(fileUrl(audioPath), {
        // A status from before a seek would pull the position back.
        onStatus: (status) => store.setState(commands.isLocked() ? {} : status),
        onFailure: () => fail(cannotPlay()),
      }).catch(() => Promise.reject(cannotPlay()));
      player.setSpeed(store.getState().speed);
      return { player, letGo };
    } catch (error) {
      letGo();
      throw error;
    }
  }

  function playFrom(positionMs: number) {
    // Playing would take the audio session from the microphone, and be recorded.
    if (diary.recorder.state().phase !== "idle")
      return showFailure(i18n.t("diary.stillRecording"));
    store.setState({ positionMs, begun: true });
    return inTurn(async () => {
      const { player } = (opened ??= await load());
      await player.seek(positionMs);
      store.setState({ playing: true });
      void player.play().catch(fail);
    });
  }

  const pause = () =>
    inTurn(() => {
      opened?.player.pause();
      store.setState({ playing: false });
    });

  return {
    store,
    playFrom,
    pause,
    /** Goes on from where it is, or from the start once it has reached `durationMs`. */
    play(durationMs: number) {
      const { positionMs } = store.getState();
      return playFrom(positionMs > durationMs - END_SLACK_MS ? 0 : positionMs);
    },
    seek(positionMs: number) {
      store.setState({ positionMs, begun: true });
      return inTurn(() => opened?.player.seek(positionMs));
    },
    nextSpeed() {
      const speed =
        SPEEDS[(SPEEDS.indexOf(store.getState().speed) + 1) % SPEEDS.length];
      store.setState({ speed });
      return inTurn(() => opened?.player.setSpeed(speed));
    },
    /** Frees the file. The position is kept, and playing opens it again. */
    release: () => inTurn(unload),
  };
}
