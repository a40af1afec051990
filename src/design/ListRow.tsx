import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, IconTile, type Tone } from './Icon';
import { ChevronRightIcon, type IconComponent } from './icons';
import { Cell } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, radii, spacing } from './tokens';

export interface ListRowContent {
  readonly icon?: IconComponent;
  readonly tone?: Tone;
  readonly title: string;
  readonly subtitle?: string;
  /** The user's own text, cut to two lines. */
  readonly note?: string;
  /** Replaces the chevron of a pressable row. */
  readonly trailing?: ReactNode;
}

type AccessibilityProps = Pick<
  PressableProps,
  'role' | 'aria-checked' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface ListRowProps extends ListRowContent, AccessibilityProps {
  readonly onPress?: () => void;
  readonly disabled?: boolean;
  /** Drops the vertical padding, for use inside a padded `Card`. */
  readonly compact?: boolean;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  note,
  trailing,
  onPress,
  compact,
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, !compact && styles.padded];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <Cell minWidth={112}>
          <Text variant="label">{title}</Text>
          {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
          {Boolean(note) && (
            <Text variant="caption" color="text" numberOfLines={2}>
              {note}
            </Text>
          )}
        </Cell>
        {trailing}
      </View>
      {onPress && trailing === undefined && <Icon icon={ChevronRightIcon} color="secondaryText" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, (pressed || pressableProps.disabled) && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends Pick<ListRowContent, 'icon' | 'title' | 'subtitle'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its target and accessible name include the label. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={value}
      trailing={indicator}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { paddingVertical: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  pressed: { opacity: 0.6 },
  track: {
    width: 48,
    height: 28,
    padding: 6,
    borderRadius: radii.pill,
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  trackOn: { padding: 3, alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 16, height: 16, borderRadius: radii.pill, backgroundColor: colors.secondaryText },
  thumbOn: { width: 22, height: 22, backgroundColor: colors.onAccent },
}));
