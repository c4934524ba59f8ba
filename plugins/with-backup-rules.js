// Keeps the diary out of Android's cloud backup, and lets it move to a new phone directly.
const fs = require("node:fs");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      fs.cpSync(
        path.join(__dirname, "backup-rules"),
        path.join(mod.modRequest.platformProjectRoot, "app/src/main/res"),
        { recursive: true },
      );
      return mod;
    },
  ]);

module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$,
      {
        "android:fullBackupContent": "@xml/backup_rules",
        "android:dataExtractionRules": "@xml/data_extraction_rules",
      },
    );
    return mod;
  });
