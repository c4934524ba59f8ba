module.exports = (config) => ({
  type: "watch-widget",
  name: "VoiceDiaryComplication",
  displayName: config.name,
  bundleIdentifier: ".watch.complication",
  deploymentTarget: "10.0",
});
