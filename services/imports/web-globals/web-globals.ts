/** Hermes lacks some of what the readers' libraries expect. Everywhere else this does nothing. */
export async function provideWebGlobals() {
  if (!("HermesInternal" in globalThis)) return;
  // The phone's own decoder knows only UTF-8.
  const { TextDecoder } = await import("@exodus/bytes/encoding.js");
  Object.assign(globalThis, { TextDecoder });

  // The rest is for PDF.js.
  require("core-js/es/iterator");
  if (!("transferToFixedLength" in ArrayBuffer.prototype))
    Object.assign(ArrayBuffer.prototype, {
      // It only ever shortens a buffer that it has done with.
      transferToFixedLength(this: ArrayBuffer, length?: number) {
        return this.slice(0, length);
      },
    });
}
