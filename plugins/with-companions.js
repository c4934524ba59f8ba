// The watch app, the widgets, the Siri phrase, the launcher shortcut and Health Connect's privacy link. Their sources are in targets/.
const fs = require("node:fs");
const path = require("node:path");

const withAppleTargets = require("@bacons/apple-targets/app.plugin");
const {
  AndroidConfig,
  IOSConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const ROOT = path.join(__dirname, "..");
const target = (...parts) => path.join(ROOT, "targets", ...parts);
const PACKAGE = "app.voicediary.companions";

/** Each language with its texts for native code, under keys such as "launch.record". */
function nativeTexts(groups) {
  return fs
    .globSync("src/localization/*/watch.json", { cwd: ROOT })
    .sort()
    .map((file) => {
      const all = require(path.join(ROOT, file));
      const texts = groups.flatMap((group) =>
        Object.entries(all[group]).map(([name, text]) => [
          `${group}.${name}`,
          text,
        ]),
      );
      return [path.basename(path.dirname(file)), texts];
    });
}

/** Why the watch asks for the microphone, and for a workout session. */
const watchPermissionTexts = ({ locales }) =>
  Object.entries(locales).map(([language, file]) => [
    language,
    Object.entries({
      NSMicrophoneUsageDescription: require(path.join(ROOT, file)).ios
        .NSMicrophoneUsageDescription,
      NSHealthUpdateUsageDescription: require(
        path.join(ROOT, "src/localization", language, "watch.json"),
      ).workout.body,
    }),
  ]);

function writeStringCatalog(table, languages) {
  const strings = {};
  for (const [language, texts] of languages)
    for (const [key, value] of texts) {
      strings[key] ??= { extractionState: "manual", localizations: {} };
      strings[key].localizations[language] = {
        stringUnit: { state: "translated", value },
      };
    }
  fs.writeFileSync(
    target(`${table}.xcstrings`),
    JSON.stringify({ sourceLanguage: "en", strings, version: "1.0" }, null, 2),
  );
}

function withApple(config) {
  config = withDangerousMod(config, [
    "ios",
    (mod) => {
      writeStringCatalog("watch/Texts", nativeTexts(["launch", "wrist"]));
      writeStringCatalog("watch/InfoPlist", watchPermissionTexts(mod));
      writeStringCatalog("complication/Texts", nativeTexts(["launch"]));
      // What is in _shared also belongs to the phone app.
      writeStringCatalog("widget/_shared/Texts", nativeTexts(["launch"]));
      for (const folder of ["widget", "complication"])
        fs.copyFileSync(
          target("StillTimeline.swift"),
          target(folder, "StillTimeline.swift"),
        );
      return mod;
    },
  ]);
  config = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: "DiaryShortcuts.swift",
    contents: fs.readFileSync(target("ios/DiaryShortcuts.swift"), "utf8"),
    overwrite: true,
  });
  // The last to be named is made first, and a complication can only go into a watch app that exists.
  return withAppleTargets(config, { match: "{complication,watch,widget}" });
}

async function writeAndroidFiles(main) {
  const sources = path.join(main, "java", ...PACKAGE.split("."));
  fs.cpSync(target("android/res"), path.join(main, "res"), { recursive: true });
  for (const name of [
    "PrivacyActivity.kt",
    "RecordActivity.kt",
    "RecordWidget.kt",
  ])
    fs.cpSync(target("android", name), path.join(sources, name));
  for (const [language, texts] of nativeTexts(["launch"])) {
    const folder =
      language === "en" ? "values" : `values-b+${language.replace("-", "+")}`;
    const string = texts.map(([key, text]) => ({
      $: { name: key.replace(".", "_") },
      _: text,
    }));
    await XML.writeXMLAsync({
      path: path.join(main, "res", folder, "companions.xml"),
      xml: { resources: { string } },
    });
  }
}

const element = (attributes, children) => ({
  $: Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [
      `android:${name}`,
      value,
    ]),
  ),
  ...children,
});

/** Prebuild may run again on its own output. */
function put(parent, tag, child) {
  const isOther = ({ $ }) => $["android:name"] !== child.$["android:name"];
  parent[tag] = [...(parent[tag] ?? []).filter(isOther), child];
}

/** Up to Android 13 the link goes to the activity, and from 14 on to an alias of it. */
function declarePrivacyLink(application) {
  const name = `${PACKAGE}.PrivacyActivity`;
  const filter = (action, category) => ({
    "intent-filter": [
      {
        action: [element({ name: action })],
        category: category ? [element({ name: category })] : [],
      },
    ],
  });
  put(
    application,
    "activity",
    element(
      { name, exported: "true", theme: "@android:style/Theme.NoDisplay" },
      filter("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE"),
    ),
  );
  put(
    application,
    "activity-alias",
    element(
      {
        name: "ViewPermissionUsageActivity",
        exported: "true",
        targetActivity: name,
        permission: "android.permission.START_VIEW_PERMISSION_USAGE",
      },
      filter(
        "android.intent.action.VIEW_PERMISSION_USAGE",
        "android.intent.category.HEALTH_PERMISSIONS",
      ),
    ),
  );
}

function declareAndroidParts(manifest) {
  const application =
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  declarePrivacyLink(application);
  put(
    application,
    "activity",
    element({
      name: `${PACKAGE}.RecordActivity`,
      exported: "false",
      excludeFromRecents: "true",
      // A shortcut clears its activity's task, which must not be the app's.
      taskAffinity: "",
      theme: "@android:style/Theme.NoDisplay",
    }),
  );
  put(
    application,
    "receiver",
    element(
      {
        name: `${PACKAGE}.RecordWidget`,
        exported: "false",
        label: "@string/launch_record",
      },
      {
        "intent-filter": [
          {
            action: [
              element({ name: "android.appwidget.action.APPWIDGET_UPDATE" }),
            ],
          },
        ],
        "meta-data": [
          element({
            name: "android.appwidget.provider",
            resource: "@xml/record_widget",
          }),
        ],
      },
    ),
  );
  put(
    AndroidConfig.Manifest.getMainActivityOrThrow(manifest),
    "meta-data",
    element({
      name: "android.app.shortcuts",
      resource: "@xml/record_shortcut",
    }),
  );
}

function withAndroid(config) {
  config = withDangerousMod(config, [
    "android",
    async (mod) => {
      await writeAndroidFiles(
        path.join(mod.modRequest.platformProjectRoot, "app/src/main"),
      );
      return mod;
    },
  ]);
  return withAndroidManifest(config, (mod) => {
    declareAndroidParts(mod.modResults);
    return mod;
  });
}

module.exports = (config) => withApple(withAndroid(config));
