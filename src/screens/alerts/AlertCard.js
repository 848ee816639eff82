import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExpandIndicator } from '../../components/ExpandIndicator';
import { IconLabel } from '../../components/IconLabel';
import { LineDiscs } from '../../components/LineDisc';
import { LineStripe } from '../../components/LineStripe';
import { Row } from '../../components/Row';
import { SPACE } from '../../config/theme';
import { getAlertTitle } from '../../domain/alerts';
import { formatPeriod } from '../../domain/format';
import { useClockFormat } from '../../hooks/useClockFormat';
import { useLines } from '../../hooks/useLines';
import { useLiveValue } from '../../hooks/useLiveValue';
import { openExternalUrl } from '../../store/lifecycle';
import { selectNetworkIndex } from '../../store/schedule';

const COLLAPSED_LINE_COUNT = 2;

/** Each new `focus` object expands the card and calls `onReveal` with its vertical offset. */
export function AlertCard({ alert, isUpcoming = false, focus, onReveal }) {
  const dispatch = useDispatch();
  const networkIndex = useSelector(selectNetworkIndex);
  const lines = useLines(alert.lineIds);
  const clockFormat = useClockFormat();
  const period = useLiveValue((nowMs) => formatPeriod(alert, nowMs, clockFormat));
  const [offsetY, setOffsetY] = useState(null);

  // The rider's last toggle holds until another focus request replaces the one it was made under.
  const [toggle, setToggle] = useState(null);
  const isExpanded = toggle && toggle.focus === focus ? toggle.isExpanded : Boolean(focus);

  const revealCard = useEffectEvent(() => onReveal(offsetY - SPACE.xs));
  const isMeasured = offsetY !== null;
  useEffect(() => {
    if (focus && isMeasured) revealCard();
  }, [focus, isMeasured]);

  const lineCount = isExpanded ? undefined : COLLAPSED_LINE_COUNT;
  const hasDescription = alert.description !== '' && alert.description !== alert.header;
  const stationNames = alert.stationIds.map((id) => networkIndex.stationsById.get(id).name);

  return (
    <Card onLayout={({ nativeEvent }) => setOffsetY(nativeEvent.layout.y)}>
      <LineStripe lines={lines} />
      <Row
        aria-expanded={isExpanded}
        onPress={() => setToggle({ focus, isExpanded: !isExpanded })}
        style={styles.summary}
      >
        <View style={styles.topRow}>
          {lines.length > 0 && <LineDiscs lines={lines} size={24} />}
          <View style={styles.spacer} />
          <ExpandIndicator isExpanded={isExpanded} />
        </View>
        <AppText variant="cardTitle">{getAlertTitle(alert, networkIndex)}</AppText>
        {hasDescription && (
          <AppText color={isExpanded ? 'text' : 'secondaryText'} numberOfLines={lineCount}>
            {alert.description}
          </AppText>
        )}
        {stationNames.length > 0 && <IconLabel icon={MapPin} text={stationNames.join(', ')} />}
        <IconLabel
          icon={isUpcoming ? CalendarClock : Clock}
          text={period}
          color={isUpcoming ? 'accent' : 'warning'}
          variant="label"
        />
      </Row>
      {isExpanded && alert.url && (
        <Button
          role="link"
          variant="secondary"
          label="Read more"
          onPress={() => dispatch(openExternalUrl(alert.url))}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
  },
  topRow: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1 },
  link: { marginHorizontal: SPACE.lg, marginBottom: SPACE.lg },
});
