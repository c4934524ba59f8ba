const { spawnSync } = require("node:child_process");
const { enableCompileCache } = require("node:module");
const path = require("node:path");

const { checkBundles } = require("./check-bundles");
const { runTests } = require("./run-tests");
const { bundled } = require("./setup/bundle");
const { applyPatches } = require("./setup/dependencies");
const { ROOT, run, say, tool } = require("./setup/shell");
const { ensureWebBuild } = require("./setup/web-build");
const { requireXcode } = require("./setup/xcode");

const node = (...args) => run(process.execPath, args);

function requireFfmpeg() {
  if (spawnSync("ffmpeg", ["-version"], { stdio: "ignore" }).status !== 0)
    throw new Error(
      "ffmpeg is not installed, and a computer needs it to read and compress audio. Install it, as with `apt install ffmpeg` or `brew install ffmpeg`.",
    );
}

async function diary(args) {
  enableCompileCache(path.join(ROOT, ".cache/compiled"));
  // npm moves into the checkout, but paths on the command line start where the user stands.
  if (process.env.npm_package_json === path.join(ROOT, "package.json"))
    process.chdir(process.env.INIT_CWD);
  const { main } = require(
    await bundled(path.join(ROOT, "desktop/cli/main.ts")),
  );
  await main(args, function buildApp() {
    requireFfmpeg();
    return ensureWebBuild();
  });
}

// The vendors' install scripts fetch the engines' phone binaries.
function runOnPhone(platform, args) {
  if (platform === "ios") requireXcode();
  const sherpa = "node_modules/@siteed/sherpa-onnx.rn";
  node("node_modules/llama.rn/install/download-native-artifacts.js");
  node(`${sherpa}/install.js`);
  require(
    path.join(ROOT, sherpa, "scripts/sherpa-prebuilt-contract.js"),
  ).validateOrThrow(path.join(ROOT, sherpa));
  applyPatches();
  tool("expo", [`run:${platform}`, ...args]);
}

module.exports = {
  diary,
  start: (args) => diary(["app", ...args]),
  test(args) {
    requireFfmpeg();
    applyPatches();
    ensureWebBuild();
    say("Getting the test models, if they are not cached…");
    tool("tsx", ["scripts/get-test-models.ts"]);
    runTests(args);
  },
  bench: (args) => tool("tsx", ["bench/run.ts", ...args]),
  lint: (args) => tool("eslint", ["--max-warnings=0", ...args]),
  typecheck: (args) => tool("tsc", ["--noEmit", ...args]),
  unused: (args) => tool("knip", args),
  bundles: checkBundles,
  ios: (args) => runOnPhone("ios", args),
  android: (args) => runOnPhone("android", args),
};
