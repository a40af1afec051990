import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReadFailure } from '@/db/errors';
import { readRawEntries } from '@/db/readDiary';
import { Button } from '@/design/Button';
import { DialogProvider } from '@/design/Dialog';
import { EmptyState } from '@/design/EmptyState';
import { CircleAlertIcon, ShareIcon } from '@/design/icons';
import { Screen } from '@/design/Screen';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';

const text = strings.shell;

export function StorageRecoveryScreen({ failure }: { failure: ReadFailure }) {
  const { refreshInForeground } = useRuntime();
  return (
    <RecoveryScreen
      title={text.readFailedTitle}
      message={text.readFailures[failure]}
      onRetry={refreshInForeground}
    />
  );
}

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { services } = useRuntime();
  useEffect(() => {
    services.logError(error);
    hideSplashScreen();
  }, [error, services]);

  return (
    <DialogProvider>
      <RecoveryScreen
        title={text.renderFailedTitle}
        message={text.renderFailedMessage}
        onRetry={retry}
      />
    </DialogProvider>
  );
}

function RecoveryScreen({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}) {
  const { storage, files } = useRuntime().services;
  const { runAction } = useActions();

  async function shareRawData() {
    const rawText = JSON.stringify(await readRawEntries(storage));
    await files.shareTextFile({
      name: 'injection-diary-raw-data.json',
      mimeType: 'application/json',
      text: rawText,
    });
  }

  return (
    <Screen title={strings.common.appName}>
      <EmptyState icon={CircleAlertIcon} title={title} message={message}>
        <Button label={strings.common.tryAgain} onPress={onRetry} />
        <Button
          variant="tinted"
          icon={ShareIcon}
          label={text.shareRawData}
          onPress={() => runAction(shareRawData)}
        />
      </EmptyState>
    </Screen>
  );
}
