import { createUnavailableBilling } from './android/billing';
import { createUnpairedWatchLink } from './android/watchLink';
import { createAndroidWidgets } from './androidWidgets/widgets';
import { APP_ID } from './appId';
import { createHealthConnect } from './health/healthConnect';
import type { CreatePlatformServices } from './platformServices';

export const createPlatformServices: CreatePlatformServices = (systemStorage, logError) => ({
  health: createHealthConnect(APP_ID, logError),
  billing: createUnavailableBilling(),
  widgets: createAndroidWidgets(systemStorage, logError),
  watch: createUnpairedWatchLink(),
});
