import Footprints from 'lucide-react-native/icons/footprints';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ExpandableRow } from '../../components/ExpandableRow';
import { Section } from '../../components/Section';
import { selectSettings } from '../../store/settings';
import { SavedMinutesEditor } from './SavedMinutesEditor';

/** Reaches the editor also when no leave time is showing. */
export const SavedMinutesSection = memo(function SavedMinutesSection({ station }) {
  const savedMinutes = useSelector(selectSettings).savedMinutesByStationId[station.id];
  const title = savedMinutes
    ? `${savedMinutes} min to the platform`
    : 'Set your time to the platform';
  return (
    <Section title="When to leave">
      <Card>
        <ExpandableRow icon={Footprints} title={title} detail="From home or the drop-off area">
          <SavedMinutesEditor station={station} />
        </ExpandableRow>
      </Card>
    </Section>
  );
});
