import { chooseFreeMedication } from '@/core/commands/medications';
import type { Medication } from '@/core/model';
import { Banner } from '@/design/Banner';
import { LockIcon } from '@/design/icons';
import { strings } from '@/i18n/strings';
import { openPaywall } from '../plus/usePlusAction';
import { useActions } from '../shared/useActions';
import { useReadOnlyReason } from './useReadOnlyReason';

const text = strings.medications;

export function ReadOnlyBanner({ medication }: { medication: Medication }) {
  const { runCommand } = useActions();
  const reason = useReadOnlyReason(medication);
  if (reason === null) return null;

  const seePlus = { label: strings.common.seePlus, onPress: () => openPaywall(reason) };
  const choose = {
    label: text.makeWritable,
    onPress: () => runCommand({ command: chooseFreeMedication(medication.id) }),
  };
  return (
    <Banner
      icon={LockIcon}
      title={text.readOnly}
      message={text.readOnlyReasons[reason]}
      actions={reason === 'multipleMedications' ? [seePlus, choose] : [seePlus]}
    />
  );
}
