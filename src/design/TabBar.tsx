import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_ROLE } from './Chips';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { SPRING_TRANSITION } from './SpringPressable';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

export interface TabItem {
  readonly label: string;
  readonly icon: IconComponent;
  readonly isRaised?: boolean;
}

interface TabBarProps<Tab> {
  readonly tabs: readonly Tab[];
  readonly selectedIndex: number;
  readonly onSelect: (tab: Tab) => void;
}

export function TabBar<Tab extends TabItem>({ tabs, selectedIndex, onSelect }: TabBarProps<Tab>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [tabWidth, setTabWidth] = useState(0);
  const highlightPosition = {
    width: tabWidth,
    opacity: tabs[selectedIndex]?.isRaised ? 0 : 1,
    transform: [{ translateX: selectedIndex * tabWidth }],
  };

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <View
        role="tablist"
        style={styles.tabs}
        onLayout={({ nativeEvent }) =>
          setTabWidth(nativeEvent.layout.width / tabs.length || tabWidth)
        }
      >
        {tabWidth > 0 && (
          <Animated.View
            style={[styles.highlight, !isMotionReduced && SPRING_TRANSITION, highlightPosition]}
          />
        )}
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.label}
            tab={tab}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(tab)}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({
  tab,
  isSelected,
  onPress,
}: {
  tab: TabItem;
  isSelected: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Pressable
      role={TAB_ROLE}
      aria-selected={isSelected}
      // Five labels cannot grow, so iOS shows the label enlarged on a long press, as its own tab bar does.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tab,
        tab.isRaised && styles.raisedTab,
        pressed && styles.pressed,
      ]}
    >
      <View style={tab.isRaised && styles.raisedButton}>
        <Icon
          icon={tab.icon}
          color={tab.isRaised ? 'onAccent' : color}
          size={tab.isRaised ? 26 : 22}
        />
      </View>
      <Text variant="smallLabel" color={color} allowFontScaling={false} style={styles.label}>
        {tab.label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
    boxShadow: '0 -4px 16px rgba(30, 58, 138, 0.08)',
  },
  tabs: { flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 7,
  },
  raisedTab: { marginTop: -22 },
  raisedButton: {
    width: 50,
    height: 50,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: '0 4px 10px rgba(43, 80, 214, 0.3)',
  },
  label: { fontSize: 10.5, lineHeight: 14, letterSpacing: -0.15 },
  pressed: { opacity: 0.7 },
}));
