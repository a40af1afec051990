import { groupByKey } from '../arrays';
import type { Command } from '../commands/command';
import { requireRecord } from '../commands/guards';
import { updateRecords } from '../commands/records';
import type { Medication } from '../model';

/** Groups of active medications that are the same listed product. */
export function findDuplicateMedications(medications: readonly Medication[]): Medication[][] {
  const listed = medications.filter(({ active, catalogId }) => active && catalogId !== null);
  const groups = groupByKey(listed, (medication) => medication.catalogId);
  return [...groups.values()].filter((group) => group.length > 1);
}

/** Archives the duplicates of `keptId`, which becomes writable if one of them was. */
export function archiveDuplicates(keptId: string): Command {
  return ({ diary }) => {
    const kept = requireRecord(diary.medications, keptId);
    const duplicates = findDuplicateMedications(diary.medications)
      .filter((group) => group.includes(kept))
      .flat()
      .filter((medication) => medication !== kept);
    const inheritsFreeSlot = duplicates.some(({ id }) => id === diary.settings.freeMedicationId);
    return {
      medications: updateRecords(duplicates, { active: false }),
      settings: inheritsFreeSlot ? { freeMedicationId: keptId } : undefined,
    };
  };
}
