import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

export type CreatePlatformServices = (
  systemStorage: KeyValueStorage,
  logError: Services['logError'],
) => Pick<Services, 'health' | 'billing' | 'widgets' | 'watch'>;

/** One file per platform, because importing the other platform's native modules throws. */
export declare const createPlatformServices: CreatePlatformServices;
