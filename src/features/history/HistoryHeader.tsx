import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/design/Chips';
import { ScreenHeader } from '@/design/ScreenHeader';
import { spacing } from '@/design/tokens';
import { useMainRoute } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useHistoryTabs } from './historyTabs';

export function HistoryHeader() {
  const { tabs, selectedTab } = useHistoryTabs();
  const isOralOnly = useMainRoute() === 'oral';
  return (
    <View>
      <View style={styles.title}>
        <ScreenHeader title={strings.shell.tabs.history} />
      </View>
      <ScrollView
        horizontal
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
