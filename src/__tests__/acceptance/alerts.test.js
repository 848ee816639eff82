import { screen } from '@testing-library/react-native';
import { buildAlert } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { openTab, press, renderApp } from '../support/renderApp';

const source = createCannedSource({
  alerts: [buildAlert({ lineIds: ['RED'], description: 'Signal problem at Takoma.' })],
});

test('check 8: a station on the delayed line shows the banner', async () => {
  await renderApp({ source });

  await press(/^Metro Center/);

  expect(screen.getByRole('button', { name: /Delays on Red/ })).toHaveTextContent(
    /Signal problem at Takoma\./,
  );
});

test('check 8: the Alerts tab lists the delay', async () => {
  await renderApp({ source });

  await openTab('Alerts');

  expect(screen.getByRole('button', { name: /Delays on Red/, expanded: false })).toBeVisible();
});
