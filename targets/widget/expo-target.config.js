module.exports = (config) => ({
  type: "widget",
  name: "VoiceDiaryWidget",
  displayName: config.name,
  bundleIdentifier: ".widget",
  // Widgets have had buttons since iOS 17.
  deploymentTarget: "17.0",
  colors: { $accent: "#4361EE" },
});
