import { cp } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** 24 dp at this density is the image's 96 pixels. Android scales it down for the others. */
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds the reminders' status bar icon. Notifee has no config plugin of its own. */
const withNotificationIcon: ConfigPlugin<{ image: string }> = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.join(projectRoot, image), path.join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);

export default withNotificationIcon;
