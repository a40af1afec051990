import type { ImportSummary } from '@/core/backup/importSummary';
import { getReadOnlyReason } from '@/core/tiers';
import { Banner } from '@/design/Banner';
import { InfoIcon, LockIcon } from '@/design/icons';
import { useDiary, useFormatter, useNow } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { openPaywall } from '../plus/usePlusAction';
import { describeRegimen } from './describeRegimen';

const { notices, changedTitle, changedMessage } = strings.backup.import;
const SEE_PLUS_ACTION = {
  label: strings.common.seePlus,
  onPress: () => openPaywall('multipleMedications'),
};

/** What the counts do not show. Anything that can affect a dose or a due date comes first. */
export function ImportNotices({ summary }: { summary: ImportSummary }) {
  const diary = useDiary();
  const formatter = useFormatter();
  const now = useNow();
  const { futureEntryCount, duplicateDoseCount, unlinkedEntryCount, omittedWeightCount } = summary;
  const unlistedNames = summary.unlistedMedicationNames;
  const readOnlyNames = diary.medications
    .filter((medication) => medication.active && getReadOnlyReason(diary, medication, now))
    .map((medication) => medication.name);

  return (
    <>
      {summary.changedMedications.map(({ before, after }) => (
        <Banner
          key={after.id}
          title={changedTitle(after.name)}
          message={changedMessage(
            describeRegimen(before, formatter),
            describeRegimen(after, formatter),
          )}
        />
      ))}
      {futureEntryCount > 0 && <Banner {...notices.future(futureEntryCount)} />}
      {duplicateDoseCount > 0 && <Banner {...notices.duplicateDoses(duplicateDoseCount)} />}
      {unlistedNames.length > 0 && <InfoBanner {...notices.unlisted(unlistedNames)} />}
      {readOnlyNames.length > 0 && (
        <Banner
          tone="accent"
          icon={LockIcon}
          actions={[SEE_PLUS_ACTION]}
          {...notices.readOnly(readOnlyNames)}
        />
      )}
      {unlinkedEntryCount > 0 && <InfoBanner {...notices.unlinked(unlinkedEntryCount)} />}
      {omittedWeightCount > 0 && <InfoBanner {...notices.omittedWeights(omittedWeightCount)} />}
    </>
  );
}

function InfoBanner(content: { title: string; message: string }) {
  return <Banner tone="accent" icon={InfoIcon} {...content} />;
}
