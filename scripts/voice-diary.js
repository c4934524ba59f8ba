#!/usr/bin/env node
// The installed command. Installers ignore overrides and dev dependencies, which pin the engines, and may leave
// the package read-only. So it runs from a copy in the user's cache, set up exactly as a checkout is.
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");

const { ROOT, USER_CACHE, say } = require("./setup/shell");
const { stampOf } = require("./setup/stamp");

function workingCopy() {
  if (!ROOT.split(path.sep).includes("node_modules")) return ROOT;
  const name = createHash("sha256").update(ROOT).digest("hex").slice(0, 12);
  const copy = path.join(USER_CACHE, `app-${name}`);
  const stampFile = path.join(copy, `copied-${stampOf(["package.json"])}`);
  if (fs.existsSync(stampFile)) return copy;

  say(`Setting up in ${copy}, once for this version…`);
  fs.mkdirSync(copy, { recursive: true });
  const ownFiles = (folder) =>
    fs.readdirSync(folder).filter((entry) => entry !== "node_modules");
  for (const entry of ownFiles(copy))
    fs.rmSync(path.join(copy, entry), { recursive: true });
  for (const entry of ownFiles(ROOT))
    fs.cpSync(path.join(ROOT, entry), path.join(copy, entry), {
      recursive: true,
    });
  fs.writeFileSync(stampFile, "");
  return copy;
}

require(path.join(workingCopy(), "scripts/run.js")).runTask(
  "diary",
  process.argv.slice(2),
);
