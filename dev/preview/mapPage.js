// The rider's actions on the map, for the steps of a preview state.

import { waitUntil } from './page';

/** Resolves to the maplibre-gl map once it has drawn its current view. */
export async function waitForMap() {
  const selector = '[data-testid=map][data-idle=true]';
  return (await waitUntil(() => document.querySelector(selector), 'the map')).map;
}

export async function moveMap(center, zoom) {
  (await waitForMap()).jumpTo({ center, zoom });
  return waitForMap();
}

function dispatchMouse(map, type, coordinates) {
  const { left, top } = map.getCanvas().getBoundingClientRect();
  const { x, y } = map.project(coordinates);
  const options = { bubbles: true, clientX: left + x, clientY: top + y };
  map.getCanvas().dispatchEvent(new MouseEvent(type, options));
}

function waitForText(text) {
  return waitUntil(() => document.body.innerText.includes(text), `"${text}"`);
}

export async function pressMap(coordinates, expectedText) {
  const map = await waitForMap();
  for (const type of ['mousedown', 'mouseup', 'click']) dispatchMouse(map, type, coordinates);
  await waitForText(expectedText);
  await waitForMap();
}

export async function longPressMap(coordinates, expectedText) {
  const map = await waitForMap();
  dispatchMouse(map, 'mousedown', coordinates);
  await waitForText(expectedText);
  dispatchMouse(map, 'mouseup', coordinates);
  await waitForMap();
}
