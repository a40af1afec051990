import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapToStyles, useFontScale } from './theme';
import { spacing } from './tokens';

type Gap = keyof typeof spacing;

export function Column({ gap, style, ...props }: ViewProps & { gap: Gap }) {
  return <View {...props} style={[gaps[gap], style]} />;
}

interface RowProps extends ViewProps {
  readonly gap?: Gap;
  /** Moves children that do not fit to the next line. */
  readonly wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  readonly spread?: boolean;
  readonly align?: keyof typeof alignments;
}

export function Row({ gap = 'sm', wrap, spread, align = 'center', style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        gaps[gap],
        alignments[align],
        style,
      ]}
    />
  );
}

/** Fills the free width of a `Row`. In a wrapping row it keeps `minWidth`, scaled with the text size. */
export function Cell({ minWidth = 0, children }: { minWidth?: number; children: ReactNode }) {
  const fontScale = useFontScale();
  return <View style={[styles.cell, { flexBasis: minWidth * fontScale }]}>{children}</View>;
}

const gaps = StyleSheet.create(mapToStyles(spacing, (gap) => ({ gap })));

const alignments = StyleSheet.create({
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  // No `flexShrink`: Yoga ignores the basis of a row's only flexible child if it can also shrink.
  cell: { flexGrow: 1, maxWidth: '100%' },
});
