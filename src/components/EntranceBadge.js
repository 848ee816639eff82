import Accessibility from 'lucide-react-native/icons/accessibility';
import LogOut from 'lucide-react-native/icons/log-out';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADIUS } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';

/** As on the map: a round icon for an elevator, else the letter of the real sign or an exit icon. */
export function EntranceBadge({ entrance, isHighlighted = false }) {
  const palette = usePalette();
  const Icon = entrance.isElevator ? Accessibility : LogOut;
  const backgroundColor = isHighlighted ? palette.accent : palette.text;
  return (
    <View
      aria-hidden
      style={[styles.badge, entrance.isElevator && styles.elevator, { backgroundColor }]}
    >
      {entrance.signLetter && !entrance.isElevator ? (
        <AppText variant="row" color="surface" allowFontScaling={false} style={styles.letter}>
          {entrance.signLetter}
        </AppText>
      ) : (
        <Icon size={18} color={palette.surface} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADIUS.small,
  },
  elevator: { borderRadius: RADIUS.pill },
  letter: { fontFamily: FONTS.bold },
});
