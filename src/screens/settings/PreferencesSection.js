import { useDispatch, useSelector } from 'react-redux';
import { ListCard } from '../../components/Card';
import { ControlRow } from '../../components/ControlRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { REFRESH_SECONDS } from '../../config/limits';
import { changeSettings, selectSettings } from '../../store/settings';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function PreferencesSection() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);

  return (
    <Section title="Preferences">
      <ListCard>
        <ControlRow title="Units">
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={settings.units}
            onChange={(units) => dispatch(changeSettings({ units }))}
          />
        </ControlRow>
        <ControlRow title="Refresh every">
          <Stepper
            name="refresh interval"
            unit="s"
            min={REFRESH_SECONDS.min}
            max={REFRESH_SECONDS.max}
            step={REFRESH_SECONDS.step}
            value={settings.refreshSeconds}
            onChange={(refreshSeconds) => dispatch(changeSettings({ refreshSeconds }))}
          />
        </ControlRow>
        <SwitchRow
          title="Step-free exits only"
          detail="Applies to best exits and leave times."
          value={settings.stepFreeOnly}
          onChange={(stepFreeOnly) => dispatch(changeSettings({ stepFreeOnly }))}
        />
      </ListCard>
    </Section>
  );
}
