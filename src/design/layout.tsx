import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { spacing } from './tokens';

type Gap = keyof typeof spacing;

export function Column({ gap, style, ...props }: ViewProps & { gap: Gap }) {
  return <View {...props} style={[{ gap: spacing[gap] }, style]} />;
}

interface RowProps extends ViewProps {
  readonly gap?: Gap;
  /** Moves children that do not fit to the next line. */
  readonly wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  readonly spread?: boolean;
  readonly align?: 'center' | 'baseline' | 'stretch' | 'flex-start' | 'flex-end';
}

export function Row({ gap = 'sm', wrap, spread, align = 'center', style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        { gap: spacing[gap], alignItems: align },
        style,
      ]}
    />
  );
}

/** Fills the free width of a `Row`. In a wrapping row it keeps `minWidth`, scaled with the text size. */
export function Cell({ minWidth = 0, children }: { minWidth?: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.cell, { flexBasis: minWidth * fontScale }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
