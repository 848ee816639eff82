import { screen } from '@testing-library/react-native';
import { typeSearch } from '../support/gestures';
import { getButtonLabels, openTab, press, queryHeading, renderApp } from '../support/renderApp';

const STATION_ROW = / lines?$/;

beforeEach(async () => {
  await renderApp();
  await openTab('All Stations');
});

test('the list starts in alphabetical order', () => {
  expect(getButtonLabels(STATION_ROW).slice(0, 2)).toEqual([
    'Addison Rd. Blue, Silver lines',
    'Anacostia. Green line',
  ]);
});

test('a line chip and the search combine', async () => {
  await press('Red line', 'radio');

  await typeSearch('farragut');

  expect(getButtonLabels(STATION_ROW)).toEqual(['Farragut North. Red line']);
});

test('a search without a match offers the whole list again', async () => {
  await typeSearch('georgetown');
  expect(queryHeading('No matching stations')).toBeVisible();

  await press('Show all stations');

  expect(screen.getByText('98 stations')).toBeVisible();
});

test('a row opens its station', async () => {
  await press(/^Anacostia/);

  expect(queryHeading('Anacostia')).toBeVisible();
});
