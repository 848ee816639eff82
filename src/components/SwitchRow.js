import { StyleSheet, Switch } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { Row, RowText } from './Row';

export function SwitchRow({ title, detail, value, onChange }) {
  const palette = usePalette();
  return (
    <Row>
      <RowText title={title} detail={detail} />
      <Switch
        accessible
        // Unlike View, Switch does not translate `aria-label` for the native side.
        accessibilityLabel={title}
        accessibilityState={{ checked: value }}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.inactive, true: palette.switchActiveTrack }}
        thumbColor={palette.switchThumb}
        // Read only by the browser preview.
        activeThumbColor={palette.switchThumb}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
