import { LEAD_TIMES, type LeadTime } from '@/core/model';
import { Chip, ChipRow } from '@/design/Chips';
import { strings } from '@/i18n/strings';
import type { FieldProps } from '../shared/useEntryForm';

export function LeadTimeChips({ value, onChange }: FieldProps<readonly LeadTime[]>) {
  function toggleLeadTime(leadTime: LeadTime) {
    onChange(
      value.includes(leadTime) ? value.filter((other) => other !== leadTime) : [...value, leadTime],
    );
  }

  return (
    <ChipRow role="group" label={strings.settings.reminders}>
      {LEAD_TIMES.map((leadTime) => (
        <Chip
          key={leadTime}
          fill
          role="checkbox"
          label={strings.terms.leadTimes[leadTime]}
          isSelected={value.includes(leadTime)}
          onPress={() => toggleLeadTime(leadTime)}
        />
      ))}
    </ChipRow>
  );
}
