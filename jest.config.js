// Packages that publish ES modules or untranspiled source, matched by the start of their name.
const PACKAGES_TO_TRANSFORM = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "react-redux",
  "immer",
  "gifted-charts-core",
  "react-error-boundary",
  "uuid",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/tests/support/environment.js",
    testMatch: ["<rootDir>/{src,dev,tests}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/nativeMocks.tsx",
      "<rootDir>/tests/support/setup.ts",
    ],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@tests/(.*)$": "<rootDir>/tests/$1" },
    transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join("|")})`],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
