import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, mapToStyles } from './theme';
import { fontFamilies, type ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof variants;
  readonly color?: ColorName;
  readonly align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const colorStyle = useColorStyles()[color ?? (variant === 'caption' ? 'secondaryText' : 'text')];
  return (
    <NativeText
      {...props}
      style={[styles.text, variants[variant], colorStyle, align && styles[align], style]}
    />
  );
}

const useColorStyles = createThemedStyles(({ colors }) =>
  mapToStyles(colors, (color) => ({ color })),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const variants = StyleSheet.create({
  display: {
    fontFamily: fontFamilies.bold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  figure: {
    fontFamily: fontFamilies.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  smallLabel: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
});
