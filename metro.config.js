const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
const ownFile = (pattern) =>
  new RegExp(`^${escaped(__dirname + path.sep)}(?:${pattern})`);

config.resolver.assetExts.push("onnx", "bin", "txt");

// No bundle can reach the computer's side of the app, or the tests.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ownFile(
    String.raw`(\.cache|\.git|dist|desktop|e2e|bench|scripts|test-utils)[\\/]`,
  ),
  ownFile(String.raw`src[\\/]native[\\/](.*[\\/])?node(-[\w-]+)?\.ts$`),
  ownFile(String.raw`(?!node_modules).*\.test\.tsx?$`),
];

// The web builds of these fetch code from a CDN. The browser uses the computer's engines.
const PHONE_ONLY = /^(@siteed\/|llama\.rn|expo-sqlite)/;

config.resolver.resolveRequest = (context, name, platform) => {
  if (platform === "web" && PHONE_ONLY.test(name))
    throw new Error(
      `${context.originModulePath} imports ${name}, which must stay out of the web bundle`,
    );
  // Its other builds import Node's zlib.
  if (name === "jschardet")
    return {
      type: "sourceFile",
      filePath: path.join(
        __dirname,
        "node_modules/jschardet/dist/jschardet.esm.min.js",
      ),
    };
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
