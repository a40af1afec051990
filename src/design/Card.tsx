import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

export function Card({ title, style, children, ...props }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.surface, styles.padded, style]}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A card of `ListRow`s with a line between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.list]}>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0 ? [child] : [<Divider key={index} />, child],
      )}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** The heading above a card, with an optional figure at its right. */
export function SectionHeading({ title, summary }: { title: string; summary?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.sectionHeading}>
      <Text variant="smallLabel" color="secondaryText" role="heading">
        {title}
      </Text>
      {summary !== undefined && (
        <Text variant="smallLabel" color="secondaryText">
          {summary}
        </Text>
      )}
    </View>
  );
}

/** Secondary text below a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" style={useStyles().footnote}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.line : colors.card,
    boxShadow: scheme === 'dark' ? undefined : '0 6px 16px rgba(30, 58, 138, 0.07)',
  },
  padded: { padding: spacing.lg - 1, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg - 1, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.line },
  footnote: { paddingHorizontal: spacing.sm },
  sectionHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
    marginBottom: -spacing.xs,
  },
}));
