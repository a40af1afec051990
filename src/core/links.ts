import type { PlusFeature } from './tiers';

export const HOME_URL = 'injectiondiary:///';

export function getLogShotUrl(medicationId: string): string {
  return `${HOME_URL}log/shot?medicationId=${encodeURIComponent(medicationId)}`;
}

export function getPaywallUrl(feature: PlusFeature): string {
  return `${HOME_URL}plus?feature=${feature}`;
}
