import { dismissRejectedWatchAction } from '@/core/commands/watchActions';
import { parseDose } from '@/core/dose';
import type { RejectedWatchAction } from '@/core/model';
import { parseWatchAction, type WatchAction } from '@/core/watchAction';
import { Banner } from '@/design/Banner';
import { WatchIcon } from '@/design/icons';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { useActions } from '../shared/useActions';

const text = strings.watch;

function describeAction(action: WatchAction, formatter: Formatter): string {
  switch (action.kind) {
    case 'shot': {
      const dose = parseDose(action.doseAmount, action.doseUnit);
      return joinDetails(
        dose.ok && formatter.formatDose(dose.value),
        action.site && strings.terms.sites[action.site],
      );
    }
    case 'weight':
      return `${formatter.formatNumber(action.weightTenths / 10)} ${action.weightUnit}`;
    case 'sideEffect':
      return joinDetails(
        strings.terms.sideEffects[action.sideEffectType],
        strings.sideEffects.outOfFive(action.severity),
      );
  }
}

/** Watch entries that could not be applied, with enough detail to enter them by hand. */
export function RejectedWatchActions() {
  const formatter = useFormatter();
  const today = useToday();
  const medications = useDiaryField('medications');
  const { runCommand } = useActions();

  function describeRejection({ json, reason }: RejectedWatchAction): string {
    const action = parseWatchAction(json);
    if (!action) return text.unreadable;
    const name =
      action.kind === 'shot' && medications.find(({ id }) => id === action.medicationId)?.name;
    const details = joinDetails(
      name,
      describeAction(action, formatter),
      formatter.formatRelativeDateTime(action.performedAt, today),
    );
    return `${details}. ${text.rejectionReason(reason)}`;
  }

  return useDiaryField('device').rejectedWatchActions.map((rejection) => (
    <Banner
      key={rejection.id}
      icon={WatchIcon}
      title={text.rejectedTitle}
      message={describeRejection(rejection)}
      actions={[
        {
          label: strings.common.dismiss,
          onPress: () => runCommand({ command: dismissRejectedWatchAction(rejection.id) }),
        },
      ]}
    />
  ));
}
