// Looked up late, so that test files that open no diary do not load every service.
afterAll(() => globalThis.cleanUpTestDiaries?.());

// ONNX Runtime checks the arrays that its native code makes against this class, so it must be Node's own.
globalThis.Float32Array = require("node:vm").runInThisContext("Float32Array");

// Node can `require` an ES module, and jest cannot.
const nodeRequire = process
  .getBuiltinModule("module")
  .createRequire(__filename);
for (const name of [
  "../node_modules/eld/src/languageDetector.js",
  "../node_modules/eld/src/ngrams/extrasmall.js",
  "client-zip",
  ...["en-US", "es-ES", "fr-FR", "de-DE", "pt-PT", "it-IT"].map(
    (tag) => `n2words/${tag}`,
  ),
])
  jest.doMock(name, () => nodeRequire(name));
