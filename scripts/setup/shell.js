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

/** Shows what the command said only if it fails. */
const QUIETLY = { stdio: ["ignore", "pipe", "pipe"], maxBuffer: 2 ** 28 };

function run(command, args, options) {
  const { error, status, signal, stdout, stderr } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    ...options,
  });
  if (status === 0) return;
  for (const held of [stdout, stderr]) if (held) process.stderr.write(held);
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
    { stdio: ["ignore", 2, 2], ...options },
  );

module.exports = { QUIETLY, ROOT, USER_CACHE, npm, run, say, tool };
