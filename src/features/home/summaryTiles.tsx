import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { getPeriodRange, sliceByDateRange } from '@/core/periods';
import { formatWeightAmount } from '@/core/weight';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Figure } from '@/design/Figure';
import { Text } from '@/design/Text';
import { useDiaryField, useFormatter, useToday, useWeightUnit } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { describeWeightChange } from '@/presenters/describeWeightChange';
import { getSymptomLabel } from '@/presenters/symptomLabel';
import { openHistoryTab, type HistoryTab } from '../history/historyTabs';
import { useSymptoms } from '../sideEffects/useSymptoms';

interface SummaryTileProps {
  readonly title: string;
  readonly detail: string;
  readonly historyTab: HistoryTab;
  readonly logLabel: string;
  readonly logHref: string;
  readonly children: ReactNode;
}

function SummaryTile({ title, detail, historyTab, logLabel, logHref, children }: SummaryTileProps) {
  return (
    <Card style={styles.grow}>
      <Pressable
        role="link"
        onPress={() => openHistoryTab(historyTab)}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Text variant="caption">{title}</Text>
        {children}
        <Text variant="caption">{detail}</Text>
      </Pressable>
      <Button compact variant="tinted" label={logLabel} onPress={() => router.navigate(logHref)} />
    </Card>
  );
}

export function WeightTile() {
  const text = strings.weight;
  const formatter = useFormatter();
  const unit = useWeightUnit();
  const { heightCm } = useDiaryField('settings');
  const weights = useDiaryField('weights');
  const latest = weights.at(-1);
  const detail = latest
    ? joinDetails(
        text.bmi(formatter.formatBmi(latest.kg, heightCm)),
        describeWeightChange(weights, unit, formatter),
      )
    : strings.snapshot.noneLogged;
  return (
    <SummaryTile
      title={text.title}
      detail={detail}
      historyTab="weight"
      logLabel={text.log}
      logHref="/log/weight"
    >
      <Figure
        value={
          latest
            ? formatWeightAmount(latest.kg, unit, formatter.locale.decimalSeparator)
            : strings.common.noValue
        }
        unit={unit}
      />
    </SummaryTile>
  );
}

export function SideEffectsTile() {
  const text = strings.sideEffects;
  const symptoms = useSymptoms();
  const week = getPeriodRange('week', useToday(), useFormatter().locale.firstWeekday);
  const latest = symptoms.at(-1);
  const detail = latest
    ? text.last(getSymptomLabel(latest), latest.severity)
    : strings.snapshot.noneLogged;
  return (
    <SummaryTile
      title={text.title}
      detail={detail}
      historyTab="sideEffects"
      logLabel={text.log}
      logHref="/log/side-effect"
    >
      <Figure
        value={String(sliceByDateRange(symptoms, week, ({ occurredAt }) => occurredAt).length)}
        unit={text.thisWeek}
      />
    </SummaryTile>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  summary: { flexGrow: 1, gap: 2 },
  pressed: { opacity: 0.6 },
});
