import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

import { expo } from "@/app.json";
import eas from "@/eas.json";
import { INTERFACE_LANGUAGE_CODES } from "@/constants";
import { xcodeFault } from "@/scripts/setup/xcode";
import { SHIPPED_PACKAGES } from "@/scripts/shipped-packages";
import { temporaryFolder } from "@/test-utils/test-diary";

const ROOT = path.join(__dirname, "..");
const ANDROID = "android/app/src/main";
const copy = temporaryFolder();
const read = (file) => fs.readFileSync(path.resolve(copy, file), "utf8");
const readPlist = (file) => plist.parse(read(file));
let manifest, targets;

beforeAll(async () => {
  for (const name of [
    "app.json",
    "package.json",
    "assets/images",
    "src/localization",
    "modules",
    "plugins",
    "targets",
  ])
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), {
      recursive: true,
    });
  fs.symlinkSync(
    path.join(ROOT, "node_modules"),
    path.join(copy, "node_modules"),
  );
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "prebuild", "--no-install"],
    {
      cwd: copy,
      env: {
        ...process.env,
        NODE_ENV: "development",
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      stdio: "pipe",
    },
  );
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(copy, ANDROID, "AndroidManifest.xml"),
  ));
  const project = XcodeProject.open(
    path.join(copy, "ios/VoiceDiary.xcodeproj/project.pbxproj"),
  );
  targets = Object.fromEntries(
    project.rootObject.props.targets.map((target) => [
      target.props.name,
      target,
    ]),
  );
});

const settingOf = (target, name) =>
  targets[target].getDefaultConfiguration().props.buildSettings[name];
const filesOf = (target, phase) =>
  targets[target].props.buildPhases
    .filter(({ isa }) => isa === phase)
    .flatMap(({ props }) =>
      props.files.map((file) => path.basename(file.props.fileRef.props.path)),
    )
    .sort();
const entitlementsOf = (target) =>
  readPlist(`ios/${settingOf(target, "CODE_SIGN_ENTITLEMENTS")}`);

test("the phone app embeds the watch app, the widget and the share sheet, and the watch app its complication", () => {
  expect(filesOf("VoiceDiary", "PBXCopyFilesBuildPhase")).toEqual([
    "VoiceDiaryWatch.app",
    "VoiceDiaryWidget.appex",
    "expo-sharing-extension.appex",
  ]);
  expect(filesOf("VoiceDiaryWatch", "PBXCopyFilesBuildPhase")).toEqual([
    "VoiceDiaryComplication.appex",
  ]);
  expect(
    settingOf(
      "VoiceDiaryWatch",
      "INFOPLIST_KEY_WKCompanionAppBundleIdentifier",
    ),
  ).toBe("app.voicediary");
  expect(settingOf("VoiceDiaryComplication", "PRODUCT_BUNDLE_IDENTIFIER")).toBe(
    `${settingOf("VoiceDiaryWatch", "PRODUCT_BUNDLE_IDENTIFIER")}.complication`,
  );
});

test("the phone app holds the Siri phrase and the intent that the widget runs", () => {
  expect(filesOf("VoiceDiary", "PBXSourcesBuildPhase")).toContain(
    "DiaryShortcuts.swift",
  );
  const [{ props }] =
    targets.VoiceDiaryWidget.props.fileSystemSynchronizedGroups;
  const shared = props.exceptions.find(
    (set) => set.props.target === targets.VoiceDiary,
  );
  expect(shared.props.membershipExceptions).toEqual([
    "_shared/RecordIntent.swift",
    "_shared/Texts.xcstrings",
  ]);
});

test("iOS gets no entitlement for iCloud or push, and files stay writable under the lock screen", () => {
  expect(entitlementsOf("VoiceDiary")).toEqual({
    "com.apple.developer.default-data-protection":
      "NSFileProtectionCompleteUntilFirstUserAuthentication",
    "com.apple.developer.healthkit": true,
    "com.apple.developer.kernel.extended-virtual-addressing": true,
    "com.apple.developer.kernel.increased-memory-limit": true,
    "com.apple.security.application-groups": ["group.app.voicediary"],
  });
  expect(entitlementsOf("VoiceDiaryWatch")).toEqual({
    "com.apple.developer.healthkit": true,
  });
});

test("the phone and the watch may record in the background, and ask only for what they use", () => {
  const [phone, watch] = [
    "ios/VoiceDiary/Info.plist",
    "targets/watch/Info.plist",
  ].map(readPlist);
  expect(phone.UIBackgroundModes.sort()).toEqual([
    "audio",
    "fetch",
    "processing",
  ]);
  expect(watch).toMatchObject({
    UIBackgroundModes: ["audio"],
    WKBackgroundModes: ["workout-processing"],
  });
  // A scheme would let a link start the watch's recorder.
  expect(watch.CFBundleURLTypes).toBeUndefined();
  // The local network is for Expo's development client.
  expect(
    Object.keys(phone)
      .flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [])
      .sort(),
  ).toEqual([
    "Camera",
    "FaceID",
    "HealthShare",
    "HealthUpdate",
    "LocalNetwork",
    "LocationWhenInUse",
    "Microphone",
    "PhotoLibrary",
  ]);
  const service = manifest.application[0].service.find(({ $ }) =>
    $["android:name"].includes("notifee"),
  );
  expect(service.$["android:foregroundServiceType"]).toContain("microphone");
});

