import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExpandIndicator } from '../../components/ExpandIndicator';
import { IconLabel } from '../../components/IconLabel';
import { LineDiscs } from '../../components/LineDisc';
import { Row } from '../../components/Row';
import { SPACE } from '../../config/theme';
import { describeLines } from '../../domain/accessibilityLabels';
import { getAlertTitle } from '../../domain/alerts';
import { formatPeriod } from '../../domain/format';
import { useClockFormat } from '../../hooks/useClockFormat';
import { useLines } from '../../hooks/useLines';
import { useLiveValue } from '../../hooks/useLiveValue';
import { openWebPage } from '../../store/lifecycle';
import { selectNetworkIndex } from '../../store/schedule';

const COLLAPSED_LINE_COUNT = 2;

/** A card that mounts with `isRequested` starts expanded, and calls `onReveal` with its offset. */
export function AlertCard({ alert, isUpcoming = false, isRequested = false, onReveal }) {
  const dispatch = useDispatch();
  const networkIndex = useSelector(selectNetworkIndex);
  const lines = useLines(alert.lineIds);
  const clockFormat = useClockFormat();
  const period = useLiveValue((nowMs) => formatPeriod(alert, nowMs, clockFormat));
  const [isExpanded, setIsExpanded] = useState(isRequested);
  const shouldRevealRef = useRef(isRequested);

  function handleLayout({ nativeEvent }) {
    if (shouldRevealRef.current) onReveal(nativeEvent.layout.y - SPACE.xs);
    shouldRevealRef.current = false;
  }

  const numberOfLines = isExpanded ? undefined : COLLAPSED_LINE_COUNT;
  const hasDescription = alert.description !== '' && alert.description !== alert.header;
  const stationNames = alert.stationIds.map((id) => networkIndex.stationsById.get(id).name);

  return (
    <Card onLayout={handleLayout}>
      <Row
        aria-expanded={isExpanded}
        accessibilityHint={lines.length > 0 ? describeLines(lines) : undefined}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.topRow}>
          <LineDiscs isDecorative lines={lines} size={24} />
          <ExpandIndicator isExpanded={isExpanded} />
        </View>
        <AppText variant="cardTitle">{getAlertTitle(alert, networkIndex)}</AppText>
        {hasDescription && (
          <AppText color={isExpanded ? 'text' : 'secondaryText'} numberOfLines={numberOfLines}>
            {alert.description}
          </AppText>
        )}
        {stationNames.length > 0 && <IconLabel icon={MapPin} text={stationNames.join(', ')} />}
        <IconLabel
          icon={isUpcoming ? CalendarClock : Clock}
          text={period}
          color={isUpcoming ? 'text' : 'warning'}
          variant="label"
        />
      </Row>
      {isExpanded && alert.url && (
        <Button
          role="link"
          variant="secondary"
          label="Open in browser"
          onPress={() => dispatch(openWebPage(alert.url))}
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
    paddingVertical: SPACE.lg,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  link: { marginHorizontal: SPACE.lg, marginBottom: SPACE.lg },
});
