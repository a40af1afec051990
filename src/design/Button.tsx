import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, radii, spacing } from './tokens';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconComponent;
  readonly variant?: ButtonVariant;
  readonly compact?: boolean;
  readonly disabled?: boolean;
}

export function Button({ label, onPress, icon, variant, compact, disabled }: ButtonProps) {
  return (
    <ButtonFrame onPress={onPress} variant={variant} compact={compact} disabled={disabled}>
      <ButtonContent label={label} icon={icon} variant={variant} compact={compact} />
    </ButtonFrame>
  );
}

type ButtonFrameProps = Omit<ButtonProps, 'label' | 'icon'> & { readonly children: ReactNode };

export function ButtonFrame({
  onPress,
  variant = 'primary',
  compact,
  disabled,
  children,
}: ButtonFrameProps) {
  const { colors } = useTheme();
  const { background } = VARIANTS[variant];
  return (
    <SpringPressable
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {children}
    </SpringPressable>
  );
}

type ButtonContentProps = Omit<ButtonProps, 'onPress' | 'disabled'>;

export function ButtonContent({ label, icon, variant = 'primary', compact }: ButtonContentProps) {
  const { foreground } = VARIANTS[variant];
  return (
    <>
      {icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        align="center"
        style={compact ? styles.compactLabel : styles.label}
      >
        {label}
      </Text>
    </>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & {
  readonly icon: IconComponent;
};

export function IconButton({ label, onPress, icon, disabled }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <SpringPressable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.iconButton, { backgroundColor: colors.accentTint }]}
    >
      <Icon icon={icon} size={20} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 25,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  label: { fontSize: 16 },
  compactLabel: { fontSize: 14 },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
