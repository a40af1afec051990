import { use } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { strings } from '@/i18n/strings';
import { Divider } from './Card';
import { Icon } from './Icon';
import { TrashIcon } from './icons';
import { ListRow, type ListRowContent } from './ListRow';
import { SwipeContext } from './SwipeArea';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: strings.common.delete }];

interface SwipeableRowProps {
  readonly rowKey: string;
  readonly content: ListRowContent;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onPress: () => void;
  /** Asks for confirmation. The row stays open until it settles. */
  readonly onDelete: () => Promise<unknown>;
}

/** One slice of a list card. A swipe to the left, or the screen reader's action, calls `onDelete`. */
export function SwipeableRow({
  rowKey,
  content,
  isFirst,
  isLast,
  onPress,
  onDelete,
}: SwipeableRowProps) {
  const styles = useStyles();
  const swipe = use(SwipeContext);
  if (!swipe) throw new Error('SwipeableRow requires a SwipeArea');
  const { store, offsetX } = swipe;
  const isSwiped = useStore(store, (state) => state.swipedRow?.rowKey === rowKey);

  function markAsTouched() {
    store.setState({ touchedRow: { rowKey, onDelete } });
    return false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={markAsTouched}
      style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      <ListRow
        {...content}
        disabled={isSwiped}
        onPress={onPress}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
      />
      {isSwiped && <SwipeOverlay content={content} offsetX={offsetX} />}
    </View>
  );
}

function SwipeOverlay({
  content,
  offsetX,
}: {
  content: ListRowContent;
  offsetX: SharedValue<number>;
}) {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  return (
    <View aria-hidden style={[styles.overlay, styles.action]}>
      <Icon icon={TrashIcon} color="danger" />
      <Text variant="smallLabel" color="danger">
        {strings.common.delete}
      </Text>
      <Animated.View style={[styles.overlay, styles.row, offsetStyle]}>
        <ListRow {...content} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  slice: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg - 1,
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
  row: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg - 1,
    backgroundColor: colors.card,
  },
  overlay: { position: 'absolute', inset: 0 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.md,
    backgroundColor: colors.dangerTint,
  },
}));
