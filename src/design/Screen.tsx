import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createThemedStyles, useTheme } from './theme';
import { spacing } from './tokens';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

export const SCREEN_PADDING = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.md,
  paddingBottom: spacing.xxl,
};

/** The page background and an opaque status bar area, for a screen that brings its own list. */
export function ScreenFrame({
  hasGradient,
  children,
}: {
  hasGradient?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <View style={[{ height: Math.max(top, spacing.lg) }, hasGradient && styles.headerColor]} />
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  /** Above the title. */
  readonly logo?: ReactNode;
  /** Stays in view, above the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function Screen({
  title,
  overline,
  subtitle,
  exit,
  hasGradient,
  logo,
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const scrollProps = useScrollToFocusedInput();
  const reachesBottomEdge = exit !== undefined && !footer;
  return (
    <ScreenFrame hasGradient={hasGradient}>
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: 'on-drag' } as const)}
        contentContainerStyle={[
          styles.content,
          reachesBottomEdge && { paddingBottom: bottom + spacing.xl },
        ]}
      >
        <View style={[styles.header, hasGradient && styles.headerColor]}>
          {hasGradient && <HeaderGradient />}
          {logo}
          <ScreenHeader
            title={title}
            overline={overline}
            subtitle={subtitle}
            exit={exit}
            hasGradient={hasGradient}
          />
        </View>
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
}

/** Starts below the header, so that white text stays on solid blue at any text size. */
function HeaderGradient() {
  const { colors } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.overscroll, styles.headerColor]} />
      <LinearGradient
        colors={[colors.header, colors.page]}
        locations={[0.1, 1]}
        style={styles.gradient}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  headerColor: { backgroundColor: colors.header },
  content: { ...SCREEN_PADDING, flexGrow: 1, gap: spacing.md },
  header: {
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  overscroll: { position: 'absolute', top: -600, height: 600, left: 0, right: 0 },
  gradient: { position: 'absolute', top: '99%', height: 340, left: 0, right: 0 },
}));
