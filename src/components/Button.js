import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'accentTint', text: 'accent' },
};

export function Button({ label, variant = 'primary', style, ...touchableProps }) {
  const colors = VARIANT_COLORS[variant];
  const backgroundColor = usePalette()[colors.background];
  return (
    <Touchable style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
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
    borderRadius: RADIUS.pill,
  },
  label: { textAlign: 'center' },
});
