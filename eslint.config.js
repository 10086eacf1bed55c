const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "e2e/**"];

/** A directory of src/ can import from its own layer and from the layers after it. */
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks", "context"],
  ["store", "db", "documents", "services"],
  ["constants", "i18n", "types"],
  ["domain"],
  ["lib"],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "Imports must follow the order of LAYERS in eslint.config.js.",
}));

const MISSING_ON_HERMES = "Node has this, but Hermes does not.";

const missingStaticMembers = {
  Object: ["groupBy"],
  Map: ["groupBy"],
  Array: ["fromAsync"],
  Intl: ["supportedValuesOf", "DisplayNames", "RelativeTimeFormat", "ListFormat", "Segmenter"],
};

const hermesRules = {
  "no-restricted-globals": [
    "error",
    ...["Temporal", "FinalizationRegistry", "Iterator"].map((name) => ({
      name,
      message: MISSING_ON_HERMES,
    })),
    { name: "parseFloat", message: "Use parseDecimal." },
    { name: "fetch", message: "The app has no network code." },
  ],
  "no-restricted-properties": [
    "error",
    ...Object.entries(missingStaticMembers).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: MISSING_ON_HERMES })),
    ),
    ...["toSorted", "formatToParts"].map((property) => ({ property, message: MISSING_ON_HERMES })),
    ...["toLocaleString", "toLocaleDateString", "localeCompare"].map((property) => ({
      property,
      message: "Hermes constructs a native formatter on every call. Use a cached one.",
    })),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector:
        "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])",
      message: "Hermes has no iterator helpers. Spread the iterator into an array.",
    },
    {
      selector:
        "Property[key.name=/^(signDisplay|notation|roundingMode|roundingIncrement|trailingZeroDisplay)$/]",
      message: "Intl.NumberFormat on Hermes ignores or misreads this option.",
    },
  ],
};

const packageRootImports = ["date-fns", "@expo/vector-icons", "@expo-google-fonts/inter"].map(
  (name) => ({ name, message: "The package root bundles everything. Import one module." }),
);

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "coverage"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      curly: ["error", "multi-line"],
      "import/no-unresolved": ["error", { ignore: ["^@tests/"] }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "{@,@tests}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
          named: { enabled: true, types: "types-last" },
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // Declaration merging needs an interface with no members of its own.
  {
    files: ["**/*.d.ts"],
    rules: {
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...hermesRules,
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.ts"], from: ["./dev", "./tests"] }] },
      ],
      "no-restricted-imports": ["error", { paths: packageRootImports }],
    },
  },
  {
    files: ["src/{screens,navigation}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [
            ...packageRootImports,
            {
              name: "react-native",
              importNames: ["Text", "TextInput", "Pressable", "Alert"],
              message: "Use the design system in src/components.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/{domain,lib,documents}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: packageRootImports,
          patterns: [
            {
              regex: "^(@?react|@?expo|@/)",
              message: "This layer runs in plain Node: no React, Expo or path alias.",
            },
          ],
        },
      ],
    },
  },
]);
