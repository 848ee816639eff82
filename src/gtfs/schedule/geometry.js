import simplify from 'simplify-js';

import { getOrCreate, listUnique } from '../../domain/collections';
import { parseCoordinate, parseNumber, roundCoordinate } from './fields';
import { listSegments } from './segments';
import { streamRows } from './table';

const SHAPES_TABLE = {
  fileName: 'shapes.txt',
  requiredColumns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
  isAscii: true,
  isOptional: true,
};
// About 1 m and 300 m.
const SIMPLIFY_TOLERANCE_DEGREES = 0.00001;
const MAX_STATION_OFFSET_DEGREES = 0.003;

/** Returns the track between adjacent stations: a straight line where no shape covers a pair. */
export async function readGeometry(archive, { patterns, lines }, yieldControl) {
  const segments = listSegments(patterns, lines);
  const shapeIds = listUnique(segments.map((segment) => segment.pattern.shapeId)).filter(Boolean);
  const shapesById = await readShapes(archive, shapeIds);
  const trackSegments = [];
  for (const { from, to, pattern, lineIds } of segments) {
    const shape = shapesById.get(pattern.shapeId) ?? [];
    const orientedShape = pattern.directionId === 0 ? shape : [...shape].reverse();
    const points = cutShape(orientedShape, toPoint(from), toPoint(to));
    trackSegments.push({
      fromStationId: from.id,
      toStationId: to.id,
      lineIds,
      coordinates: simplify(points, SIMPLIFY_TOLERANCE_DEGREES, true).map(({ x, y }) => [
        roundCoordinate(x),
        roundCoordinate(y),
      ]),
    });
    await yieldControl();
  }
  return { segments: trackSegments };
}

async function readShapes(archive, shapeIds) {
  const shapesById = new Map();
  // Under ten of some 400 shapes are needed, so most of the file is never parsed.
  const shouldParse = (text) => shapeIds.some((shapeId) => text.includes(shapeId));
  await streamRows(archive, { ...SHAPES_TABLE, shouldParse }, (rows, columns) => {
    for (const row of rows) {
      const shapeId = row[columns.shape_id]?.trim();
      if (!shapeIds.includes(shapeId)) continue;
      getOrCreate(shapesById, shapeId, () => []).push({
        x: parseCoordinate('lon', row[columns.shape_pt_lon]),
        y: parseCoordinate('lat', row[columns.shape_pt_lat]),
        sequence: parseNumber('shape_pt_sequence', row[columns.shape_pt_sequence]),
      });
    }
  });
  for (const [shapeId, shape] of shapesById) {
    shape.sort((left, right) => left.sequence - right.sequence);
    shapesById.set(shapeId, removeSpikes(shape));
  }
  return shapesById;
}

// WMATA's shapes step out to each platform's position and back, which would turn trains sideways.
function removeSpikes(shape) {
  const points = [];
  for (const point of shape) {
    if (isSamePoint(point, points[points.length - 2])) points.pop();
    else if (!isSamePoint(point, points[points.length - 1])) points.push(point);
  }
  return points;
}

function isSamePoint(point, other) {
  return point.x === other?.x && point.y === other?.y;
}

function toPoint({ lat, lon }) {
  return { x: lon, y: lat };
}

function cutShape(shape, from, to) {
  const start = projectOntoShape(shape, from, 0);
  const end = start && projectOntoShape(shape, to, start.edgeIndex);
  if (!end) return [from, to];
  return [start.point, ...shape.slice(start.edgeIndex + 1, end.edgeIndex + 1), end.point];
}

// Returns the point of the shape that is nearest to `target`, or null if none is close.
function projectOntoShape(shape, target, firstEdgeIndex) {
  const xWeight = Math.cos((target.y * Math.PI) / 180) ** 2;
  let nearest = null;
  let minSquaredOffset = MAX_STATION_OFFSET_DEGREES ** 2;
  for (let edgeIndex = firstEdgeIndex; edgeIndex < shape.length - 1; edgeIndex++) {
    const start = shape[edgeIndex];
    const dx = shape[edgeIndex + 1].x - start.x;
    const dy = shape[edgeIndex + 1].y - start.y;
    const dotProduct = (target.x - start.x) * dx * xWeight + (target.y - start.y) * dy;
    const fraction = Math.min(1, Math.max(0, dotProduct / (dx * dx * xWeight + dy * dy) || 0));
    const x = start.x + fraction * dx;
    const y = start.y + fraction * dy;
    const squaredOffset = (x - target.x) ** 2 * xWeight + (y - target.y) ** 2;
    if (squaredOffset < minSquaredOffset) {
      minSquaredOffset = squaredOffset;
      nearest = { edgeIndex, point: { x, y } };
    }
  }
  return nearest;
}
