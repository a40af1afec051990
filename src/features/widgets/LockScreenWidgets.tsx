import { View } from 'react-native';
import { Icon } from '@/design/Icon';
import { Row } from '@/design/layout';
import { Ring } from '@/design/Ring';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { describeDisplay, type WidgetProps } from './widgetContent';

/** The iPhone's inline, circular and rectangular widgets. */
export function LockScreenWidgets(props: WidgetProps) {
  const { onHeader: white } = useTheme().colors;
  const styles = useStyles();
  const { icon, title, headline, detail, summary } = describeDisplay(props);
  const entry = props.display.kind === 'countdowns' ? props.display.countdowns[0].entry : undefined;
  const ringColors = { track: `${white}4D`, arc: white, value: white, caption: white };
  return (
    <View style={styles.lockScreen}>
      <Row gap="xs">
        <Icon icon={icon} color="onHeader" size={14} />
        <Text variant="smallLabel" color="onHeader">
          {summary}
        </Text>
      </Row>
      <Row wrap>
        {entry ? (
          <Ring
            size={58}
            progress={entry.progress}
            value={entry.ringValue}
            caption={entry.ringUnit}
            colors={ringColors}
          />
        ) : (
          <Icon icon={icon} color="onHeader" size={32} />
        )}
        <View style={styles.rectangular}>
          <Text variant="smallLabel" color="onHeader" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="heading" color="onHeader">
            {headline}
          </Text>
          <Text variant="caption" color="onHeader">
            {detail}
          </Text>
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lockScreen: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.header,
  },
  rectangular: { maxWidth: '100%' },
}));
