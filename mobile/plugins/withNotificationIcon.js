const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const FILE_NAME = 'notification_icon.xml';

/**
 * Adds the Android drawable `notification_icon`, because Notifee has no config plugin.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(__dirname, '../assets', FILE_NAME),
        path.join(platformProjectRoot, 'app/src/main/res/drawable', FILE_NAME),
      );
      return modConfig;
    },
  ]);
};
