import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { EntranceBadge } from '../../components/EntranceBadge';
import { Row, RowText } from '../../components/Row';
import { RowIcon } from '../../components/RowIcon';
import { Section } from '../../components/Section';
import { formatEntranceDetail, formatStepFreeStatus } from '../../domain/format';
import { usePalette } from '../../hooks/usePalette';
import { selectNetworkIndex } from '../../store/schedule';
import { ElevatorWarningLabel, useElevatorWarning } from '../shared/ElevatorWarning';
import { useOpenMap } from './useOpenMap';

function ExitRow({ entrance, elevatorWarning, onPress }) {
  const signLabel = entrance.signLetter ? `Exit ${entrance.signLetter}, ` : '';
  const sentences = [
    signLabel + entrance.name,
    formatStepFreeStatus(entrance),
    elevatorWarning,
    'On map',
  ];
  return (
    <Row canWrap aria-label={sentences.filter(Boolean).join('. ')} onPress={onPress}>
      <EntranceBadge entrance={entrance} />
      <RowText title={entrance.name} detail={formatEntranceDetail(entrance)}>
        <ElevatorWarningLabel text={elevatorWarning} />
      </RowText>
      <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3}>
        On map
      </AppText>
    </Row>
  );
}

export function ExitSection({ station }) {
  const palette = usePalette();
  const entrances = useSelector(selectNetworkIndex).entrancesByStationId.get(station.id);
  const elevatorWarning = useElevatorWarning(station);
  const openMap = useOpenMap(station);
  if (entrances.length === 0) return null;

  return (
    <Section title="Exits">
      <ListCard>
        {entrances.map((entrance) => (
          <ExitRow
            key={entrance.id}
            entrance={entrance}
            elevatorWarning={entrance.wheelchair ? elevatorWarning : null}
            onPress={() => openMap({ type: 'entrance', entranceId: entrance.id })}
          />
        ))}
        {entrances.length > 1 && (
          <Row onPress={() => openMap({ type: 'bestExit' })}>
            <RowIcon icon={MapPin} />
            <RowText
              title="Find the best exit"
              titleColor="accent"
              detail="Drop a pin where you’re going"
            />
            <ChevronRight size={18} color={palette.accent} />
          </Row>
        )}
      </ListCard>
    </Section>
  );
}
