import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';

const ACTION_WIDTH = 88;
const DELETE_THRESHOLD = 64;

interface SwipeTarget {
  readonly rowKey: string;
  readonly onDelete: () => Promise<unknown>;
}

interface SwipeState {
  /** The row under the current touch. */
  readonly touchedRow: SwipeTarget | null;
  /** The row that is being dragged, or is open while its confirmation is displayed. */
  readonly swipedRow: SwipeTarget | null;
}

export const SwipeContext = createContext<{
  store: StoreApi<SwipeState>;
  offsetX: SharedValue<number>;
} | null>(null);

/** One swipe gesture for all the `SwipeableRow`s of a list, which keeps each row cheap to mount. */
export function SwipeArea({ children }: { children: ReactNode }) {
  const [store] = useState(() =>
    createStore<SwipeState>(() => ({ touchedRow: null, swipedRow: null })),
  );
  const offsetX = useSharedValue(0);

  const startSwipe = () => store.setState(({ touchedRow }) => ({ swipedRow: touchedRow }));
  const endSwipe = () => store.setState({ swipedRow: null });

  // Runs before the touched row's own capture handler.
  function clearTouchedRow() {
    store.setState({ touchedRow: null });
    return false;
  }

  async function releaseRow(isPastThreshold: boolean) {
    if (isPastThreshold) {
      offsetX.set(withTiming(-ACTION_WIDTH));
      await store.getState().swipedRow?.onDelete();
    }
    offsetX.set(
      withTiming(0, { duration: 160 }, (isFinished) => {
        if (isFinished) scheduleOnRN(endSwipe);
      }),
    );
  }

  const swipe = Gesture.Pan()
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(startSwipe))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isSuccessful) =>
      scheduleOnRN(releaseRow, isSuccessful && translationX < -DELETE_THRESHOLD),
    );

  return (
    <SwipeContext value={{ store, offsetX }}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          collapsable={false}
          onStartShouldSetResponderCapture={clearTouchedRow}
          style={styles.area}
        >
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
