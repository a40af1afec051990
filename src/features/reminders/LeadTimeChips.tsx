import { LEAD_TIMES, type LeadTime } from '@/core/model';
import { Chip, ChipRow } from '@/design/Chips';
import { strings } from '@/i18n/strings';

interface LeadTimeChipsProps {
  readonly value: readonly LeadTime[];
  readonly onToggle: (leadTime: LeadTime) => void;
}

export function LeadTimeChips({ value, onToggle }: LeadTimeChipsProps) {
  return (
    <ChipRow role="group" label={strings.settings.reminders}>
      {LEAD_TIMES.map((leadTime) => (
        <Chip
          key={leadTime}
          fill
          role="checkbox"
          label={strings.terms.leadTimes[leadTime]}
          isSelected={value.includes(leadTime)}
          onPress={() => onToggle(leadTime)}
        />
      ))}
    </ChipRow>
  );
}
