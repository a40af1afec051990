import { Button } from '@/design/Button';
import { Card, Footnote } from '@/design/Card';
import { TableIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { shareCsv } from '@/diary/fileTransfer';
import { strings } from '@/i18n/strings';
import { BackupCard } from './BackupCard';
import { ProgressCard } from './ProgressCard';
import { ReportCard } from './ReportCard';
import { useExport } from './useExport';

const text = strings.backup.export;

export function ExportScreen() {
  const exporter = useExport();
  const { progress, isBusy, runExport } = exporter;
  return (
    <Screen
      title={strings.settings.export}
      exit="back"
      footer={progress !== null && <ProgressCard label={text.preparing} progress={progress} />}
    >
      <BackupCard exporter={exporter} />
      <Card>
        <ListRow compact icon={TableIcon} title={text.csv.title} subtitle={text.csv.detail} />
        <Button
          variant="tinted"
          label={text.csv.action}
          disabled={isBusy}
          onPress={() => runExport(shareCsv)}
        />
      </Card>
      <ReportCard exporter={exporter} />
      <Footnote>{text.privacyNote}</Footnote>
    </Screen>
  );
}
