import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/design/Chips';
import { ScreenHeader } from '@/design/ScreenHeader';
import { spacing } from '@/design/tokens';
import { useMainRoute } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useHistoryTabs } from './historyTabs';

export function HistoryHeader() {
  const { tabs, selectedTab } = useHistoryTabs();
  const isOralOnly = useMainRoute() === 'oral';
  const scrollView = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const overflowWidth = Math.max(0, rowWidth - useWindowDimensions().width);
  // The tabs are about equally wide, so this offset keeps the selected one in view.
  const scrollOffset = (overflowWidth * tabs.indexOf(selectedTab)) / (tabs.length - 1);
  useEffect(
    () => scrollView.current?.scrollTo({ x: scrollOffset, animated: false }),
    [scrollOffset],
  );

  return (
    <View>
      <View style={styles.title}>
        <ScreenHeader title={strings.shell.tabs.history} />
      </View>
      <ScrollView
        ref={scrollView}
        horizontal
        onContentSizeChange={setRowWidth}
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <Chip
            key={tab}
            fill
            role="tab"
            label={
              tab === 'shots' && isOralOnly ? strings.history.dosesTab : strings.history.tabs[tab]
            }
            isSelected={tab === selectedTab}
            onPress={() => router.setParams({ tab })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tabs: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
