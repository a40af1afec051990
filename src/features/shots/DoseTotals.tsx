import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getDoseRatio } from '@/core/dose';
import { getDoseTotals } from '@/core/doseTotals';
import type { Medication, Shot } from '@/core/model';
import { Button } from '@/design/Button';
import { Cell, Row } from '@/design/layout';
import { Meter } from '@/design/Meter';
import { Text } from '@/design/Text';
import { useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';

const text = strings.totals;
const INITIAL_GROUP_COUNT = 6;

interface DoseTotalsProps {
  readonly medication: Medication;
  /** The medication's shots and skips in the period. */
  readonly shots: readonly Shot[];
  readonly label: string;
  /** Beside the total. */
  readonly accessory?: ReactNode;
}

export function DoseTotals({ medication, shots, label, accessory }: DoseTotalsProps) {
  const { formatDose } = useFormatter();
  const [groupCount, setGroupCount] = useState(INITIAL_GROUP_COUNT);
  const { total, takenCount, skippedCount, breakdown } = getDoseTotals(shots, medication.dose.unit);
  return (
    <>
      <Row wrap>
        <Cell minWidth={170}>
          <View accessible>
            <Text variant="caption">
              {joinDetails(label, text.counts(takenCount, skippedCount))}
            </Text>
            <Text variant="display" role="heading">
              {formatDose(total)}
            </Text>
          </View>
        </Cell>
        {accessory}
      </Row>
      {breakdown.slice(0, groupCount).map(({ dose, shotCount, subtotal }) => (
        <Meter
          key={formatDose(dose)}
          label={`${shotCount} × ${formatDose(dose)}`}
          valueText={`= ${formatDose(subtotal)}`}
          ratio={getDoseRatio(subtotal, total)}
        />
      ))}
      {groupCount < breakdown.length && (
        <Button
          compact
          variant="tinted"
          label={text.showMoreDoses}
          onPress={() => setGroupCount(groupCount * 2)}
        />
      )}
    </>
  );
}
