import type { ReactNode } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { darkColors, radii, spacing } from './tokens';

interface SheetProps {
  readonly title: string;
  readonly isVisible: boolean;
  /** The user tapped the backdrop or pressed Back. */
  readonly onRequestClose: () => void;
  /** The closing animation has ended. iOS can drop a sheet that opens earlier. */
  readonly onHidden: () => void;
  readonly children: ReactNode;
}

export function Sheet({ title, isVisible, onRequestClose, onHidden, children }: SheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // A duration of 0 selects the library's default.
  const duration = useReducedMotion() ? 1 : 200;
  return (
    <ReactNativeModal
      aria-label={title}
      isVisible={isVisible}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onRequestClose}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onRequestClose}
      // On iOS `onModalHide` precedes the native dismissal, and Android has no `onDismiss`.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden })}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.6}
      statusBarTranslucent
      style={styles.modal}
    >
      <View style={styles.sheet} onAccessibilityEscape={onRequestClose}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </ReactNativeModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: darkColors.page },
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xl },
  title: { fontSize: 20, lineHeight: 27 },
}));
