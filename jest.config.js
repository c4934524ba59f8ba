module.exports = {
  testEnvironment: "node",
  testMatch: ["**/*.test.ts", "**/*.e2e.ts"],
  modulePathIgnorePatterns: ["<rootDir>/(dist|.cache|ios|android)/"],
  moduleNameMapper: { "^@/(.*)$": ["<rootDir>/src/$1", "<rootDir>/$1"] },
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
  setupFilesAfterEnv: [
    "<rootDir>/test-utils/jest-setup.js",
    "<rootDir>/e2e/harness/jest-setup.js",
  ],
  testTimeout: 300_000,
};
