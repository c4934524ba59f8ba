/** Hermes lacks some of what the readers' libraries expect. Everywhere else this does nothing. */
export async function provideWebGlobals() {
  if (!("HermesInternal" in globalThis)) return;
  // The phone's own decoder knows no Chinese, Japanese or Korean encoding.
  const { TextDecoder } = await import("@exodus/bytes/encoding.js");
  Object.assign(globalThis, { TextDecoder });
}
