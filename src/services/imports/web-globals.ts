/** Hermes lacks some of what the readers' libraries expect. Everywhere else this does nothing. */
export async function provideWebGlobals() {
  if (!("HermesInternal" in globalThis)) return;
  // The phone's own decoder knows only UTF-8.
  const { TextDecoder } = await import("@exodus/bytes/encoding.js");
  Object.assign(globalThis, { TextDecoder });

  // The rest is for PDF.js.
  require("core-js/modules/es.iterator.constructor.js");
  require("core-js/modules/es.iterator.every.js");
  require("core-js/modules/es.iterator.filter.js");
  require("core-js/modules/es.iterator.find.js");
  require("core-js/modules/es.iterator.flat-map.js");
  require("core-js/modules/es.iterator.for-each.js");
  require("core-js/modules/es.iterator.map.js");
  require("core-js/modules/es.iterator.reduce.js");
  require("core-js/modules/es.iterator.some.js");
  require("core-js/modules/es.iterator.take.js");
  require("core-js/modules/es.iterator.to-array.js");
  if (!("transferToFixedLength" in ArrayBuffer.prototype))
    Object.assign(ArrayBuffer.prototype, {
      // It only ever shortens a buffer that it has done with.
      transferToFixedLength(this: ArrayBuffer, length?: number) {
        return this.slice(0, length);
      },
    });
}
