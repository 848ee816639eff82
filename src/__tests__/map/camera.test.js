import network from '../../data/network.generated.json';
import { indexNetwork } from '../../domain/networkIndex';
import { frameStation, frameSystem, frameWalk } from '../../map/camera';
import { toCoordinates } from '../../map/geojson';
import { projectToWorld, WORLD_SIZE } from '../../map/mercator';

const networkIndex = indexNetwork(network);
const VIEWPORT = { width: 390, height: 750, padding: { top: 90, right: 0, bottom: 220, left: 0 } };

function isVisible(point, { center, zoom, padding }) {
  const [x, y] = projectToWorld(toCoordinates(point));
  const [centerX, centerY] = projectToWorld(center);
  const scale = WORLD_SIZE * 2 ** zoom;
  return (
    Math.abs(x - centerX) * scale < VIEWPORT.width / 2 &&
    Math.abs(y - centerY) * scale < (VIEWPORT.height - padding.top - padding.bottom) / 2
  );
}

test('the system view shows every station', () => {
  const camera = frameSystem(networkIndex, VIEWPORT);

  expect(network.stations.filter((station) => !isVisible(station, camera))).toEqual([]);
});

test('every station is framed at a zoom that draws its entrances', () => {
  const zooms = network.stations.map(
    (station) => frameStation(station, networkIndex, VIEWPORT).zoom,
  );

  expect(Math.min(...zooms)).toBeGreaterThan(16);
  expect(Math.max(...zooms)).toBeLessThan(18);
});

test('every entrance is clear of the card when its station is framed', () => {
  const hiddenEntrances = network.entrances.filter((entrance) => {
    const station = networkIndex.stationsById.get(entrance.stationId);
    return !isVisible(entrance, frameStation(station, networkIndex, VIEWPORT));
  });

  expect(hiddenEntrances.map((entrance) => entrance.id)).toEqual([]);
});

test.each([0, 0.001, 0.05])('a walk of %d degrees shows the exit and the pin', (offsetDegrees) => {
  const [entrance] = network.entrances;
  const station = networkIndex.stationsById.get(entrance.stationId);
  const pin = { lat: entrance.lat + offsetDegrees, lon: entrance.lon - offsetDegrees };
  const camera = frameWalk({ station, entrance, pin }, VIEWPORT);

  expect([isVisible(entrance, camera), isVisible(pin, camera)]).toEqual([true, true]);
});
