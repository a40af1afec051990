import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { strings } from '@/i18n/strings';
import { Divider } from './Card';
import { Icon } from './Icon';
import { TrashIcon } from './icons';
import { ListRow, type ListRowContent } from './ListRow';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

const ACTION_WIDTH = 88;
const DELETE_THRESHOLD = 64;

interface SwipeableRowProps extends ListRowContent {
  /** Changes when the list recycles this row for another record. */
  readonly itemKey: string;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onPress: () => void;
  /** Asks for confirmation. The row stays open until it settles. */
  readonly onDelete: () => Promise<unknown>;
}

/** One slice of a list card. A swipe to the left, or the screen reader's action, calls `onDelete`. */
export function SwipeableRow({
  itemKey,
  isFirst,
  isLast,
  onPress,
  onDelete,
  ...content
}: SwipeableRowProps) {
  const styles = useStyles();
  const [isSwiping, setSwiping] = useState(false);
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useEffect(() => offsetX.set(0), [itemKey, offsetX]);

  async function finishSwipe(isPastThreshold: boolean) {
    if (isPastThreshold) {
      offsetX.set(withTiming(-ACTION_WIDTH));
      await onDelete();
    }
    offsetX.set(withTiming(0, { duration: 160 }, () => scheduleOnRN(setSwiping, false)));
  }

  const swipe = Gesture.Pan()
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isSuccessful) =>
      scheduleOnRN(finishSwipe, isSuccessful && translationX < -DELETE_THRESHOLD),
    );

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {isSwiping && (
        <View style={styles.action}>
          <Icon icon={TrashIcon} color="danger" />
          <Text variant="smallLabel" color="danger">
            {strings.common.delete}
          </Text>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, offsetStyle]}>
          {!isFirst && <Divider />}
          <ListRow
            {...content}
            disabled={isSwiping}
            onPress={onPress}
            accessibilityActions={[{ name: 'delete', label: strings.common.delete }]}
            onAccessibilityAction={onDelete}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: scheme === 'dark' ? colors.line : colors.card,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { paddingHorizontal: spacing.lg - 1, backgroundColor: colors.card },
  action: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.md,
    backgroundColor: colors.dangerTint,
  },
}));
