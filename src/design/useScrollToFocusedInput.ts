import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { spacing } from './tokens';

/** Props for a `ScrollView` that scroll the focused input into view once the keyboard has shrunk it. */
export function useScrollToFocusedInput() {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = ref.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) return;
      const overlap =
        input.getBoundingClientRect().bottom +
        spacing.xxl -
        viewport.getBoundingClientRect().bottom;
      if (overlap > 0) ref.current?.scrollTo({ y: scrollOffset.current + overlap });
    });
    return () => subscription.remove();
  }, []);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return { ref, onScroll, scrollEventThrottle: 16 };
}
