/** The area that the bundled tiles cover, as [west, south, east, north]. */
export const REGION_BOUNDS = [-77.56, 38.72, -76.78, 39.17];

export function isInRegion({ lat, lon }) {
  const [west, south, east, north] = REGION_BOUNDS;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
