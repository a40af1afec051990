import type { Instant } from './calendar';
import { INJECTION_SITES, type InjectionSite, type Shot } from './model';

export const DEFAULT_SITE: InjectionSite = 'abdomenLeft';

export interface SiteUsage {
  readonly lastUsedAt: Partial<Record<InjectionSite, Instant>>;
  readonly lastSite: InjectionSite | null;
  readonly leastRecentSite: InjectionSite;
}

/** `shots` are those of every medication, oldest first. */
export function getSiteUsage(shots: readonly Shot[]): SiteUsage {
  const lastUsedAt: Partial<Record<InjectionSite, Instant>> = {};
  let lastSite: InjectionSite | null = null;
  for (const { site, takenAt } of shots) {
    if (site === null) continue;
    lastUsedAt[site] = takenAt;
    lastSite = site;
  }
  const leastRecentSite = INJECTION_SITES.reduce((leastRecent, site) =>
    (lastUsedAt[site] ?? -Infinity) < (lastUsedAt[leastRecent] ?? -Infinity) ? site : leastRecent,
  );
  return { lastUsedAt, lastSite, leastRecentSite };
}
