import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTICS = {
  light: { impact: ImpactFeedbackStyle.Light, android: AndroidHaptics.Context_Click },
  medium: { impact: ImpactFeedbackStyle.Medium, android: AndroidHaptics.Long_Press },
};

/** On Android `impactAsync` drives the motor directly and ignores the touch feedback setting. */
export function playHaptic(strength) {
  const { impact, android } = HAPTICS[strength];
  if (Platform.OS === 'android') performAndroidHapticsAsync(android);
  else impactAsync(impact);
}
