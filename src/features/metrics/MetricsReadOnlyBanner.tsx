import { Banner } from '@/design/Banner';
import { LockIcon } from '@/design/icons';
import { strings } from '@/i18n/strings';
import { openPaywall } from '../plus/usePlusAction';

export function MetricsReadOnlyBanner() {
  const actions = [{ label: strings.common.seePlus, onPress: () => openPaywall('customMetrics') }];
  return (
    <Banner
      icon={LockIcon}
      title={strings.medications.readOnly}
      message={strings.metrics.readOnlyMessage}
      actions={actions}
    />
  );
}
