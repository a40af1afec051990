import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackupError } from '@/core/backup/errors';
import type { ImportSummary } from '@/core/backup/importSummary';
import { Banner } from '@/design/Banner';
import { Button } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { DownloadIcon } from '@/design/icons';
import { Screen } from '@/design/Screen';
import { importFile } from '@/diary/fileTransfer';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { describeBackupProblem } from '@/presenters/backupProblem';
import { useActions } from '../shared/useActions';
import { ImportResultScreen } from './ImportResultScreen';
import { ProgressCard } from './ProgressCard';
import { useLongTask } from './useLongTask';

const text = strings.backup.import;

export function ImportScreen() {
  const runtime = useRuntime();
  const { reportError } = useActions();
  const { progress, runTask } = useLongTask();
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isImporting = useRef(false);

  async function pickAndImportFile() {
    const file = await runtime.services.files.pickFile();
    if (!file) return;
    setErrorMessage(null);
    await runTask((onProgress) => importFile(runtime, file, onProgress).then(setSummary));
  }

  function showError(error: unknown) {
    setErrorMessage(
      error instanceof BackupError ? describeBackupProblem(error.problem) : reportError(error),
    );
  }

  async function startImport() {
    // The picker rejects a second request while it is open.
    if (isImporting.current) return;
    isImporting.current = true;
    await pickAndImportFile().catch(showError);
    isImporting.current = false;
  }

  const startImportOnMount = useEffectEvent(startImport);
  useEffect(() => void startImportOnMount(), []);
  // Leaving would not cancel the import, and would hide its summary or its error.
  usePreventRemove(progress !== null, () => undefined);

  if (summary) return <ImportResultScreen summary={summary} />;
  return (
    <Screen title={strings.settings.import} exit="back">
      {errorMessage !== null && (
        <Banner tone="danger" title={text.failedTitle} message={errorMessage} />
      )}
      {progress === null ? (
        <EmptyState icon={DownloadIcon} title={text.promptTitle} message={text.promptMessage}>
          <Button label={text.chooseFile} onPress={startImport} />
        </EmptyState>
      ) : (
        <ProgressCard label={text.importing} progress={progress} />
      )}
    </Screen>
  );
}
