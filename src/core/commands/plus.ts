import type { Instant } from '../calendar';
import type { Settings } from '../model';
import { getPlusEnd, isPlusActive } from '../tiers';
import type { Command } from './command';

/** The entitlement as the app store reports it. */
export interface PlusStatus {
  readonly isActive: boolean;
  readonly isTrial: boolean;
  readonly expiresAt: Instant | null;
  readonly willRenew: boolean;
}

function getExpiry(status: PlusStatus, settings: Settings, now: Instant): Instant | null {
  if (status.isActive) return status.expiresAt;
  return isPlusActive(settings, now) ? now : getPlusEnd(settings);
}

/** The only command that grants or ends Plus. */
export function applyPlusStatus(status: PlusStatus): Command {
  return ({ diary: { settings, device }, now }) => {
    const plusActive = status.isActive;
    const plusIsTrial = status.isActive && status.isTrial;
    const plusRenews = status.isActive && status.willRenew;
    const plusExpiresAt = getExpiry(status, settings, now);
    const isUnchanged =
      plusActive === settings.plusActive &&
      plusExpiresAt === settings.plusExpiresAt &&
      plusRenews === settings.plusRenews &&
      plusIsTrial === device.plusIsTrial;
    if (isUnchanged) return {};

    // A choice made before this subscription must not outrank the medication logged during it.
    const freeMedicationId = plusActive ? null : settings.freeMedicationId;
    return {
      settings: { plusActive, plusExpiresAt, plusRenews, freeMedicationId },
      device: { plusIsTrial },
    };
  };
}
