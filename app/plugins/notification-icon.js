const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Adds the icon that Android shows in the status bar for an alarm. */
module.exports = (config, icon) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { projectRoot, platformProjectRoot } = project.modRequest;
      await cp(
        join(projectRoot, icon),
        join(
          platformProjectRoot,
          'app/src/main/res/drawable-xxxhdpi/notification_icon.png',
        ),
      );
      return project;
    },
  ]);
