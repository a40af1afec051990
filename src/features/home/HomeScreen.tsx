import { getActiveStatuses } from '@/core/schedule/status';
import { isMaintaining } from '@/core/tiers';
import { Cell, Row } from '@/design/layout';
import { Screen } from '@/design/Screen';
import {
  useCurrentMinute,
  useDiaryField,
  useDiaryState,
  useFormatter,
  useToday,
} from '@/diary/hooks';
import type { DiaryState } from '@/diary/state';
import { strings } from '@/i18n/strings';
import { usePreloadedHistory } from '../history/usePreloadedHistory';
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

function selectTitle({ diary, now }: DiaryState): string {
  if (isMaintaining(diary.settings, now)) return strings.home.maintainingTitle;
  const dueToday = getActiveStatuses(diary, now).filter(
    ({ medication, status }) =>
      medication.intervalDays > 1 && (status.phase === 'shotDay' || status.phase === 'due'),
  );
  if (dueToday.length === 0) return strings.home.title;
  const hasInjection = dueToday.some(({ medication }) => medication.route === 'injection');
  return strings.terms.shotDay[hasInjection ? 'injection' : 'oral'];
}

function Countdowns() {
  const medications = useDiaryField('medications');
  const shots = useDiaryField('shots');
  const countdowns = getActiveStatuses({ medications, shots }, useCurrentMinute());
  if (countdowns.length === 0) return <NoMedicationState />;
  return countdowns.map((countdown) => (
    <CountdownCard key={countdown.medication.id} {...countdown} />
  ));
}

export function HomeScreen() {
  usePreloadedHistory();
  const today = useToday();
  const formatter = useFormatter();
  const title = useDiaryState(selectTitle);
  const { nutritionEnabled } = useDiaryField('settings');

  return (
    <Screen hasGradient overline={formatter.formatLocalDate(today, 'longDay')} title={title}>
      <Countdowns />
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
      {nutritionEnabled && <NutritionTodayCard />}
      <RunningTotals />
    </Screen>
  );
}
