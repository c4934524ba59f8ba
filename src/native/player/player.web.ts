import type { OpenPlayer } from "./types";

// Refused for want of a tap, or overtaken by a pause: the player simply stays paused.
const HARMLESS = ["NotAllowedError", "AbortError"];

export const openPlayer: OpenPlayer = async (url, { onStatus, onFailure }) => {
  const audio = new Audio(url);
  await new Promise((resolve, reject) => {
    audio.onloadedmetadata = resolve;
    audio.onerror = reject;
  });
  const report = () =>
    onStatus({ positionMs: audio.currentTime * 1000, playing: !audio.paused });
  Object.assign(audio, {
    ontimeupdate: report,
    onplay: report,
    onpause: report,
    onerror: onFailure,
  });
  return {
    play: () =>
      audio.play().catch((error: DOMException) => {
        if (!HARMLESS.includes(error.name)) throw error;
        report();
      }),
    pause: () => audio.pause(),
    seek: async (ms) => void (audio.currentTime = ms / 1000),
    setSpeed: (speed) => void (audio.playbackRate = speed),
    close() {
      Object.assign(audio, {
        ontimeupdate: null,
        onplay: null,
        onpause: null,
        onerror: null,
      });
      audio.removeAttribute("src");
      audio.load();
    },
  };
};
