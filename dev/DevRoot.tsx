import { useEffect, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { App } from '@/App';
import { createThemedStyles } from '@/design/theme';
import type { DevApp } from './devApp';
import { DeveloperPanel } from './panel/DeveloperPanel';

/** From this width, public/index.html puts the app in a phone-sized frame. */
const WIDE_WINDOW_WIDTH = 900;

export function DevRoot({ devApp }: { devApp: DevApp }) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setPanelOpen] = useState(false);

  useEffect(() => {
    const { fireDueNotifications } = devApp.standIns.reminders;
    const interval = setInterval(fireDueNotifications, 1000);
    const unsubscribe = devApp.phone.subscribe(fireDueNotifications);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [devApp]);

  return (
    <View style={styles.fill}>
      <View id="phone" role="main" style={styles.fill}>
        <App runtime={devApp.runtime} DatePicker={devApp.DatePicker} />
      </View>
      {(isWide || isPanelOpen) && (
        <View
          role="complementary"
          aria-label="Developer panel"
          style={[styles.panel, isWide ? styles.besidePhone : styles.overPhone]}
        >
          <DeveloperPanel devApp={devApp} />
        </View>
      )}
      {!isWide && (
        <Pressable
          id="panel-handle"
          role="button"
          aria-label="Developer panel"
          aria-expanded={isPanelOpen}
          onPress={() => setPanelOpen(!isPanelOpen)}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  besidePhone: { left: 454 },
  overPhone: { left: 0, backgroundColor: colors.page },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 15,
    height: 64,
    alignItems: 'flex-end',
  },
  grip: {
    flex: 1,
    width: 4,
    borderRadius: 2,
    backgroundColor: colors.secondaryText,
    opacity: 0.35,
  },
}));
