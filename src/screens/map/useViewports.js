import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACE } from '../../config/theme';

const TYPICAL_CARD_HEIGHT = 236;
const MAX_CARD_FRACTION = 0.6;

/**
 * Returns the viewports for src/map/camera.js, with and without a card over the map, and the
 * layout handler that measures them.
 */
export function useViewports() {
  const windowSize = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const [layout, setLayout] = useState(null);
  const { width, height } = layout ?? windowSize;
  const { fontScale } = windowSize;

  const viewports = useMemo(() => {
    const maxCardHeight = Math.round((height - topInset) * MAX_CARD_FRACTION);
    const createViewport = (bottom) => ({
      width,
      height,
      padding: { top: topInset + MIN_TOUCH_SIZE, right: 0, bottom, left: 0 },
    });
    return {
      withoutCard: createViewport(SPACE.xl),
      withCard: createViewport(Math.min(TYPICAL_CARD_HEIGHT * fontScale, maxCardHeight)),
      maxCardHeight,
    };
  }, [width, height, topInset, fontScale]);

  // A new size frames the camera again, which a keyboard on another tab must not cause.
  function handleLayout({ nativeEvent }) {
    if (!layout && nativeEvent.layout.height > 0) setLayout(nativeEvent.layout);
  }

  return { viewports, handleLayout };
}
