// Checks the output of `expo export --source-maps external` in dist/.
const assert = require("node:assert/strict");
const fs = require("node:fs");

// Guards against growth. The bundles miss their target of 7.5 MB; see docs/performance.md.
const MAX_BUNDLE_BYTES = 8_100_000;
const DEV_SOURCE_PATTERN = /^\/(dev|testing|e2e)\//;

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, "utf8"));
}

for (const [platform, { bundle }] of Object.entries(readJson("dist/metadata.json").fileMetadata)) {
  const { sources } = readJson(`dist/${bundle}.map`);
  const { size } = fs.statSync(`dist/${bundle}`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  assert(sources.includes("/index.ts"), `The ${platform} source map lacks the release entry.`);
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(", ")}.`);
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} > ${MAX_BUNDLE_BYTES} bytes.`,
  );
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}
