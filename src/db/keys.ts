import type { CollectionName } from '@/core/model';

/** The name of the async-storage database. */
export const DATABASE_NAME = 'injection-diary';

export const MANIFEST_KEY = 'manifest';
export const SETTINGS_KEY = 'settings';
export const DEVICE_KEY = 'device';

export function getChunkKey(name: CollectionName, index: number): string {
  return `${name}/${index}`;
}

export function isChunkKey(name: CollectionName, key: string): boolean {
  return key.startsWith(`${name}/`);
}
