import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './Icon';
import { CheckIcon, CircleAlertIcon } from './icons';
import { Cell } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar's raised button and a form's Save button. */
const BOTTOM_OFFSET = 92;

export interface Toast {
  readonly message: string;
  readonly isFailure?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Confirms a completed action. It outlives the screen that showed it. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, isFailure, action } = toast;
  return (
    <View role="status" style={[styles.toast, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Icon icon={isFailure ? CircleAlertIcon : CheckIcon} color="page" />
      <Cell>
        <Text variant="label" color="page">
          {message}
        </Text>
      </Cell>
      {action && (
        <Pressable
          role="button"
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" color="page" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card - 6,
    backgroundColor: colors.text,
    boxShadow: '0 8px 24px rgba(11, 18, 34, 0.25)',
  },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.6 },
}));
