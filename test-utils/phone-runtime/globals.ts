// What React Native and Expo add to Hermes, from their own sources. The host provides `print`, `setTimeout` and `clearTimeout`.
const scope = globalThis as Record<string, unknown>;
const later = (task: () => void) => setTimeout(task);

Object.assign(scope, {
  window: scope,
  self: scope,
  global: scope,
  __DEV__: false,
});
scope.HermesInternal ??= {};
scope.process = { env: { NODE_ENV: "production" } };
scope.navigator = { product: "ReactNative" };
scope.console = { log() {}, info() {}, warn() {}, error() {} };
scope.performance = { now: Date.now };
scope.requestIdleCallback = later;
scope.queueMicrotask = (task: () => void) => void Promise.resolve().then(task);
scope.Blob = class {};
Object.assign(scope, require("abort-controller/dist/abort-controller"));
require("expo/virtual/streams");
scope.TextDecoder = require("expo/src/winter/TextDecoder").TextDecoder;
scope.DOMException = require("expo/src/winter/DOMException").DOMException;
Object.assign(scope, require("expo/src/winter/url"));
scope.structuredClone = require("@ungap/structured-clone").default;
// A Hermes that is built for Linux has no Intl.
scope.Intl ??= {
  DateTimeFormat: class {
    format = () => "11/22/2033, GMT+00:00";
  },
};
