import { countRecords, getNonEmptyCollections } from '@/core/collections';
import type { Diary } from '@/core/model';
import { readRawEntries } from '@/db/readDiary';
import { salvageDiary } from '@/db/salvageDiary';
import { Button } from '@/design/Button';
import { useDialog } from '@/design/Dialog';
import { ArchiveRestoreIcon } from '@/design/icons';
import { shareSalvagedBackup } from '@/diary/fileTransfer';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';

const text = strings.shell.salvage;

function formatRecordCounts(diary: Diary): string {
  return getNonEmptyCollections(diary)
    .map((name) => `${strings.backup.collections[name]}: ${diary[name].length}`)
    .join('\n');
}

export function SalvageButton() {
  const runtime = useRuntime();
  const showDialog = useDialog();
  const { runAction } = useActions();

  async function offerSalvagedBackup() {
    const diary = salvageDiary(await readRawEntries(runtime.services.storage));
    if (countRecords(diary) === 0) {
      await showDialog({ ...text.nothingFound, cancelLabel: strings.common.close });
      return;
    }
    const isConfirmed = await showDialog({
      title: text.foundTitle,
      message: text.foundMessage(formatRecordCounts(diary)),
      buttons: [{ value: true, label: text.export }],
    });
    if (isConfirmed) await shareSalvagedBackup(runtime, diary);
  }

  return (
    <Button
      variant="tinted"
      icon={ArchiveRestoreIcon}
      label={text.action}
      onPress={() => runAction(offerSalvagedBackup)}
    />
  );
}
