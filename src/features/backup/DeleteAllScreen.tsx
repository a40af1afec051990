import { getNonEmptyCollections } from '@/core/collections';
import { clearDiary } from '@/core/commands/settings';
import { Button } from '@/design/Button';
import { Card, Footnote, SectionHeading } from '@/design/Card';
import { TrashIcon } from '@/design/icons';
import { Screen } from '@/design/Screen';
import { hideToast, showToast } from '@/design/Toast';
import { useDiary, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';
import { BackupCard } from './BackupCard';
import { CollectionRow } from './CollectionRow';
import { ProgressCard } from './ProgressCard';
import { useExport } from './useExport';

const text = strings.backup.deleteAll;

export function DeleteAllScreen() {
  const { files, logError } = useRuntime().services;
  const { confirmAndDelete } = useActions();
  const diary = useDiary();
  const exporter = useExport();
  const collectionNames = getNonEmptyCollections(diary);

  async function deleteAllData() {
    const isDeleted = await confirmAndDelete({
      question: text.question,
      detail: text.detail,
      command: clearDiary(),
    });
    if (!isDeleted) return;
    // An earlier toast could still offer Undo.
    hideToast();
    await files.clearCache().catch((error: unknown) => {
      logError(error);
      showToast({ message: text.cacheFailed, isFailure: true });
    });
  }

  const footer =
    exporter.progress === null ? (
      <Button
        variant="danger"
        icon={TrashIcon}
        label={strings.settings.deleteAll}
        onPress={deleteAllData}
      />
    ) : (
      <ProgressCard label={strings.backup.export.preparing} progress={exporter.progress} />
    );

  return (
    <Screen title={strings.settings.deleteAll} subtitle={text.subtitle} exit="back" footer={footer}>
      <SectionHeading title={text.exportHeading} />
      <BackupCard exporter={exporter} />
      {collectionNames.length > 0 && (
        <>
          <SectionHeading title={text.contentsHeading} />
          <Card>
            {collectionNames.map((name) => (
              <CollectionRow key={name} name={name} detail={diary[name].length} />
            ))}
          </Card>
        </>
      )}
      <Footnote>{text.keptNote}</Footnote>
    </Screen>
  );
}
