import { NEVER_SUSPENDED } from "./computer";
import { keepScreenOn } from "./screen";
import type { Background } from "./types";

/** A hidden tab keeps running, but a closed one does not, so closing it during a recording asks first. */
export const createBrowserBackground = (): Background => ({
  ...NEVER_SUSPENDED,
  keepScreenOn,
  async keepAlive(activity) {
    window.onbeforeunload =
      activity?.kind === "recording" ? (event) => event.preventDefault() : null;
  },
});
