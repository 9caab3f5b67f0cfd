const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = ["src", "assets", "node_modules"].map((directory) =>
  path.join(__dirname, "..", directory),
);
// The QR decoder of the preview is a WebAssembly file.
config.resolver.assetExts.push("wasm");

module.exports = config;
