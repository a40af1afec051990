import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii } from './tokens';

interface MeterProps {
  readonly label: string;
  readonly valueText: string;
  /** From 0 to 1. */
  readonly ratio: number;
}

/** A labelled horizontal bar. */
export function Meter({ label, valueText, ratio }: MeterProps) {
  const styles = useStyles();
  return (
    <Column gap="xs" accessible>
      <Row spread wrap gap="xs">
        <Text variant="label">{label} </Text>
        <Text variant="label">{valueText}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${ratio * 100}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.accentTint },
  bar: { height: 8, minWidth: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
