import { useState } from 'react';
import { View } from 'react-native';
import { toLocalDate } from '@/core/calendar';
import { getDosePeriods } from '@/core/chart/dosePeriods';
import type { Medication, Shot } from '@/core/model';
import { Button } from '@/design/Button';
import { Card, Divider } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { DoseStepsChart } from '../charts/DoseStepsChart';

const INITIAL_STEP_COUNT = 8;

export function DoseHistoryCard({
  medication,
  shots,
}: {
  medication: Medication;
  shots: readonly Shot[];
}) {
  const { formatDose, formatDateRange } = useFormatter();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(INITIAL_STEP_COUNT);
  const periods = getDosePeriods(medication, shots);
  if (periods.length === 0) return null;

  return (
    <Card title={strings.totals.doseHistory}>
      <DoseStepsChart periods={periods} />
      <View>
        {periods
          .slice(-visibleCount)
          .reverse()
          .map((step, index) => (
            <View key={index}>
              <Divider />
              <ListRow
                title={joinDetails(
                  formatDose(step.dose),
                  strings.totals.count(medication.route, step.shotCount),
                )}
                subtitle={formatDateRange(
                  { from: toLocalDate(step.firstTakenAt), to: toLocalDate(step.lastTakenAt) },
                  today,
                )}
                trailing={<Text variant="heading">{formatDose(step.subtotal)}</Text>}
              />
            </View>
          ))}
      </View>
      {visibleCount < periods.length && (
        <Button
          compact
          variant="tinted"
          label={strings.totals.showEarlier}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </Card>
  );
}
