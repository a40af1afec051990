import type { BackupProblem, InvalidField, RecordLocation } from '@/core/backup/errors';
import { strings } from '@/i18n/strings';
import { capitalizeFirst } from '@/i18n/text';

const MAX_QUOTED_LENGTH = 60;
const text = strings.backupProblems;

function describeValue(value: unknown): string {
  if (value === null || value === '') return text.values.empty;
  if (Array.isArray(value)) return text.values.list;
  if (typeof value === 'object') return text.values.object;
  if (typeof value !== 'string') return String(value);
  return value.length > MAX_QUOTED_LENGTH
    ? text.values.longText(value.length)
    : text.values.text(value);
}

function describeRecord({ collection, index, id }: RecordLocation): string {
  return text.record(text.recordNouns[collection], index + 1, id);
}

function describeInvalidField({ record, field, value, rule }: InvalidField): string {
  if (record && field === null) return text.invalidRecord(describeRecord(record), text.rules[rule]);
  const problem =
    value === undefined
      ? text.missingField(field ?? '')
      : text.invalidField(field ?? '', describeValue(value), text.rules[rule]);
  return record ? text.inRecord(describeRecord(record), problem) : text.inFile(problem);
}

export function describeBackupProblem(problem: BackupProblem): string {
  switch (problem.kind) {
    case 'unknownVersion':
      return text.unknownVersion(describeValue(problem.version));
    case 'invalidField':
      return capitalizeFirst(describeInvalidField(problem));
    case 'duplicateId': {
      const firstRecord = { ...problem.record, index: problem.firstIndex, id: null };
      return capitalizeFirst(
        text.duplicateId(describeRecord(problem.record), describeRecord(firstRecord)),
      );
    }
    default:
      return text.files[problem.kind];
  }
}
