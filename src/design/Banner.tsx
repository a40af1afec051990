import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type Tone } from './Icon';
import { CircleAlertIcon, type IconComponent } from './icons';
import { Cell, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconComponent;
  /** A `danger` banner is announced as an alert. */
  readonly tone?: Tone;
  readonly actions?: readonly { readonly label: string; readonly onPress: () => void }[];
}

export function Banner({
  title,
  message,
  icon = CircleAlertIcon,
  tone = 'notice',
  actions,
}: BannerProps) {
  const { colors } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].join(' ') : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon icon={icon} color={tone} size={20} />
      <Cell>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="text">
            {message}
          </Text>
        )}
        {actions && (
          <Row wrap style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={() => onPress()}
                style={({ pressed }) => [styles.action, pressed && styles.pressed]}
              >
                <Text variant="smallLabel" color={tone} style={styles.actionLabel}>
                  {label}
                </Text>
              </Pressable>
            ))}
          </Row>
        )}
      </Cell>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card - 4,
  },
  actions: { marginBottom: -spacing.md, marginTop: -spacing.xs },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingRight: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.6 },
});
