import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { LineDisc } from '../../components/LineDisc';
import { Row, RowText } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatClockTime } from '../../domain/format';
import { useClockFormat } from '../../hooks/useClockFormat';
import { selectNetworkIndex } from '../../store/schedule';
import { useStationTimetable } from './useStationTimetable';

function TimetableRow({ row, line, clockFormat }) {
  const first = `First ${formatClockTime(row.firstMs, clockFormat)}`;
  const last = `Last ${formatClockTime(row.lastMs, clockFormat)}`;
  const frequency = row.headwayMinutes && `About every ${row.headwayMinutes} min now`;
  const sentence = [`${line.name} line to ${row.destination}, scheduled`, first, last, frequency];

  return (
    <Row accessible aria-label={sentence.filter(Boolean).join('. ')}>
      <LineDisc line={line} size={32} />
      <RowText title={row.destination} detail={`${first} · ${last}`}>
        {frequency ? (
          <AppText variant="secondary" color="secondaryText">
            {frequency}
          </AppText>
        ) : null}
      </RowText>
    </Row>
  );
}

export function TimetableSection({ station }) {
  const { linesById } = useSelector(selectNetworkIndex);
  const clockFormat = useClockFormat();
  const { rows = [] } = useStationTimetable(station);
  if (rows.length === 0) return null;

  return (
    <Section title="Timetable · scheduled, not live">
      <ListCard>
        {rows.map((row) => (
          <TimetableRow
            key={row.key}
            row={row}
            line={linesById.get(row.lineId)}
            clockFormat={clockFormat}
          />
        ))}
      </ListCard>
    </Section>
  );
}
