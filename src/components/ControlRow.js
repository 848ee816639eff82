import { StyleSheet } from 'react-native';
import { SPACE } from '../config/theme';
import { AppText } from './AppText';
import { Row } from './Row';

/** A title beside a control, which moves below it when large text leaves no room. */
export function ControlRow({ title, children }) {
  return (
    <Row style={styles.row}>
      <AppText variant="rowTitle">{title}</AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between', gap: SPACE.xs },
});
