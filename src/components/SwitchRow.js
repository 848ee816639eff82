import { Switch } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { Row, RowText } from './Row';

export function SwitchRow({ title, detail, value, onChange }) {
  const palette = usePalette();
  return (
    <Row>
      <RowText title={title} detail={detail} />
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.switchTrack, true: palette.switchActiveTrack }}
        thumbColor={palette.switchThumb}
        activeThumbColor={palette.switchThumb}
      />
    </Row>
  );
}
