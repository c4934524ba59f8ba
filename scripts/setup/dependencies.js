const fs = require("node:fs");
const path = require("node:path");

const { QUIETLY, ROOT, npm, say, tool } = require("./shell");

const MODULES = path.join(ROOT, "node_modules");

const manifestIn = (folder) =>
  JSON.parse(fs.readFileSync(path.join(folder, "package.json"), "utf8"));

function isInstalled([name, version]) {
  const folder = path.join(MODULES, name);
  return (
    fs.existsSync(path.join(folder, "package.json")) &&
    manifestIn(folder).version === version
  );
}

// .npmrc turns install scripts off, so no postinstall hook can do this.
const applyPatches = () => tool("patch-package", ["--error-on-fail"], QUIETLY);

function ensureDependencies() {
  const { dependencies, devDependencies } = manifestIn(ROOT);
  if (
    Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled)
  )
    return;
  say("Installing dependencies…");
  npm(["install", "--no-save", "--include=dev", "--include=optional"]);
  applyPatches();
}

module.exports = { applyPatches, ensureDependencies };
