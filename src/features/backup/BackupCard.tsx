import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconCaption } from '@/design/Figure';
import { ArchiveIcon, ClockIcon, ShareIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { shareBackup } from '@/diary/fileTransfer';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import type { Exporter } from './useExport';

const text = strings.backup.export.json;

export function BackupCard({ exporter }: { exporter: Exporter }) {
  const { lastExportedAt } = useDiaryField('device');
  const formatter = useFormatter();
  const today = useToday();
  const status =
    lastExportedAt === null
      ? strings.settings.neverExported
      : text.lastExported(formatter.formatRelativeDateTime(lastExportedAt, today));
  return (
    <Card>
      <ListRow compact icon={ArchiveIcon} title={text.title} subtitle={text.detail} />
      <Button
        icon={ShareIcon}
        label={text.action}
        disabled={exporter.isBusy}
        onPress={() => exporter.runExport(shareBackup)}
      />
      <IconCaption icon={ClockIcon}>{status}</IconCaption>
    </Card>
  );
}
