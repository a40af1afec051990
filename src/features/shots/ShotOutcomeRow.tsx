import type { Medication, Shot } from '@/core/model';
import { getAttributionChoices } from '@/core/schedule/attribution';
import {
  getOtherShots,
  previewShotOutcome,
  type AttributionChoice,
  type ShotDraft,
  type ShotOutcome,
} from '@/core/schedule/outcome';
import { getDoseStatus } from '@/core/schedule/status';
import { useDialog } from '@/design/Dialog';
import { CalendarCheckIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { useCurrentMinute, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';

const text = strings.shots;

interface ShotOutcomeRowProps {
  readonly medication: Medication;
  readonly shots: readonly Shot[];
  readonly draft: ShotDraft;
  readonly onChange: (attribution: AttributionChoice) => void;
}

export function ShotOutcomeRow({ medication, shots, draft, onChange }: ShotOutcomeRowProps) {
  const { formatDay, formatDateTime } = useFormatter();
  const showDialog = useDialog();
  const now = useCurrentMinute();
  const today = useToday();
  const outcome = previewShotOutcome(medication, shots, draft);

  function describeOutcome({
    countsFor,
    alreadyTakenDate,
    replacesSkip,
    nextDueDate,
  }: ShotOutcome) {
    return {
      label:
        countsFor === null
          ? text.extra(medication.route)
          : text.countsFor(formatDay(countsFor, today)),
      detail: joinDetails(
        alreadyTakenDate !== null && text.alreadyLogged(formatDay(alreadyTakenDate, today)),
        replacesSkip && text.replacesSkip,
        medication.active &&
          text.nextDue(formatDateTime(getDoseStatus(medication, nextDueDate, now).dueAt)),
      ),
    };
  }

  async function chooseAttribution() {
    const dates = new Set([
      ...getAttributionChoices(medication, getOtherShots(shots, draft), draft.takenAt),
      outcome.countsFor ?? 'none',
      'none',
    ]);
    const choices = [...dates]
      .sort()
      .map((attribution) => ({
        attribution,
        preview: previewShotOutcome(medication, shots, { ...draft, attribution }),
      }))
      .filter(({ preview }) => preview.alreadyTakenDate === null)
      .map(({ attribution, preview }) => ({
        ...describeOutcome(preview),
        value: attribution,
        isSelected: preview.countsFor === outcome.countsFor,
      }));
    const attribution = await showDialog({ title: text.attributionTitle, choices });
    if (attribution !== undefined) onChange(attribution);
  }

  const { label, detail } = describeOutcome(outcome);
  return (
    <ListRow
      compact
      icon={CalendarCheckIcon}
      tone={outcome.alreadyTakenDate === null ? 'accent' : 'notice'}
      title={label}
      subtitle={detail}
      trailing={
        <Text variant="label" color="accent">
          {strings.common.change}
        </Text>
      }
      onPress={chooseAttribution}
    />
  );
}
