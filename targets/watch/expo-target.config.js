module.exports = (config) => ({
  type: "watch",
  name: "VoiceDiaryWatch",
  displayName: config.name,
  bundleIdentifier: ".watch",
  deploymentTarget: "10.0",
  icon: `../../${config.icon}`,
  frameworks: ["HealthKit", "WatchConnectivity"],
  // For the workout session. No health data is read or written.
  entitlements: { "com.apple.developer.healthkit": true },
});
