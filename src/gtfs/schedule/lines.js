import { LINE_DISPLAY_ORDER } from '../../config/names';
import { compareText } from '../../domain/collections';
import { parseNumber } from './fields';
import { cleanLineName } from './names';
import { streamRecords } from './table';

const ROUTES_TABLE = {
  fileName: 'routes.txt',
  requiredColumns: ['route_id', 'route_type'],
  optionalColumns: ['route_short_name', 'route_long_name', 'route_color'],
};
const NON_REVENUE_ROUTE_ID = 'NR';
const DEFAULT_COLOR = '808080';

/** Returns the rail `lines` in display order, and the `routeIds` of all routes. */
export async function readLines(archive) {
  const linesById = new Map();
  const routeIds = new Set();
  await streamRecords(archive, ROUTES_TABLE, (route) => {
    routeIds.add(route.route_id);
    if (!isRailRoute(route)) return;
    const name = cleanLineName(route.route_long_name || route.route_short_name || route.route_id);
    const color = /^#?([0-9a-f]{6})$/i.exec(route.route_color)?.[1] ?? DEFAULT_COLOR;
    linesById.set(route.route_id, {
      id: route.route_id,
      name,
      letter: name.charAt(0),
      colorHex: `#${color.toUpperCase()}`,
    });
  });
  return { lines: [...linesById.values()].sort(compareLines), routeIds };
}

export function compareLines(left, right) {
  return getRank(left) - getRank(right) || compareText(left.name, right.name);
}

function isRailRoute(route) {
  const type = parseNumber('route_type', route.route_type);
  // Tram, subway and rail, then the extended types for urban railways.
  const isRailType = type <= 2 || (type >= 400 && type < 500);
  const isShuttle = /shuttle/i.test(route.route_id + route.route_long_name);
  return isRailType && !isShuttle && route.route_id !== NON_REVENUE_ROUTE_ID;
}

function getRank(line) {
  const index = LINE_DISPLAY_ORDER.indexOf(line.name);
  return index === -1 ? LINE_DISPLAY_ORDER.length : index;
}
