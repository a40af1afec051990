import * as v from 'valibot';
import type { Instant } from '@/core/calendar';
import { requireRecord } from '@/core/commands/guards';
import { saveShot } from '@/core/commands/shots';
import { formatDoseAmount, isSameAmount, type Dose } from '@/core/dose';
import type { InjectionSite, Medication, Shot } from '@/core/model';
import { attributeDraft, type AttributionChoice } from '@/core/schedule/outcome';
import { getMedicationShots, isTaken } from '@/core/shots';
import { DEFAULT_SITE, getSiteUsage } from '@/core/sites';
import { useDialog } from '@/design/Dialog';
import { useCanUseFeature, useFormatter, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { createDoseSchema, createPastInstantSchema, noteSchema } from '../shared/fieldSchemas';
import { useEntryForm } from '../shared/useEntryForm';
import { useInitialState } from '../shared/useInitialState';

const text = strings.shots;

interface ShotValues {
  readonly medicationId: string;
  readonly dose: string;
  readonly takenAt: Instant | null;
  readonly attribution: AttributionChoice;
  readonly site: InjectionSite | null;
  readonly note: string;
}

export function useShotForm(initialMedication: Medication, existing: Shot | undefined) {
  const { store, services } = useRuntime();
  const initial = useInitialState();
  const formatter = useFormatter();
  const showDialog = useDialog();
  const canRotateSites = useCanUseFeature('injectionSites');
  const defaultSite = canRotateSites
    ? getSiteUsage(initial.diary.shots).leastRecentSite
    : DEFAULT_SITE;

  /** Resolves to whether `dose` becomes the scheduled dose, or undefined if the user cancelled. */
  async function askToUpdateSchedule(
    medication: Medication,
    shots: readonly Shot[],
    dose: Dose,
    takenAt: Instant,
  ) {
    const lastShot = shots.findLast((shot) => shot.id !== existing?.id && isTaken(shot));
    const isNewest = lastShot === undefined || lastShot.takenAt <= takenAt;
    const wasAsked = existing !== undefined && isSameAmount(existing.dose, dose);
    if (!medication.active || !isNewest || wasAsked || isSameAmount(dose, medication.dose))
      return false;

    const [newDose, scheduledDose] = [
      formatter.formatDose(dose),
      formatter.formatDose(medication.dose),
    ];
    return showDialog<boolean>({
      title: text.newDoseTitle(newDose),
      message: text.newDoseMessage(scheduledDose),
      buttons: [
        { value: true, label: text.adoptNewDose(newDose), variant: 'tinted' },
        { value: false, label: text.keepScheduledDose(medication.route), variant: 'tinted' },
      ],
    });
  }

  async function buildRequest(
    { dose, takenAt, note }: Pick<Shot, 'dose' | 'takenAt' | 'note'>,
    { medicationId, attribution, site }: ShotValues,
  ) {
    const { diary } = store.getState();
    const medication = requireRecord(diary.medications, medicationId);
    const shots = getMedicationShots(diary.shots, medicationId);

    // The displayed dose is checked again, because Take or the watch may have settled it meanwhile.
    const displayed = attributeDraft(
      medication,
      getMedicationShots(initial.diary.shots, medicationId),
      { existing, takenAt, attribution },
    );
    const displayedDose = displayed.countsFor ?? displayed.alreadyTakenDate ?? 'none';
    const { countsFor, alreadyTakenDate } = attributeDraft(medication, shots, {
      existing,
      takenAt,
      attribution: displayedDose,
    });
    if (alreadyTakenDate !== null) {
      const isConfirmed = await showDialog({
        title: text.alreadyLogged(formatter.formatLocalDate(alreadyTakenDate, 'day')),
        message: text.extraMessage(medication.route),
        buttons: [{ value: true, label: text.saveAsExtra(medication.route) }],
      });
      if (!isConfirmed) return undefined;
    }

    const updatesScheduledDose = await askToUpdateSchedule(medication, shots, dose, takenAt);
    if (updatesScheduledDose === undefined) return undefined;
    return {
      command: saveShot({
        id: existing?.id,
        medicationId,
        takenAt,
        countsFor,
        dose,
        site,
        note,
        updatesScheduledDose,
      }),
      confirmation: existing
        ? strings.common.changesSaved
        : text.saved(medication.route, formatter.formatDose(dose)),
    };
  }

  const defaultValues: ShotValues = {
    medicationId: initialMedication.id,
    dose: formatDoseAmount((existing ?? initialMedication).dose, formatter.locale.decimalSeparator),
    takenAt: existing?.takenAt ?? null,
    attribution: 'automatic',
    site: existing ? existing.site : defaultSite,
    note: existing?.note ?? '',
  };

  return useEntryForm({
    defaultValues,
    createSchema: ({ medicationId }) =>
      v.object({
        dose: createDoseSchema(
          (existing ?? requireRecord(initial.diary.medications, medicationId)).dose.unit,
          formatter,
        ),
        takenAt: createPastInstantSchema(services.clock.getNow(), existing?.takenAt),
        note: noteSchema,
      }),
    buildRequest,
  });
}
