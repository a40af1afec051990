import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export const SPRING_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 220,
  transitionTimingFunction: cubicBezier(0.3, 1.4, 0.6, 1),
} as const;

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Dims and shrinks while pressed, then springs back. With reduced motion it only dims. */
export function SpringPressable({ style, disabled, ...props }: SpringPressableProps) {
  const [isPressed, setPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? 0.96 : 1;
  const pressedOpacity = isPressed ? 0.85 : 1;
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        SPRING_TRANSITION,
        { opacity: disabled ? 0.5 : pressedOpacity, transform: [{ scale }] },
      ]}
    />
  );
}
