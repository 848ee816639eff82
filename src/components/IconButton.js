import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  surface: { icon: 'text', background: 'surface', shadow: 'cardShadow' },
  floating: { icon: 'text', background: 'surface', shadow: 'floatingShadow' },
  header: { icon: 'onHeader', background: 'headerControl' },
  plain: { icon: 'secondaryText' },
};

/** A round button that shows `icon`, a component that takes `size` and `color`. */
export function IconButton({
  icon: Icon,
  iconProps,
  label,
  variant = 'surface',
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  if (!label) throw new Error('IconButton requires the label prop for screen readers.');

  const colors = VARIANT_COLORS[variant];
  const colorStyle = {
    backgroundColor: palette[colors.background],
    boxShadow: palette[colors.shadow],
  };
  return (
    <Touchable aria-label={label} style={[styles.button, colorStyle, style]} {...touchableProps}>
      <Icon size={22} color={palette[colors.icon]} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
  },
});
