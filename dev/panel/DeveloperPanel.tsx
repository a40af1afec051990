import { useState, type ComponentType } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ChipGroup } from '@/design/Chips';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { RuntimeContext } from '@/diary/hooks';
import type { DevApp } from '../devApp';
import { ClockSection } from './ClockSection';
import { NotificationShade } from './NotificationShade';
import { DevAppContext } from './panelParts';
import { SystemSections } from './SystemSections';
import { WatchSection } from './WatchSection';
import { WidgetsSection } from './WidgetsSection';

const PAGES: Record<string, ComponentType> = {
  System: SystemSections,
  Widgets: WidgetsSection,
  Watch: WatchSection,
};

export function DeveloperPanel({ devApp }: { devApp: DevApp }) {
  const [pageName, setPageName] = useState('System');
  const Page = PAGES[pageName] ?? SystemSections;
  return (
    <DevAppContext value={devApp}>
      <RuntimeContext value={devApp.runtime}>
        <SafeAreaProvider>
          <ScrollView>
            <SafeAreaView style={styles.content}>
              <Text variant="heading" role="heading">
                Developer panel
              </Text>
              <ClockSection />
              <NotificationShade />
              <ChipGroup
                label="Panel page"
                options={Object.keys(PAGES)}
                getLabel={String}
                value={pageName}
                onChange={setPageName}
              />
              <Page />
            </SafeAreaView>
          </ScrollView>
        </SafeAreaProvider>
      </RuntimeContext>
    </DevAppContext>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 820, gap: spacing.md, padding: spacing.lg },
});
