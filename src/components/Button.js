import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { background: 'accentTint', border: 'accentOutline', text: 'accent' },
};

export function Button({ label, variant = 'primary', style, ...touchableProps }) {
  const colors = VARIANT_COLORS[variant];
  const palette = usePalette();
  const colorStyle = {
    backgroundColor: palette[colors.background],
    borderColor: palette[colors.border],
  };
  return (
    <Touchable style={[styles.button, colorStyle, style]} {...touchableProps}>
      <AppText variant="rowTitle" color={colors.text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { textAlign: 'center' },
});