test("the watch's and the shortcuts' texts come in every interface language", () => {
  const { strings } = JSON.parse(read("targets/watch/Texts.xcstrings"));
  expect(strings["wrist.unreachable"].localizations.en.stringUnit.value).toBe(
    "Can't reach phone — check Bluetooth",
  );
  for (const { localizations } of Object.values(strings))
    expect(new Set(Object.keys(localizations))).toEqual(
      new Set(INTERFACE_LANGUAGE_CODES),
    );
  expect(read(`${ANDROID}/res/values-b+zh+Hant/companions.xml`)).toContain(
    "開始錄音",
  );
});

test("Android's permissions, with those that the libraries bring, are exactly the allow-list in app.json", () => {
  const libraries = [
    ...SHIPPED_PACKAGES.map((name) => `node_modules/${name}`),
    ...fs.globSync("modules/*", { cwd: copy }),
  ];
  const brought = libraries
    .map((folder) =>
      path.join(copy, folder, "android/src/main/AndroidManifest.xml"),
    )
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => [
      ...read(file)
        .replace(/<!--.*?-->/gs, "")
        .matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
  const granted = new Set([
    ...brought,
    ...manifest["uses-permission"].map(({ $ }) => $["android:name"]),
  ]);
  for (const { $ } of manifest["uses-permission"])
    if ($["tools:node"] === "remove") granted.delete($["android:name"]);
  expect(brought).toContain("android.permission.RECORD_AUDIO");
  expect(granted).toEqual(new Set(expo.android.permissions));
});

test("Android backs nothing up to the cloud, and moves only the diary from phone to phone", () => {
  const rules = manifest.application[0].$[
    "android:dataExtractionRules"
  ].replace("@", "");
  const [cloud, transfer] = read(`${ANDROID}/res/${rules}.xml`).split(
    "</cloud-backup>",
  );
  for (const domain of ["root", "file", "database", "sharedpref"])
    expect(cloud).toContain(`<exclude domain="${domain}" path="." />`);
  expect(cloud).not.toContain("<include");
  expect(transfer.match(/<include .*/g)).toEqual([
    '<include domain="file" path="diary" />',
  ]);
});

test("Android has the widget and the shortcut, and no other app can start their recording", () => {
  const [{ activity, receiver }] = manifest.application;
  const exported = activity.filter(
    ({ $ }) => $["android:exported"] !== "false",
  );
  expect(exported.map(({ $ }) => $["android:name"])).toEqual([
    ".MainActivity",
    "app.voicediary.companions.PrivacyActivity",
  ]);
  expect(exported[0]["meta-data"][0].$["android:resource"]).toBe(
    "@xml/record_shortcut",
  );
  const [, shortcutClass] = /targetClass="([^"]+)"/.exec(
    read(`${ANDROID}/res/xml/record_shortcut.xml`),
  );
  expect(activity.map(({ $ }) => $["android:name"])).toContain(shortcutClass);
  for (const name of [shortcutClass, receiver[0].$["android:name"]]) {
    expect(name.startsWith(`${expo.android.package}.`)).toBe(true);
    expect(read(`${ANDROID}/java/${name.replaceAll(".", "/")}.kt`)).toContain(
      `class ${name.split(".").at(-1)} `,
    );
  }
});

test("Health Connect's privacy link leads to the health screen on every Android", () => {
  const [application] = manifest.application;
  const opener = application.activity.filter((activity) =>
    JSON.stringify(activity).includes("SHOW_PERMISSIONS_RATIONALE"),
  );
  const [name] = opener.map(({ $ }) => $["android:name"]);
  expect(opener).toHaveLength(1);
  expect(application["activity-alias"][0].$["android:targetActivity"]).toBe(
    name,
  );
  expect(read(`${ANDROID}/java/${name.replaceAll(".", "/")}.kt`)).toContain(
    `"${expo.scheme}://settings/health"`,
  );
  // Android wants an alias after its activity.
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toMatch(
    /PrivacyActivity[^]*<activity-alias/,
  );
});

test.each([
  ["Xcode 26.4\nBuild version 17E192", null],
  ["Xcode 26.10.1", null],
  ["Xcode 27.0", expect.stringContaining("crash at launch")],
  ["Xcode 26.3", expect.stringContaining("not supported")],
  ["", expect.stringContaining("not found")],
])("the iOS build checks %j", (version, fault) =>
  expect(xcodeFault(version)).toEqual(fault),
);

test("EAS builds with an Xcode that the app can launch from", () => {
  const [, version] = /xcode-(.+)/.exec(eas.build.base.ios.image);
  expect(xcodeFault(`Xcode ${version}`)).toBeNull();
});

test.each(["ios", "android"])(
  "the engines are linked into the %s app",
  (platform) => {
    const autolinking =
      "node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js";
    const linked = execFileSync(
      process.execPath,
      [autolinking, "react-native-config", "--json", "--platform", platform],
      { cwd: ROOT },
    );
    const names = Object.keys(JSON.parse(linked).dependencies);
    expect(names).toEqual(
      expect.arrayContaining(["llama.rn", "@siteed/sherpa-onnx.rn"]),
    );
    // Its Android module is an unfinished template that does not compile.
    expect(names.includes("react-native-watch-connectivity")).toBe(
      platform === "ios",
    );
  },
);
