import { getActiveStatuses } from '@/core/schedule/status';
import { isMaintaining } from '@/core/tiers';
import { Cell, Row } from '@/design/layout';
import { Screen } from '@/design/Screen';
import { useDiaryField, useFormatter, useNow } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { usePreloadedHistory } from '../history/historyTabs';
import { NoMedicationState } from '../medications/NoMedicationState';
import { NutritionTodayCard } from '../nutrition/NutritionTodayCard';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { RejectedWatchActions } from '../watch/RejectedWatchActions';
import { HealthBanner } from '../weight/HealthBanner';
import { WeightBandCard } from '../weight/WeightBandCard';
import { CountdownCard } from './CountdownCard';
import { RunningTotals } from './RunningTotals';
import { SideEffectsTile, WeightTile } from './summaryTiles';
import { SyncFailureBanners } from './SyncFailureBanners';

export function HomeScreen() {
  usePreloadedHistory();
  const now = useNow();
  const formatter = useFormatter();
  const settings = useDiaryField('settings');
  const medications = useDiaryField('medications');
  const shots = useDiaryField('shots');
  const countdowns = getActiveStatuses({ medications, shots }, now);

  const dueToday = countdowns.filter(
    ({ medication, status }) =>
      medication.intervalDays > 1 && (status.phase === 'shotDay' || status.phase === 'due'),
  );
  const route = dueToday.some(({ medication }) => medication.route === 'injection')
    ? 'injection'
    : 'oral';
  const title = dueToday.length > 0 ? strings.terms.shotDay[route] : strings.home.title;

  return (
    <Screen
      hasGradient
      overline={formatter.formatInstant(now, 'longDay')}
      title={isMaintaining(settings, now) ? strings.home.maintainingTitle : title}
    >
      {countdowns.length === 0 && <NoMedicationState />}
      {countdowns.map((countdown) => (
        <CountdownCard key={countdown.medication.id} {...countdown} />
      ))}
      <ReminderBanner />
      <SyncFailureBanners />
      <RejectedWatchActions />
      <HealthBanner />
      <Row wrap gap="md" align="stretch">
        <Cell minWidth={156}>
          <WeightTile />
        </Cell>
        <Cell minWidth={156}>
          <SideEffectsTile />
        </Cell>
      </Row>
      <WeightBandCard />
      {settings.nutritionEnabled && <NutritionTodayCard />}
      <RunningTotals />
    </Screen>
  );
}
