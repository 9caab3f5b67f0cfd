import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/api/generated",
  plugins: [
    { name: "@hey-api/client-axios", baseUrl: false, throwOnError: true },
    { name: "@hey-api/typescript", enums: "javascript" },
    "@hey-api/sdk",
    "@tanstack/react-query",
  ],
});
