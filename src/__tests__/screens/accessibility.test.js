import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { buildAlert, buildOutage } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { IconButton } from '../../components/IconButton';
import { StarIcon } from '../../components/StarIcon';
import { buildGlenmontTrip, createFavoritesStorage, METRO_CENTER } from '../support/appFixtures';
import { setSwitch } from '../support/gestures';
import { openTab, press, renderApp } from '../support/renderApp';

const CONTROL_ROLE = /^(button|tab|link|radio|checkbox|switch|searchbox)$/;

const SCREEN_OPENERS = {
  Nearby: async () => {},
  Favorites: () => openTab('Favorites'),
  'All Stations': () => openTab('All Stations'),
  Map: () => openTab('Map'),
  Alerts: async () => {
    await openTab('Alerts');
    await press(/Delays on Red/);
  },
  'Station Detail': async () => {
    await press(/^Metro Center/);
    await press(/^Leave /);
  },
  Train: async () => {
    await press(/^Metro Center/);
    await press(/^Red line to Glenmont, 8 cars/);
  },
  Settings: async () => {
    await press('Settings');
    await setSwitch('Push alerts', true);
  },
};

function isControl({ type, props }) {
  const handlers = [props.onClick, props.onChangeText, props.onChange];
  return typeof type === 'string' && handlers.some(Boolean);
}

test.each(Object.keys(SCREEN_OPENERS))(
  'every control on %s has a role and a name',
  async (screenName) => {
    await renderApp({
      storage: createFavoritesStorage([METRO_CENTER]),
      source: createCannedSource({
        trips: [buildGlenmontTrip(900)],
        alerts: [buildAlert({ url: 'https://example.com' })],
        outages: [buildOutage({ unitType: 'ESCALATOR' })],
      }),
    });
    await SCREEN_OPENERS[screenName]();

    const controls = screen.UNSAFE_root.findAll(isControl).filter(
      (control) => !isHiddenFromAccessibility(control),
    );
    const namedControls = screen.getAllByRole(CONTROL_ROLE, { name: /\w/ });

    expect(controls.length).toBeGreaterThan(3);
    expect(
      controls.filter((control) => !namedControls.includes(control)).map(({ type }) => type),
    ).toEqual([]);
  },
);

test('an icon button cannot be created without a label', () => {
  expect(() => render(<IconButton icon={StarIcon} onPress={() => {}} />)).toThrow(
    'IconButton requires the label prop',
  );
});
