const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

module.exports = defineConfig([
  globalIgnores(["server", "dist", "**/.expo", "src/api/generated", "expo-env.d.ts"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["src/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-globals": ["error", "window", "document", "localStorage", "navigator"],
      "no-restricted-properties": [
        "error",
        {
          object: "router",
          property: "push",
          message: "A double tap pushes the screen twice. Use router.navigate.",
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "date-fns",
              message: "The package root bundles every function. Import date-fns/<function>.",
            },
            {
              name: "@expo/vector-icons",
              message: "The package root bundles every icon font. Use @/components/ui/icon.",
            },
          ],
          patterns: [
            {
              group: ["**/dev/**", "@/testing/*"],
              message: "Release code must not import dev/ or testing/. Add a service instead.",
            },
          ],
        },
      ],
    },
  },
]);
