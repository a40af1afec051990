import { useState, type ReactNode } from 'react';
import type { Instant } from '@/core/calendar';
import type { ChartPoint, TimeChartData } from '@/core/chart/timeChart';
import { Badge } from '@/design/Badge';
import { Card } from '@/design/Card';
import { Cell, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { LineChart } from './LineChart';

interface ChartCardProps {
  readonly name: string;
  readonly data: TimeChartData;
  /** Displayed until the user touches a point. It may be older than `data.range`. */
  readonly latestValue: number;
  readonly formatValue: (value: number) => string;
  readonly describeValue?: (value: number) => string;
  readonly badge?: string;
  /** Below the chart. */
  readonly children: ReactNode;
}

export function ChartCard({
  name,
  data,
  latestValue,
  formatValue,
  describeValue,
  badge,
  children,
}: ChartCardProps) {
  const { formatRelativeDateTime } = useFormatter();
  const today = useToday();
  const [selectedInstant, setSelectedInstant] = useState<Instant>();
  const selectedPoint = data.points.find(({ instant }) => instant === selectedInstant);
  const selectPoint = (point: ChartPoint | undefined) => setSelectedInstant(point?.instant);
  const value = selectedPoint?.value ?? latestValue;
  const caption = selectedPoint
    ? formatRelativeDateTime(selectedPoint.instant, today)
    : strings.history.latest;

  return (
    <Card>
      <Row wrap>
        <Cell minWidth={150}>
          <Text variant="caption">{joinDetails(caption, describeValue?.(value))}</Text>
          <Text variant="display" role="heading">
            {formatValue(value)}
          </Text>
        </Cell>
        {badge !== undefined && !selectedPoint && <Badge label={badge} />}
      </Row>
      <LineChart
        name={name}
        data={data}
        formatValue={formatValue}
        selectedPoint={selectedPoint}
        onSelectPoint={selectPoint}
      />
      {children}
    </Card>
  );
}
