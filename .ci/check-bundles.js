// Checks the output of `expo export --source-maps external` in dist/.
const assert = require("node:assert/strict");
const fs = require("node:fs");

const MAX_BUNDLE_BYTES = 7_500_000;
/** These run for their side effects. The app crashes at start if tree shaking drops one. */
const REQUIRED_SOURCES = [
  "/index.ts",
  "/node_modules/react-native-reanimated/src/initializers.ts",
  "/node_modules/react-native-worklets/src/initializers/initializers.native.ts",
];
const DEV_SOURCE_PATTERN = /^\/(dev|testing|e2e)\//;

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, "utf8"));
}

for (const [platform, { bundle }] of Object.entries(readJson("dist/metadata.json").fileMetadata)) {
  const { sources } = readJson(`dist/${bundle}.map`);
  const { size } = fs.statSync(`dist/${bundle}`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  for (const source of REQUIRED_SOURCES) {
    assert(sources.includes(source), `The ${platform} bundle lacks ${source}.`);
  }
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(", ")}.`);
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} > ${MAX_BUNDLE_BYTES} bytes.`,
  );
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}
