// Looked up late, so that test files that open no diary do not load every service.
afterAll(() => globalThis.cleanUpTestDiaries?.());

// ONNX Runtime checks the arrays that its native code makes against this class, so it must be Node's own.
globalThis.Float32Array = require("node:vm").runInThisContext("Float32Array");

// Node can `require` an ES module, and jest cannot.
jest.mock("@/node_modules/eld/src/entries/static.extrasmall.js", () =>
  process.getBuiltinModule("module").createRequire(__filename)(
    "../node_modules/eld/src/entries/static.extrasmall.js",
  ),
);
