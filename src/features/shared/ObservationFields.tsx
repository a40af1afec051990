import { findPartitionIndex } from '@/core/arrays';
import { toLocalDate, type Instant } from '@/core/calendar';
import { isInFuture, requireRecord } from '@/core/commands/guards';
import type { Shot } from '@/core/model';
import { isTaken } from '@/core/shots';
import { Card } from '@/design/Card';
import { useDialog } from '@/design/Dialog';
import { LinkIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import {
  useDiaryField,
  useFormatter,
  useMainRoute,
  useCurrentMinute,
  useToday,
} from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { DateTimeField, type EntryTimeProps } from './dateFields';
import { NoteField } from './NoteField';
import type { FieldProps } from './useField';

const text = strings.sideEffects;
const OFFERED_SHOT_COUNT = 5;

interface ObservationFieldsProps {
  readonly time: EntryTimeProps;
  readonly shotId: FieldProps<string | null>;
  readonly note: FieldProps<string>;
}

/** The latest taken shots up to `instant`, newest first. */
function getPrecedingShots(shots: readonly Shot[], instant: Instant): Shot[] {
  const endIndex = findPartitionIndex(shots, ({ takenAt }) => !isInFuture(takenAt, instant));
  return shots.slice(0, endIndex).filter(isTaken).slice(-OFFERED_SHOT_COUNT).reverse();
}

/** The time, linked shot and note that side effects and metric entries share. */
export function ObservationFields({ time, shotId, note }: ObservationFieldsProps) {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const today = useToday();
  const mainRoute = useMainRoute();
  const showDialog = useDialog();
  const shots = useDiaryField('shots');
  const medications = useDiaryField('medications');
  const precedingShots = getPrecedingShots(shots, time.value ?? now);
  const linkedShot = shots.findLast(({ id }) => id === shotId.value);

  function changeTime(instant: Instant) {
    time.onChange(instant);
    // A link to the latest shot follows the time, and no link may point to a later shot.
    const mustRelink =
      linkedShot && (linkedShot === precedingShots[0] || linkedShot.takenAt > instant);
    if (mustRelink) shotId.onChange(getPrecedingShots(shots, instant)[0]?.id ?? null);
  }

  async function chooseShot() {
    const shotChoices = precedingShots.map((shot) => ({
      value: shot.id,
      label: formatter.formatRelativeDateTime(shot.takenAt, today),
      detail: joinDetails(
        requireRecord(medications, shot.medicationId).name,
        formatter.formatDose(shot.dose),
      ),
      isSelected: shot === linkedShot,
    }));
    const choices = [...shotChoices, { value: null, label: text.noLink, isSelected: !linkedShot }];
    const id = await showDialog<string | null>({ title: text.link(mainRoute), choices });
    if (id !== undefined) shotId.onChange(id);
  }

  const linkLabel = linkedShot
    ? text.afterShot(
        requireRecord(medications, linkedShot.medicationId).route,
        formatter.formatDay(toLocalDate(linkedShot.takenAt), today),
      )
    : text.link(mainRoute);

  return (
    <>
      <Card>
        <DateTimeField {...time} onChange={changeTime} />
        {(linkedShot ?? precedingShots[0]) && (
          <ListRow compact icon={LinkIcon} title={linkLabel} onPress={chooseShot} />
        )}
      </Card>
      <NoteField {...note} />
    </>
  );
}
