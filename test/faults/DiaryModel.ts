import { getLocalDate } from './modelSchedule';

export const MODEL_COLLECTIONS = ['medications', 'shots', 'weights', 'sideEffects', 'nutrition'];

/** What the user is entitled to find in the log. Records hold only the fields that are checked. */
export class DiaryModel {
  records = Object.fromEntries(MODEL_COLLECTIONS.map((name) => [name, new Map()]));
  deletedSampleIds = new Set();
  isHealthSyncOn = false;

  clone() {
    const copy = new DiaryModel();
    for (const name of MODEL_COLLECTIONS) copy.records[name] = new Map(this.records[name]);
    copy.deletedSampleIds = new Set(this.deletedSampleIds);
    copy.isHealthSyncOn = this.isHealthSyncOn;
    return copy;
  }

  listRecords(name) {
    return [...this.records[name].values()];
  }

  listActiveMedications() {
    return this.listRecords('medications').filter(({ active }) => active);
  }

  listShots(medicationId) {
    return this.listRecords('shots').filter((shot) => shot.medicationId === medicationId);
  }

  putRecord(name, fields) {
    this.records[name].set(fields.id, { ...this.records[name].get(fields.id), ...fields });
  }

  deleteRecord(name, { id, source, healthSampleId }) {
    this.records[name].delete(id);
    if (source === 'health') this.deletedSampleIds.add(healthSampleId);
  }

  addShot({ id, medicationId, takenAt, countsFor, dose }, status = 'taken') {
    for (const shot of this.listShots(medicationId)) {
      if (shot.status === 'skipped' && shot.countsFor === countsFor)
        this.deleteRecord('shots', shot);
    }
    const takenOn = getLocalDate(takenAt);
    this.putRecord('shots', { id, medicationId, takenAt, takenOn, countsFor, dose, status });
  }

  syncHealth(samples) {
    if (!this.isHealthSyncOn) return;
    for (const { id: healthSampleId, kg, measuredAt, isOwn } of samples) {
      const id = `health-${healthSampleId}`;
      if (isOwn || this.deletedSampleIds.has(healthSampleId) || this.records.weights.has(id))
        continue;
      this.putRecord('weights', { id, kg, measuredAt, source: 'health', healthSampleId });
    }
  }

  /** The file wins, except that a synced weight that either side deleted stays deleted. */
  mergeBackup(backup) {
    for (const name of MODEL_COLLECTIONS) {
      for (const record of backup.listRecords(name)) this.putRecord(name, record);
    }
    for (const sampleId of backup.deletedSampleIds) this.deletedSampleIds.add(sampleId);
    for (const sampleId of this.deletedSampleIds) this.records.weights.delete(`health-${sampleId}`);
  }
}
