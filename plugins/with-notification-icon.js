const fs = require("node:fs/promises");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

/** Adds Android's status bar icon. Its 96 pixels are 24 dp at the xxxhdpi density. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, "assets/notification-icon.png"),
        path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/notification_icon.png"),
      );
      return modConfig;
    },
  ]);
};
