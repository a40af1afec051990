import { Pressable, StyleSheet } from 'react-native';
import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { ChevronRightIcon } from '@/design/icons';
import { Text } from '@/design/Text';
import { MIN_TARGET_SIZE } from '@/design/tokens';
import { useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { openHistoryTab } from '../history/historyTabs';
import { DailyTotals } from './DailyTotals';

export function NutritionTodayCard() {
  const today = useToday();
  return (
    <Card>
      <Pressable
        role="link"
        onPress={() => openHistoryTab('nutrition')}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <Text variant="heading">{strings.nutrition.today}</Text>
        <Icon icon={ChevronRightIcon} color="secondaryText" />
      </Pressable>
      <DailyTotals date={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pressed: { opacity: 0.6 },
});
