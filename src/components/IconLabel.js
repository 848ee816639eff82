import { StyleSheet, View } from 'react-native';
import { SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';

/** A short text after a small icon of the same palette color. */
export function IconLabel({
  icon: Icon,
  text,
  color = 'secondaryText',
  variant = 'secondary',
  style,
}) {
  return (
    <View style={[styles.label, style]}>
      <Icon size={15} color={usePalette()[color]} style={styles.icon} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 1, flexShrink: 1 },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
