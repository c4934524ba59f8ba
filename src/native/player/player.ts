import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { OpenPlayer, Player } from "./types";

export const openPlayer: OpenPlayer = (url, { onStatus, onFailure }) =>
  new Promise((resolve, reject) => {
    // Without keepAudioSessionActive, pausing would end the iOS session under a recording that has just begun.
    const native = createAudioPlayer(
      { uri: url },
      { updateInterval: 200, keepAudioSessionActive: true },
    );
    native.shouldCorrectPitch = true;
    let loaded = false;
    let shouldPlay = false;

    const updates = native.addListener("playbackStatusUpdate", (status) => {
      if (status.error) {
        if (loaded) return onFailure();
        player.close();
        return reject(new Error(status.error));
      }
      if (status.isLoaded) becomeLoaded();
      // Android's player would start again at the next seek.
      if (status.didJustFinish) native.pause();
      if (loaded)
        onStatus({
          positionMs: status.currentTime * 1000,
          playing: status.playing && !status.didJustFinish,
        });
    });

    const player: Player = {
      async play() {
        shouldPlay = true;
        // The recorder leaves the session set up for capture.
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: "doNotMix",
        });
        // It may have been paused or released meanwhile.
        if (shouldPlay) native.play();
      },
      pause() {
        shouldPlay = false;
        native.pause();
      },
      seek: (ms) => native.seekTo(ms / 1000, 0, 0),
      setSpeed: (speed) => native.setPlaybackRate(speed, "high"),
      close() {
        updates.remove();
        player.pause();
        native.remove();
        native.release();
      },
    };

    function becomeLoaded() {
      loaded = true;
      resolve(player);
    }
    if (native.isLoaded) becomeLoaded();
  });
