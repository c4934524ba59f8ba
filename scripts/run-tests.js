const { spawnSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { ROOT } = require("./setup/shell");

const RESULTS = path.join(ROOT, ".cache/test-results.json");
const WORKER_BYTES = 3 * 2 ** 30;

function runJest(args, workers) {
  fs.rmSync(RESULTS, { force: true });
  fs.mkdirSync(path.dirname(RESULTS), { recursive: true });
  const options = [
    `--maxWorkers=${workers}`,
    "--passWithNoTests",
    // With one worker the tests run in jest's own process, which the engines' threads would keep alive.
    "--forceExit",
    "--json",
    `--outputFile=${RESULTS}`,
  ];
  const { status } = spawnSync(
    "npm",
    ["run", "-s", "jest", "--", ...args, ...options],
    {
      cwd: ROOT,
      stdio: ["ignore", "inherit", "inherit"],
      env: { VOICE_DIARY_THREADS: workers > 1 ? "1" : "2", ...process.env },
    },
  );
  if (!fs.existsSync(RESULTS)) return { passed: 0, failed: 1, skipped: 0 };
  const results = JSON.parse(fs.readFileSync(RESULTS, "utf8"));
  const failed = results.numFailedTests + results.numRuntimeErrorTestSuites;
  return {
    passed: results.numPassedTests,
    failed: failed || Number(status !== 0),
    skipped: results.numPendingTests + results.numTodoTests,
  };
}

/** Runs the unit tests and then the journeys, or only what `args` asks jest for. */
function runTests(args) {
  const cores = Math.min(os.availableParallelism(), 8);
  const workers = Math.max(
    1,
    Math.min(cores, Math.floor(os.totalmem() / WORKER_BYTES)),
  );
  // A journey keeps two cores busy, and Chromium's microphone glitches under load.
  const runs = args.length
    ? [runJest(args, Math.ceil(workers / 2))]
    : [
        runJest([String.raw`\.test\.ts$`], workers),
        runJest([String.raw`\.e2e\.ts$`], Math.ceil(workers / 2)),
      ];
  const total = (key) => runs.reduce((sum, run) => sum + run[key], 0);
  console.log(
    `${total("passed")} passed, ${total("failed")} failed, ${total("skipped")} skipped`,
  );
  if (total("failed") || !total("passed")) process.exitCode = 1;
}

module.exports = { runTests };
