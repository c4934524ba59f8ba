const { spawnSync } = require("node:child_process");

/** Why the app cannot be built with the Xcode that printed `version`, or null when it can. */
function xcodeFault(version) {
  const [, major, minor] = /^Xcode (\d+)\.(\d+)/m.exec(version) ?? [];
  if (!major)
    return "Xcode was not found. The iOS app needs a Mac with Xcode 26.4 or a later 26.";
  if (major === "26" && Number(minor) >= 4) return null;
  const cause =
    Number(major) > 26
      ? "the app would crash at launch, since it has no scene manifest, and with one it could not work in the background"
      : "Expo 57 is not supported";
  return `With Xcode ${major}.${minor} ${cause}. Install Xcode 26.4 or a later 26, and name it in DEVELOPER_DIR.`;
}

function requireXcode() {
  const { stdout } = spawnSync("xcodebuild", ["-version"], {
    encoding: "utf8",
  });
  const fault = xcodeFault(stdout ?? "");
  if (fault) throw new Error(fault);
}

module.exports = { requireXcode, xcodeFault };
