import type { DiaryChange } from '../change';
import { COLLECTION_NAMES, EMPTY_DIARY } from '../collections';
import { isWithinLimits } from '../decimal';
import { HEIGHT_CM_LIMITS } from '../limits';
import type { Settings } from '../model';
import { isWeightInRange } from '../weight';
import type { Command } from './command';
import { assertFeature, assertValid } from './guards';

export type Preferences = Pick<
  Settings,
  'heightCm' | 'unitSystem' | 'nutritionEnabled' | 'disclaimerAccepted' | 'showMedicationNames'
>;

export function updatePreferences(preferences: Partial<Preferences>): Command {
  return () => {
    const heightCm = preferences.heightCm ?? null;
    assertValid(
      heightCm === null || isWithinLimits(heightCm, HEIGHT_CM_LIMITS),
      'heightCm',
      heightCm,
    );
    return { settings: preferences };
  };
}

export function completeOnboarding(preferences: Partial<Preferences>): Command {
  return (context) => ({
    ...updatePreferences({ ...preferences, disclaimerAccepted: true })(context),
    device: { onboardingCompleted: true },
  });
}

export function setHealthSync(healthSync: boolean): Command {
  return () => ({
    settings: { healthSync },
    device: { healthSyncedAt: null, pendingHealthWeightIds: [] },
  });
}

export function enableMaintenanceMode(goalWeightKg: number): Command {
  return (context) => {
    assertFeature(context, 'maintenanceMode');
    assertValid(isWeightInRange(goalWeightKg), 'goalWeightKg', goalWeightKg);
    return { settings: { maintenanceMode: true, goalWeightKg } };
  };
}

export function disableMaintenanceMode(): Command {
  return () => ({ settings: { maintenanceMode: false } });
}

export function recordExport(): Command {
  return ({ now }) => ({ device: { lastExportedAt: now } });
}

/** Keeps the purchase, and the ids that stop a redelivered watch action from restoring an entry. */
export function clearDiary(): Command {
  return ({ diary }) => {
    const { plusActive, plusExpiresAt, plusRenews } = diary.settings;
    const { plusIsTrial, processedWatchActionIds } = diary.device;
    const removals: DiaryChange = Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, { removed: diary[name] }]),
    );
    return {
      ...removals,
      settings: { ...EMPTY_DIARY.settings, plusActive, plusExpiresAt, plusRenews },
      device: { ...EMPTY_DIARY.device, plusIsTrial, processedWatchActionIds },
    };
  };
}
