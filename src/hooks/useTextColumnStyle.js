import { useWindowDimensions } from 'react-native';

// The width of the longest word of a station name, at the normal text size.
const MIN_TEXT_WIDTH = 90;

/**
 * Returns the style of a row's flexible text. In a row that wraps, large text then moves the next
 * element to a new line instead of breaking a word.
 */
export function useTextColumnStyle() {
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  return { flex: 1, minWidth: MIN_TEXT_WIDTH * fontScale };
}
