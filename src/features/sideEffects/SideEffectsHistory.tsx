import { ActivityIcon } from '@/design/icons';
import { strings } from '@/i18n/strings';
import { EmptyHistory } from '../history/EmptyHistory';
import { EntryList } from '../history/EntryList';
import { SymptomSummaryCard } from './SymptomSummaryCard';
import { useSymptomEntry } from './useSymptomEntry';
import { useSymptoms } from './useSymptoms';

const text = strings.sideEffects;

export function SideEffectsHistory() {
  const symptoms = useSymptoms();
  const describeSymptom = useSymptomEntry();
  return (
    <EntryList
      records={symptoms}
      getInstant={({ occurredAt }) => occurredAt}
      describeEntry={describeSymptom}
    >
      {symptoms.length > 0 ? (
        <SymptomSummaryCard symptoms={symptoms} />
      ) : (
        <EmptyHistory
          icon={ActivityIcon}
          {...text.empty}
          logLabel={text.log}
          logHref="/log/side-effect"
        />
      )}
    </EntryList>
  );
}
