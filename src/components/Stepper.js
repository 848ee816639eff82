import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../config/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** `name` completes the buttons' labels: "Increase refresh interval". */
export function Stepper({ name, value, unit, min, max, step = 1, onChange }) {
  const palette = usePalette();
  const iconProps = { size: 18, color: palette.text };

  function changeBy(delta) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${nextValue} ${unit}`);
  }

  return (
    <View style={[styles.stepper, { backgroundColor: palette.background }]}>
      <IconButton
        icon={Minus}
        iconProps={iconProps}
        variant="plain"
        label={`Decrease ${name}`}
        disabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <View
        style={[styles.value, { backgroundColor: palette.raised, boxShadow: palette.cardShadow }]}
      >
        <AppText variant="label">{`${value} ${unit}`}</AppText>
      </View>
      <IconButton
        icon={Plus}
        iconProps={iconProps}
        variant="plain"
        label={`Increase ${name}`}
        disabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.medium },
  value: {
    alignItems: 'center',
    minWidth: 52,
    padding: SPACE.sm,
    borderRadius: RADIUS.medium - SPACE.xs,
  },
});
