import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Clock from 'lucide-react-native/icons/clock';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ExpandableRow } from '../../components/ExpandableRow';
import { Row, RowText } from '../../components/Row';
import { RowIcon } from '../../components/RowIcon';
import { Section } from '../../components/Section';
import { formatCount, formatDay } from '../../domain/format';
import { useStationOutages } from '../../hooks/useStationOutages';

const SUMMARIES = {
  loading: { icon: Clock, title: 'Checking elevators…' },
  unknown: {
    icon: CloudOff,
    title: 'Couldn’t check elevators',
    detail: 'Some may be out of service.',
  },
  known: { icon: ArrowUpDown, title: 'No elevator outages reported' },
};

function describeOutage({ location, description, reason, returnMs }) {
  const estimate = returnMs && `Expected back ${formatDay(returnMs)}`;
  const repairStatus = [reason, estimate].filter(Boolean).join(' · ');
  return [location, description, repairStatus].filter(Boolean).join('\n');
}

export function OutageSection({ station }) {
  const { status, elevators = [], escalators = [] } = useStationOutages(station);
  const summary = SUMMARIES[status];

  return (
    <Section title="Elevators and escalators">
      <ListCard>
        {elevators.length === 0 && (
          <Row accessible>
            <RowIcon icon={summary.icon} tone="neutral" />
            <RowText title={summary.title} detail={summary.detail} />
          </Row>
        )}
        {elevators.map((outage) => (
          <Row key={outage.id} accessible>
            <RowIcon icon={TriangleAlert} tone="warning" />
            <RowText
              title="Elevator out of service"
              titleColor="warning"
              detail={describeOutage(outage)}
            />
          </Row>
        ))}
        {escalators.length > 0 && (
          <ExpandableRow
            icon={MoveUpRight}
            tone="neutral"
            title={`${formatCount(escalators.length, 'escalator')} out of service`}
          >
            {escalators.map((outage) => (
              <Row key={outage.id} accessible>
                <AppText variant="secondary">{describeOutage(outage)}</AppText>
              </Row>
            ))}
          </ExpandableRow>
        )}
      </ListCard>
    </Section>
  );
}
