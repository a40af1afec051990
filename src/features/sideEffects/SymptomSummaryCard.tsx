import { useState } from 'react';
import { View } from 'react-native';
import { sliceByDateRange } from '@/core/periods';
import { summarizeSymptoms, type Symptom, type SymptomSummary } from '@/core/symptoms';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Cell, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { useDiaryField, useFormatter, useMainRoute } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { getSymptomLabel } from '@/presenters/symptomLabel';
import { useChartRange } from '../charts/useChartRange';

const text = strings.sideEffects;
const COLLAPSED_TYPE_COUNT = 4;
const BAR_HEIGHT = 34;

export function SymptomSummaryCard({ symptoms }: { symptoms: readonly Symptom[] }) {
  const styles = useStyles();
  const route = useMainRoute();
  const shots = useDiaryField('shots');
  const [isExpanded, setExpanded] = useState(false);
  const { range, rangeChips } = useChartRange(symptoms[0]?.occurredAt);
  const summaries = summarizeSymptoms(
    sliceByDateRange(symptoms, range, ({ occurredAt }) => occurredAt),
    shots,
  );
  const largestCount = Math.max(1, ...summaries.flatMap(({ countsByDay }) => countsByDay));

  return (
    <Card>
      <Row wrap align="flex-end">
        <Cell minWidth={120}>
          <Text variant="heading" role="heading">
            {text.summaryTitle}
          </Text>
        </Cell>
        <Cell minWidth={120}>
          <Text variant="caption" align="center">
            {text.daysAfter(route)}
          </Text>
          <View style={styles.days} aria-hidden>
            {text.dayLabels.map((label) => (
              <Text
                key={label}
                variant="smallLabel"
                align="center"
                allowFontScaling={false}
                style={styles.day}
              >
                {label}
              </Text>
            ))}
          </View>
        </Cell>
      </Row>
      {summaries.length === 0 && <Text color="secondaryText">{strings.history.emptyRange}</Text>}
      {summaries.slice(0, isExpanded ? undefined : COLLAPSED_TYPE_COUNT).map((summary, index) => (
        <SummaryRow key={index} summary={summary} largestCount={largestCount} />
      ))}
      {!isExpanded && summaries.length > COLLAPSED_TYPE_COUNT && (
        <Button
          compact
          variant="plain"
          label={text.showAll(summaries.length)}
          onPress={() => setExpanded(true)}
        />
      )}
      {rangeChips}
    </Card>
  );
}

function SummaryRow({ summary, largestCount }: { summary: SymptomSummary; largestCount: number }) {
  const styles = useStyles();
  const route = useMainRoute();
  const label = getSymptomLabel(summary);
  const detail = text.frequency(
    summary.count,
    useFormatter().formatNumber(summary.averageSeverity, 1),
  );
  return (
    <Row
      wrap
      align="flex-end"
      accessible
      role="img"
      aria-label={`${label}: ${detail}. ${text.spokenDays(route, summary.countsByDay)}`}
    >
      <Cell minWidth={120}>
        <Text variant="label">{label}</Text>
        <Text variant="caption">{detail}</Text>
      </Cell>
      <Cell minWidth={120}>
        <View style={[styles.days, styles.bars]}>
          {summary.countsByDay.map((count, dayIndex) => (
            <View
              key={dayIndex}
              style={[
                styles.bar,
                count > 0 && styles.filledBar,
                { height: 3 + (count / largestCount) * BAR_HEIGHT },
              ]}
            />
          ))}
        </View>
      </Cell>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, fontSize: 11 },
  bars: { paddingBottom: 3 },
  bar: { flex: 1, marginHorizontal: 2, borderRadius: 4, backgroundColor: colors.line },
  filledBar: { backgroundColor: colors.accent },
}));
