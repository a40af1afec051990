import type { Medication } from '@/core/model';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';

/** "0.25 mg · Weekly on Monday, 08:00". */
export function describeRegimen(medication: Medication, formatter: Formatter): string {
  return joinDetails(
    formatter.formatDose(medication.dose),
    formatter.formatSchedule(medication),
    !medication.active && strings.medications.archived,
  );
}
