import { View } from 'react-native';
import type { Countdown } from '@/core/snapshot';
import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { Cell, Row } from '@/design/layout';
import { getRingColors, Ring } from '@/design/Ring';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/design/tokens';
import {
  describeCountdown,
  describeDisplay,
  describeRing,
  type WidgetProps,
} from './widgetContent';

/** The layout of the small widget, and of every size while a notice is displayed. */
export function WidgetSummary(props: WidgetProps) {
  const styles = useStyles();
  const { icon, tone, title, medicationLine, headline, detail, footer } = describeDisplay(props);
  return (
    <View style={styles.summary}>
      <Row gap="xs">
        <Icon icon={icon} color={tone} size={14} />
        <Text variant="smallLabel" color={tone} numberOfLines={1}>
          {title}
        </Text>
      </Row>
      <View>
        {medicationLine !== undefined && <Text variant="smallLabel">{medicationLine}</Text>}
        <Text variant="figure" style={styles.headline}>
          {headline}
        </Text>
        <Text variant="smallLabel">{detail}</Text>
      </View>
      <Text variant="caption">{footer}</Text>
    </View>
  );
}

export function WidgetCountdown({
  countdown,
  ringSize,
  ...props
}: Omit<WidgetProps, 'display'> & { countdown: Countdown; ringSize: number }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { medication, entry } = countdown;
  const { tone, title, medicationLine, headline } = describeCountdown(countdown, props);
  return (
    <Row wrap gap="lg">
      <Ring size={ringSize} {...describeRing(entry)} colors={getRingColors(colors, tone)} />
      <Cell minWidth={116}>
        <Text variant="heading">{medicationLine ?? title}</Text>
        {typeof headline !== 'string' && (
          <Text variant="heading" color="accent">
            {headline}
          </Text>
        )}
        <Text variant="smallLabel">{entry.dueLine}</Text>
        {entry.phase === 'notLogged' && <Text variant="caption">{entry.footer}</Text>}
        <Text variant="caption">
          {props.showsNames ? medication.lastLineWithSite : medication.lastLine}
        </Text>
        <View style={styles.button}>
          <Text variant="smallLabel" color="onAccent">
            {medication.logLabel}
          </Text>
        </View>
      </Cell>
    </Row>
  );
}

export function SmallWidget(props: WidgetProps) {
  return (
    <Card style={useStyles().small}>
      <WidgetSummary {...props} />
    </Card>
  );
}

export function MediumWidget(props: WidgetProps) {
  const { display } = props;
  return (
    <Card style={useStyles().medium}>
      {display.kind === 'countdowns' ? (
        <WidgetCountdown {...props} countdown={display.countdowns[0]} ringSize={118} />
      ) : (
        <WidgetSummary {...props} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  small: { minWidth: 168, maxWidth: '100%', minHeight: 168 },
  medium: { minHeight: 168, justifyContent: 'center' },
  summary: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  headline: { fontSize: 24 },
  button: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
