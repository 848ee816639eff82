import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { LineDiscs } from '../../components/LineDisc';
import { Row } from '../../components/Row';
import { StarIcon } from '../../components/StarIcon';
import { RADIUS, SPACE } from '../../config/theme';
import { describeLines } from '../../domain/accessibilityLabels';
import { useLines } from '../../hooks/useLines';
import { usePalette } from '../../hooks/usePalette';
import { selectIsFavorite } from '../../store/favorites';

/** One segment of a card, so that the list can render a long card a few rows at a time. */
export const StationRow = memo(function StationRow({ station, isFirst, isLast }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const lines = useLines(station.lineIds);
  const isFavorite = useSelector((state) => selectIsFavorite(state, station.id));

  function openStation() {
    Keyboard.dismiss();
    navigation.navigate('Station', { stationId: station.id });
  }

  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: palette.surface },
      ]}
    >
      {!isFirst && <Divider />}
      <Row
        aria-label={`${station.name}${isFavorite ? ', favorite' : ''}. ${describeLines(lines)}`}
        onPress={openStation}
        style={styles.row}
      >
        <View style={styles.title}>
          <AppText variant="row" style={styles.name}>
            {station.name}
          </AppText>
          {isFavorite && <StarIcon isFilled size={16} color={palette.favorite} />}
        </View>
        <LineDiscs isDecorative lines={lines} />
        <ChevronRight size={18} color={palette.secondaryText} />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  segment: { borderCurve: 'continuous', overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { gap: SPACE.sm, paddingRight: SPACE.md },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
