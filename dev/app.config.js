const path = require("node:path");

const { getConfig } = require("expo/config");

const { name, slug, version, scheme, userInterfaceStyle, extra } = getConfig(
  path.dirname(__dirname),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/favicon.png", lang: "de" },
  experiments: { reactCompiler: true },
};
