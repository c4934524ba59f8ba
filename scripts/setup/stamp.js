const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");

const { ROOT } = require("./shell");

/** A value that changes when any of these files changes, comes or goes. */
function stampOf(files) {
  const hash = createHash("sha256");
  for (const file of files) {
    const stats = fs.statSync(path.resolve(ROOT, file), {
      throwIfNoEntry: false,
    });
    hash.update(`${file} ${stats?.size} ${stats?.mtimeMs}\n`);
  }
  return hash.digest("hex").slice(0, 16);
}

module.exports = { stampOf };
