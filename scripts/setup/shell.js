const { spawnSync } = require("node:child_process");
const os = require("node:os");
const path = require("node:path");

const ROOT = path.resolve(__dirname, "../..");

/** Downloads that several checkouts can share, and that can be fetched again. */
const USER_CACHE = path.join(
  process.env.XDG_CACHE_HOME || path.join(os.homedir(), ".cache"),
  "voice-diary",
);

/** Set-up talks on standard error, since standard output may be someone's JSON. */
const say = (line) => console.error(line);
const TO_STDERR = { stdio: ["ignore", 2, 2] };

function run(command, args, options) {
  const { error, status, signal } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    ...options,
  });
  if (status === 0) return;
  const name = path.basename(command === process.execPath ? args[0] : command);
  throw new Error(
    `${name} failed: ${error?.message ?? signal ?? `exit status ${status}`}`,
  );
}

/** Runs a command from node_modules/.bin. */
const tool = (name, args, options) =>
  run(path.join(ROOT, "node_modules/.bin", name), args, {
    env: { EXPO_NO_TELEMETRY: "1", ...process.env },
    ...options,
  });

const npm = (args, options) =>
  run(
    "npm",
    [
      ...args,
      "--ignore-scripts",
      "--no-audit",
      "--no-fund",
      "--loglevel=error",
    ],
    { ...TO_STDERR, ...options },
  );

module.exports = { ROOT, TO_STDERR, USER_CACHE, npm, run, say, tool };
