import { useState } from 'react';
import { listEntryInstants } from '@/core/backup/entryInstants';
import { getNoon, toLocalDate } from '@/core/calendar';
import { buildCollections, getRecords } from '@/core/collections';
import { getRecentRange, MONTH_COUNT_BY_SPAN, RECENT_SPANS } from '@/core/periods';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chips';
import { IconCaption } from '@/design/Figure';
import { CalendarIcon, FileTextIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { MARK_PATHS } from '@/design/markPaths';
import { lightColors } from '@/design/tokens';
import { shareReport } from '@/diary/fileTransfer';
import { useDiary, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { PlusBadge } from '../plus/PlusBadge';
import { usePlusAction } from '../plus/usePlusAction';
import { DateRangeFields } from '../shared/DateRangeFields';
import type { Exporter } from './useExport';

const text = strings.backup.export;
const PERIODS = [...RECENT_SPANS, 'custom'] as const;
const REPORT_THEME = { colors: lightColors, markPaths: MARK_PATHS };

export function ReportCard({ exporter }: { exporter: Exporter }) {
  const diary = useDiary();
  const formatter = useFormatter();
  const today = useToday();
  const runWithPlus = usePlusAction('pdfExport');
  const oldestEntries = buildCollections((name) => getRecords(diary, name).slice(0, 1));
  const firstDate = toLocalDate(
    listEntryInstants(oldestEntries).reduce((left, right) => Math.min(left, right), getNoon(today)),
  );
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('quarter');
  const [customRange, setCustomRange] = useState(() =>
    getRecentRange(MONTH_COUNT_BY_SPAN.month, firstDate, today),
  );
  const range =
    period === 'custom'
      ? customRange
      : getRecentRange(MONTH_COUNT_BY_SPAN[period], firstDate, today);
  const exportReport = () =>
    exporter.runExport((runtime, onProgress) =>
      shareReport(runtime, range, REPORT_THEME, onProgress),
    );

  return (
    <Card>
      <ListRow
        compact
        icon={FileTextIcon}
        title={text.pdf.title}
        subtitle={text.pdf.detail}
        trailing={<PlusBadge feature="pdfExport" />}
      />
      <ChipGroup
        fill
        label={strings.totals.period}
        options={PERIODS}
        getLabel={(option) => text.periods[option]}
        value={period}
        onChange={setPeriod}
      />
      {period === 'custom' ? (
        <DateRangeFields value={customRange} onChange={setCustomRange} />
      ) : (
        <IconCaption icon={CalendarIcon}>{formatter.formatDateRange(range, today)}</IconCaption>
      )}
      <Button
        variant="tinted"
        label={text.pdf.action}
        disabled={exporter.isBusy}
        onPress={() => runWithPlus(exportReport)}
      />
    </Card>
  );
}
