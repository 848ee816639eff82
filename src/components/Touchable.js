import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '../config/theme';
import { playHaptic } from './haptics';

const PRESSED_SCALE = 0.975;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.35;
// Long enough that a touch which starts a scroll shows no feedback.
const PRESS_DELAY_MS = 60;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks while pressed and confirms the press with a haptic. */
export function Touchable({
  onPress,
  disabled = false,
  hapticStrength = 'light',
  style,
  ...pressableProps
}) {
  const isPressed = useSharedValue(false);
  const feedbackStyle = useAnimatedStyle(() => {
    const scale = isPressed.get() ? PRESSED_SCALE : 1;
    const enabledOpacity = isPressed.get() ? PRESSED_OPACITY : 1;
    return {
      opacity: disabled ? DISABLED_OPACITY : enabledOpacity,
      transform: [{ scale: withTiming(scale, { duration: MOTION_MS.press }) }],
    };
  });

  function handlePress() {
    playHaptic(hapticStrength);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={handlePress}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
