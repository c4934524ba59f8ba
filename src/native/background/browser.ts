import type { Background } from "./types";

/** A hidden tab keeps running, but a closed one does not, so closing it during a recording asks first. */
export const createBrowserBackground = (): Background => ({
  async announce(activity) {
    window.onbeforeunload =
      activity?.kind === "recording" ? (event) => event.preventDefault() : null;
  },
  onGrantedTime: () => {},
});
