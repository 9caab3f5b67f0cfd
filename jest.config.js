process.env.TZ = "Europe/Berlin";

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@notifee",
  "@sentry",
  "@shopify/flash-list",
  "gifted-charts-core",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": ["<rootDir>/src/$1", "<rootDir>/$1"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    clearMocks: true,
  };
}

/** @type {import("jest").Config} */
module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
