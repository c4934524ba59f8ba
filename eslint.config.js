const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

// Top down. A folder may import those on its own line and below.
const LAYERS = [
  ["bench", "e2e", "test-utils"],
  ["desktop"],
  ["app"],
  ["src/components"],
  ["src/hooks"],
  ["src/stores"],
  ["src/services"],
  ["src/native"],
  ["src/models", "src/theme", "src/localization", "src/constants", "src/utils"],
];

// The groups of services, top down in the same way.
const SERVICE_GROUPS = [
  ["extras"],
  ["backup"],
  ["imports", "library"],
  ["recall"],
  ["summaries"],
  ["translation"],
  ["transcripts"],
  ["recording"],
  ["pipeline"],
  ["ai"],
  ["network"],
  ["database"],
  ["text"],
].map((groups) => groups.map((group) => `src/services/${group}`));

const onlyDownward = (layers) =>
  layers.slice(1).map((layer, above) => ({
    target: layer,
    from: layers.slice(0, above + 1).flat(),
    message: "Imports run only downward: see docs/architecture.md.",
  }));

const TESTS = ["**/*.test.{ts,tsx}", "**/*.e2e.ts"];
const ON_PHONE = LAYERS.slice(2)
  .flat()
  .map((folder) => `${folder}/**/*.{ts,tsx}`);
const OFF_PHONE = [
  ...TESTS,
  "src/native/**/{node,node-*,browser,browser-*}.ts",
  "**/*.web.{ts,tsx}",
];

const NOT_IN_HERMES = "Hermes, the phone's JavaScript engine, lacks it.";
const notInHermes = (rule) => ({ ...rule, message: NOT_IN_HERMES });
const ONE_WAY_OUT = "Every request goes through services/network.";

const NETWORK_GLOBALS = [
  "fetch",
  "XMLHttpRequest",
  "WebSocket",
  "EventSource",
].map((name) => ({ name, message: ONE_WAY_OUT }));
const HERMES_GLOBALS = [
  "WebAssembly",
  "Worker",
  "crypto",
  "Buffer",
  "DOMParser",
  "DecompressionStream",
  "CompressionStream",
].map((name) => notInHermes({ name }));
const HERMES_PROPERTIES = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  ...["Segmenter", "RelativeTimeFormat", "DisplayNames", "ListFormat"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map(notInHermes);

const PHONE_SYNTAX = [
  notInHermes({ selector: "Literal[regex.flags=/v/]" }),
  {
    selector:
      "VariableDeclarator[id.type='ArrayPattern'][init.type='ArrayExpression']:not(:has(SpreadElement))",
    message: "Declare each value by itself.",
  },
  {
    selector:
      "CallExpression[callee.property.name='catch'] > ArrowFunctionExpression[body.body.length=0]",
    message: "No failure is swallowed: use logged().",
  },
];
const OWNED = "(records|segments|speakers)";
const OWNED_SQL = `/(UPDATE|INTO|DELETE FROM) ${OWNED}\\b/`;
const OWNED_WRITES = [
  `Literal[value=${OWNED_SQL}]`,
  `TemplateElement[value.raw=${OWNED_SQL}]`,
  `MemberExpression[object.name=/^${OWNED}Table$/][property.name=/^(insert|update|remove)$/]`,
  "MemberExpression[property.name='write']:matches([object.name='database'], [object.property.name='database'])",
].map((selector) => ({
  selector,
  message: "Commit the writes that services/database offers.",
}));

const NODE_IMPORTS = { regex: "^node:", message: "A phone has no Node." };
const FETCH_IMPORTS = { regex: "^expo/fetch$", message: ONE_WAY_OUT };
const DEVICE_IMPORTS = {
  regex: String.raw`^(react|expo|@siteed/|llama\.rn)|^@/native/(.+/(phone|node|browser)|(open|node)-device)$`,
  message: "Services get the device passed in.",
};
const banImports = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns }],
});

module.exports = defineConfig([
  {
    ignores: [
      "dist/",
      ".cache/",
      ".expo/",
      "ios/",
      "android/",
      "expo-env.d.ts",
    ],
  },
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [
            "builtin",
            "external",
            "internal",
            "parent",
            "sibling",
            "index",
          ],
          "newlines-between": "always",
        },
      ],
      // TypeScript checks these, and far sooner.
      "import/namespace": "off",
      "import/export": "off",
      "import/named": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      // Heavy libraries are required when first needed, which keeps launch quick.
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        {
          argsIgnorePattern: "^_",
          varsIgnorePattern: "^_",
          ignoreRestSiblings: true,
        },
      ],
    },
  },
  {
    files: ["**/*.js", ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...onlyDownward(LAYERS),
            ...onlyDownward(SERVICE_GROUPS),
            {
              target: "src/services/!(database)/**",
              from: "src/services/database/migrations",
              message: "A migration is frozen, so nothing may build on it.",
            },
          ],
        },
      ],
    },
  },
  {
    files: [...ON_PHONE, "desktop/**/*.ts"],
    ignores: [...TESTS, "src/native/{http,bridge}/**"],
    rules: { "no-restricted-globals": ["error", ...NETWORK_GLOBALS] },
  },
  {
    files: ON_PHONE,
    ignores: OFF_PHONE,
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", ...NETWORK_GLOBALS, ...HERMES_GLOBALS],
      "no-restricted-properties": ["error", ...HERMES_PROPERTIES],
      "no-restricted-syntax": ["error", ...PHONE_SYNTAX],
      ...banImports(NODE_IMPORTS, FETCH_IMPORTS),
    },
  },
  {
    files: ON_PHONE,
    ignores: [...OFF_PHONE, "src/services/database/**"],
    rules: {
      "no-restricted-syntax": ["error", ...PHONE_SYNTAX, ...OWNED_WRITES],
    },
  },
  {
    files: ["src/native/http/**"],
    ignores: OFF_PHONE,
    rules: {
      "no-restricted-globals": ["error", ...HERMES_GLOBALS],
      ...banImports(NODE_IMPORTS),
    },
  },
  {
    files: ["src/services/**/*.ts"],
    ignores: TESTS,
    rules: banImports(NODE_IMPORTS, DEVICE_IMPORTS),
  },
]);
