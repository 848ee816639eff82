import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../config/theme';
import { usePalette } from '../hooks/usePalette';

const TONE_COLORS = {
  accent: { background: 'accentTint', icon: 'accent' },
  warning: { background: 'warningTint', icon: 'warning' },
  neutral: { background: 'fill', icon: 'secondaryText' },
};

export function RowIcon({ icon: Icon, tone = 'accent' }) {
  const palette = usePalette();
  const colors = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: palette[colors.background] }]}>
      <Icon size={18} color={palette[colors.icon]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADIUS.small,
  },
});
