import { StyleSheet, View } from 'react-native';
import { EntranceBadge } from '../../components/EntranceBadge';
import { RowText } from '../../components/Row';
import { SPACE } from '../../config/theme';
import { ElevatorWarning } from '../shared/ElevatorWarning';

/** One exit of `station`. A step-free one depends on elevators, so it carries their status. */
export function ExitDetails({ station, entrance, title, detail }) {
  const sign = entrance.signLetter ? `Exit ${entrance.signLetter}. ` : '';
  return (
    <>
      <View accessible aria-label={`${sign}${title}. ${detail}`} style={styles.row}>
        <EntranceBadge entrance={entrance} isHighlighted />
        <RowText title={title} detail={detail} />
      </View>
      {entrance.wheelchair && <ElevatorWarning station={station} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
