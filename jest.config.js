module.exports = {
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  modulePathIgnorePatterns: ["<rootDir>/(dist|.cache|ios|android)/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transform: {
    "\\.tsx?$": [
      "@swc/jest",
      {
        jsc: { target: "es2022", parser: { syntax: "typescript" } },
        // node-llama-cpp can only be loaded by a real import().
        module: { type: "commonjs", ignoreDynamic: true },
      },
    ],
  },
  // Without this, every Math call in a sample loop crosses the sandbox.
  sandboxInjectedGlobals: ["Math"],
  setupFilesAfterEnv: ["<rootDir>/test-utils/jest-setup.js"],
  testTimeout: 120_000,
};
