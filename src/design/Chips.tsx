import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, spacing } from './tokens';

/** iOS maps the "tab" role to no trait, so VoiceOver would not announce a control. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly role?: 'button' | 'radio' | 'checkbox' | 'tab';
  readonly isSelected?: boolean;
  /** Shares the row's width with its siblings. */
  readonly fill?: boolean;
  readonly trailingIcon?: IconComponent;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  fill,
  trailingIcon,
}: ChipProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        fill && styles.fill,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text variant="smallLabel" color={foreground} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={16} />}
    </Pressable>
  );
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly Value[];
  readonly getLabel: (option: Value) => string;
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly fill?: boolean;
  /** Further chips after the options. */
  readonly children?: ReactNode;
}

/** A choice of one option. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  getLabel,
  value,
  onChange,
  fill,
  children,
}: ChipGroupProps<Value>) {
  return (
    <ChipRow label={label} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          fill={fill}
          onPress={() => onChange(option)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

interface ChipRowProps {
  readonly label: string;
  readonly role: 'group' | 'radiogroup';
  readonly children: ReactNode;
}

export function ChipRow({ label, role, children }: ChipRowProps) {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 15,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  fill: { flexGrow: 1, paddingHorizontal: 7 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  pressed: { opacity: 0.7 },
}));
