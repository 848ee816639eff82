import { typeSearch } from '../support/gestures';
import { getButtonLabels, openTab, renderApp } from '../support/renderApp';

test('check 11: a partial name in lowercase filters All Stations', async () => {
  await renderApp();
  await openTab('All Stations');

  await typeSearch('farrag');

  expect(getButtonLabels(/ lines?$/)).toEqual([
    'Farragut North. Red line',
    'Farragut West. Blue, Orange, Silver lines',
  ]);
});
