const fs = require("node:fs");
const path = require("node:path");

const { QUIETLY, ROOT, say, tool } = require("./shell");
const { stampOf } = require("./stamp");

const WEB_BUILD = path.join(ROOT, "dist/web");
const SOURCES = [
  "{app,assets,modules,public,src}/**/*.*",
  "{app.*,*.config.js,index.*,package.json}",
];

/** Exports the browser build, unless it is newer than every source, and returns its folder. */
function ensureWebBuild() {
  const stamp = stampOf(
    fs
      .globSync(SOURCES, { cwd: ROOT })
      .filter((file) => !/\.test\.tsx?$/.test(file))
      .sort(),
  );
  const stampFile = path.join(WEB_BUILD, `built-${stamp}`);
  if (fs.existsSync(stampFile)) return WEB_BUILD;
  say("Building the app for the browser, which takes a minute or two…");
  process.env.EXPO_OFFLINE = "1";
  tool(
    "expo",
    ["export", "--platform", "web", "--output-dir", WEB_BUILD],
    QUIETLY,
  );
  fs.writeFileSync(stampFile, "");
  return WEB_BUILD;
}

module.exports = { ensureWebBuild };
