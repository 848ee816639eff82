import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACE } from '../../config/theme';
import { usePalette } from '../../hooks/usePalette';

export function MapAttribution() {
  const backgroundColor = usePalette().background;
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={1.2}
      style={[styles.attribution, { backgroundColor }]}
    >
      © OpenStreetMap contributors · Open Data DC · US Census Bureau
    </AppText>
  );
}

const styles = StyleSheet.create({
  attribution: {
    alignSelf: 'center',
    marginVertical: SPACE.xs,
    // Wider than the card, so that it stays on one line at 320 pt.
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: 7,
    overflow: 'hidden',
    fontSize: 10,
    lineHeight: 14,
    textAlign: 'center',
  },
});
