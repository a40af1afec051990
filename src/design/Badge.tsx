import { StyleSheet, View } from 'react-native';
import type { Tone } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii } from './tokens';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="smallLabel" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.tile },
});
