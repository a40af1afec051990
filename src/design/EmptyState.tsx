import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Column } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

interface EmptyStateProps {
  readonly icon: IconComponent;
  readonly title: string;
  readonly message: string;
  /** The button for the next step. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Card>
      <Column gap="xs" style={styles.content}>
        <View style={styles.iconTile}>
          <Icon icon={icon} size={30} />
        </View>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { alignItems: 'center', padding: spacing.sm },
  iconTile: {
    width: 68,
    height: 68,
    marginVertical: spacing.sm,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));
