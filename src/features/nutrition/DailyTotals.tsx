import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '@/core/calendar';
import { NUTRIENTS } from '@/core/model';
import { getDailyTotals } from '@/core/nutrition';
import { Button } from '@/design/Button';
import { GlassWaterIcon } from '@/design/icons';
import { Cell, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useDiaryField, useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions } from '../shared/useActions';
import { createGlassOfWaterRequest } from './createGlassOfWaterRequest';

const text = strings.nutrition;

/** The totals of `date`, with the buttons that add to them. */
export function DailyTotals({ date }: { date: LocalDate }) {
  const { formatNumber } = useFormatter();
  const { runCommand } = useActions();
  const totals = getDailyTotals(useDiaryField('nutrition'), date);
  return (
    <>
      <Row wrap gap="md">
        {NUTRIENTS.map((nutrient) => (
          <View key={nutrient} accessible style={styles.total}>
            <Text variant="heading">
              {text.nutrients[nutrient].amount(formatNumber(totals[nutrient]))}
            </Text>
            <Text variant="caption">{text.nutrients[nutrient].caption}</Text>
          </View>
        ))}
      </Row>
      <Row wrap>
        <Cell minWidth={120}>
          <Button
            compact
            variant="tinted"
            label={text.log}
            onPress={() => router.navigate({ pathname: '/log/nutrition', params: { date } })}
          />
        </Cell>
        <Cell minWidth={146}>
          <Button
            compact
            variant="tinted"
            icon={GlassWaterIcon}
            label={text.glassOfWater}
            onPress={() => runCommand(createGlassOfWaterRequest(date))}
          />
        </Cell>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
