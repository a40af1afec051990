import type { ComponentProps } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from '@/design/Text';
import { darkColors, radii, spacing } from '@/design/tokens';

/** The watch is dark in both of the phone's themes. */
export function WatchText({ color = 'text', ...props }: ComponentProps<typeof Text>) {
  return <Text {...props} style={{ color: darkColors[color] }} />;
}

export function WatchButton({
  label,
  onPress,
  isPrimary,
}: {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isPrimary && styles.primary]}>
      <WatchText variant="label" align="center" color={isPrimary ? 'onAccent' : 'accent'}>
        {label}
      </WatchText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    padding: spacing.sm + 2,
    borderRadius: radii.card,
    backgroundColor: darkColors.accentTint,
  },
  primary: { backgroundColor: darkColors.accent },
});
