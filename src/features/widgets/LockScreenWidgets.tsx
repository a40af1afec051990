import { View } from 'react-native';
import { Icon } from '@/design/Icon';
import { Row } from '@/design/layout';
import { Ring } from '@/design/Ring';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { describeDisplay, describeRing, type WidgetProps } from './widgetContent';

/** The iPhone's inline, circular and rectangular widgets. */
export function LockScreenWidgets(props: WidgetProps) {
  const { onHeader: white } = useTheme().colors;
  const styles = useStyles();
  const { icon, summary } = describeDisplay(props);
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
      <Row wrap gap="md">
        {entry ? (
          <Ring size={58} {...describeRing(entry)} colors={ringColors} />
        ) : (
          <Icon icon={icon} color="onHeader" size={32} />
        )}
        <View style={styles.rectangular}>
          <RectangularLines {...props} />
        </View>
      </Row>
    </View>
  );
}

function RectangularLines(props: WidgetProps) {
  const { title, medicationLine, headline, detail, footer, summary } = describeDisplay(props);
  const countdown = props.display.kind === 'countdowns' ? props.display.countdowns[0] : undefined;
  const isShotDay = countdown?.entry.phase === 'shotDay' || countdown?.entry.phase === 'due';

  let lines = [title, headline, detail];
  if (countdown && isShotDay)
    lines = [countdown.medication.shotDayTitle, headline, medicationLine ?? detail];
  else if (countdown) lines = [summary, detail, medicationLine ?? footer];

  return lines.map((line, index) => (
    <Text
      key={index}
      variant={line === headline || line === summary ? 'heading' : 'caption'}
      color="onHeader"
      numberOfLines={1}
    >
      {line}
    </Text>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  lockScreen: {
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
