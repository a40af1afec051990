import { APP_ID } from './appId';
import { createAppleBilling } from './apple/billing';
import { createAppleWatchLink } from './apple/watchLink';
import { createAppleWidgets } from './apple/widgets';
import { createHealthKit } from './health/healthKit';
import type { CreatePlatformServices } from './platformServices';

export const createPlatformServices: CreatePlatformServices = () => ({
  health: createHealthKit(APP_ID),
  billing: createAppleBilling(),
  widgets: createAppleWidgets(),
  watch: createAppleWatchLink(),
});
