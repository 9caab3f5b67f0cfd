// Collects the licence texts for the server's /legal/licenses page. It covers the app's direct
// dependencies and every package in the output of `expo export --source-maps external` in dist/.
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_FILE = "server/sonnenplatz/legal/licenses.json";
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;

function readJson(file) {
  return JSON.parse(fs.readFileSync(file, "utf8"));
}

function listPackageDirectories() {
  const directDirectories = Object.keys(readJson("package.json").dependencies).map(
    (name) => `node_modules/${name}`,
  );
  const bundledDirectories = Object.values(readJson("dist/metadata.json").fileMetadata)
    .flatMap(({ bundle }) => readJson(`dist/${bundle}.map`).sources)
    .flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
  return [...new Set([...directDirectories, ...bundledDirectories])].sort();
}

/** Returns the licence files of `directory` as unwrapped paragraphs, or "" if it has none. */
function readLicenseText(directory) {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .flatMap((entry) => fs.readFileSync(path.join(directory, entry.name), "utf8").split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n\n");
}

const packageNamesByText = new Map();
for (const directory of listPackageDirectories()) {
  const { name, license } = readJson(`${directory}/package.json`);
  const text = readLicenseText(directory) || `License: ${license}`;
  packageNamesByText.set(text, (packageNamesByText.get(text) ?? new Set()).add(name));
}

const licenses = [...packageNamesByText].map(([text, names]) => ({ packages: [...names], text }));
fs.writeFileSync(OUTPUT_FILE, `${JSON.stringify(licenses, null, 2)}\n`);
