import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import type { ReadFailure } from '@/db/errors';
import { Button } from '@/design/Button';
import { DialogProvider } from '@/design/Dialog';
import { EmptyState } from '@/design/EmptyState';
import { CircleAlertIcon, ShareIcon } from '@/design/icons';
import { Screen } from '@/design/Screen';
import { shareRawData } from '@/diary/fileTransfer';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';
import { SalvageButton } from './SalvageButton';

const text = strings.shell;

export function StorageRecoveryScreen({ failure }: { failure: ReadFailure }) {
  const { refreshInForeground } = useRuntime();
  return (
    <RecoveryScreen
      title={text.readFailedTitle}
      message={text.readFailures[failure]}
      onRetry={refreshInForeground}
    >
      {failure === 'damaged' && <SalvageButton />}
    </RecoveryScreen>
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

interface RecoveryScreenProps {
  readonly title: string;
  readonly message: string;
  readonly onRetry: () => void;
  /** Further buttons. */
  readonly children?: ReactNode;
}

function RecoveryScreen({ title, message, onRetry, children }: RecoveryScreenProps) {
  const runtime = useRuntime();
  const { runAction } = useActions();
  return (
    <Screen title={strings.common.appName}>
      <EmptyState icon={CircleAlertIcon} title={title} message={message}>
        <Button label={strings.common.tryAgain} onPress={onRetry} />
        {children}
        <Button
          variant="tinted"
          icon={ShareIcon}
          label={text.shareRawData}
          onPress={() => runAction(() => shareRawData(runtime))}
        />
      </EmptyState>
    </Screen>
  );
}
