import Accessibility from 'lucide-react-native/icons/accessibility';
import LogOut from 'lucide-react-native/icons/log-out';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADIUS } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';

/** The letter on the entrance's real sign if it has one, otherwise an elevator or exit icon. */
export function EntranceBadge({ entrance, isHighlighted = false }) {
  const palette = usePalette();
  const Icon = entrance.isElevator ? Accessibility : LogOut;
  const backgroundColor = isHighlighted ? palette.accent : palette.text;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      {entrance.signLetter ? (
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
  letter: { fontFamily: FONTS.bold },
});
