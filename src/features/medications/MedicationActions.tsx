import { router } from 'expo-router';
import {
  archiveMedication,
  deleteMedicationWithShots,
  resumeMedication,
} from '@/core/commands/medications';
import type { Medication } from '@/core/model';
import { canActivateMedication } from '@/core/tiers';
import { ListCard } from '@/design/Card';
import { useDialog } from '@/design/Dialog';
import { ArchiveIcon, ArchiveRestoreIcon, PencilIcon, RepeatIcon, TrashIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { useDiaryState } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { usePlusAction } from '../plus/usePlusAction';
import { useActions } from '../shared/useActions';
import { openSwitchMedication } from './openMedication';
import { useReadOnlyReason } from './useReadOnlyReason';

const text = strings.medications;

export function MedicationActions({
  medication,
  shotCount,
}: {
  medication: Medication;
  shotCount: number;
}) {
  const { id, name, route, active, catalogId } = medication;
  const showDialog = useDialog();
  const { runCommand, confirmAndDelete } = useActions();
  const isWritable = useReadOnlyReason(medication) === null;
  const canActivate = useDiaryState(({ diary, now }) => canActivateMedication(diary, now));
  const runWithPlus = usePlusAction(
    catalogId === null ? 'customMedications' : 'multipleMedications',
  );

  const archiveRequest = {
    command: archiveMedication(id),
    confirmation: text.archivedMessage(name),
  };
  const deleteRequest = {
    command: deleteMedicationWithShots(id),
    confirmation: text.deletedMessage(name),
  };
  const resumeSchedule = () =>
    runCommand({
      command: resumeMedication(id),
      confirmation: text.resumedMessage(name),
      canUndo: false,
    });

  async function askAndDelete() {
    const question = text.deleteQuestion(name);
    if (shotCount === 0 || !active) {
      await confirmAndDelete({ ...deleteRequest, question, detail: text.deleteDetail(shotCount) });
      return;
    }
    const request = await showDialog({
      title: question,
      message: text.keepOrDelete(route),
      buttons: [
        { value: archiveRequest, label: text.keepShots(route), variant: 'tinted' },
        { value: deleteRequest, label: text.deleteShots(route), variant: 'danger' },
      ],
    });
    if (request) await runCommand(request);
  }

  return (
    <ListCard>
      {active && isWritable && (
        <ListRow
          icon={PencilIcon}
          title={text.edit}
          subtitle={text.editDetail}
          onPress={() => router.navigate({ pathname: '/medication/edit', params: { id } })}
        />
      )}
      {active && (
        <ListRow
          icon={RepeatIcon}
          title={text.switch}
          subtitle={text.switchDetail}
          onPress={() => openSwitchMedication(id)}
        />
      )}
      {active ? (
        <ListRow
          icon={ArchiveIcon}
          title={text.archive}
          subtitle={text.archiveDetail}
          onPress={() => runCommand(archiveRequest)}
        />
      ) : (
        <ListRow
          icon={ArchiveRestoreIcon}
          title={text.resume}
          subtitle={text.resumeDetail}
          onPress={isWritable && canActivate ? resumeSchedule : () => runWithPlus(resumeSchedule)}
        />
      )}
      <ListRow icon={TrashIcon} tone="notice" title={text.delete} onPress={askAndDelete} />
    </ListCard>
  );
}
