import { Resvg } from '@resvg/resvg-js';
import { PALETTES } from '../../src/config/theme';
import {
  MARKER_LETTERS,
  MARKER_PIXEL_RATIO,
  MAX_SECTOR_COUNT,
  SECTOR_RADIUS_PIXELS,
} from '../../src/map/basemapFormat';
import { resolveFontPath } from './glyphs';

// Lucide's `log-out` and `accessibility` (ISC license), which EntranceBadge also shows.
const ENTRANCE_ICONS = {
  exit: '<path d="m16 17 5-5-5-5M21 12H9M9 21H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2h4"/>',
  elevator: `<circle cx="16" cy="4" r="1"/><path d="m18 19 1-7-6 1M5 8l3-3 5.5 3-2.36 3.5"/>
    <path d="M4.24 14.5a5 5 0 0 0 6.88 6M13.76 17.5a5 5 0 0 0-6.88-6"/>`,
};

const SHADOW_FILTER = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
  <feDropShadow dx="0" dy="0.6" stdDeviation="0.8" flood-color="#091426" flood-opacity="0.35"/>
</filter>`;

/** `width` and `height` are in points, with the origin at the center. */
function renderPng(width, height, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * MARKER_PIXEL_RATIO}"
    height="${height * MARKER_PIXEL_RATIO}" viewBox="${-width / 2} ${-height / 2} ${width} ${height}">
    ${content}</svg>`;
  const font = { loadSystemFonts: false, fontFiles: [resolveFontPath('700Bold')] };
  return new Resvg(svg, { font }).render().asPng();
}

function drawEntranceSymbol(symbol, color) {
  if (symbol in ENTRANCE_ICONS) {
    return `<g transform="scale(0.62) translate(-12 -12)" fill="none" stroke="${color}"
      stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round">${ENTRANCE_ICONS[symbol]}</g>`;
  }
  return `<text y="5.2" text-anchor="middle" font-family="Outfit" font-weight="700"
    font-size="15" fill="${color}">${symbol}</text>`;
}

function renderEntrance(symbol, backgroundColor, palette) {
  // Elevators are round, so that they differ from other exits by shape as well as by icon.
  const cornerRadius = symbol === 'elevator' ? 12 : 7;
  return renderPng(
    30,
    30,
    `${SHADOW_FILTER}<rect x="-12" y="-12" width="24" height="24" rx="${cornerRadius}"
      fill="${backgroundColor}" stroke="${palette.surface}" stroke-width="1.6" filter="url(#shadow)"/>
    ${drawEntranceSymbol(symbol, palette.surface)}`,
  );
}

function renderPin(palette) {
  return renderPng(
    32,
    40,
    `${SHADOW_FILTER}<path d="M0 17C-6 10-12 3.5-12-4.5a12 12 0 0 1 24 0C12 3.5 6 10 0 17Z"
      fill="${palette.danger}" stroke="${palette.surface}" stroke-width="2" stroke-linejoin="round"
      filter="url(#shadow)"/><circle cy="-4.5" r="4.5" fill="${palette.surface}"/>`,
  );
}

/**
 * Renders a shape that MapLibre can tint. It reads alpha as a signed distance, with the edge at
 * 0.75 and a slope of 1/8 per pixel; this blur has that slope, and the stroke offsets its inset.
 */
function renderDistanceField(shape) {
  return renderPng(
    28,
    28,
    `<filter id="blur" filterUnits="userSpaceOnUse" x="-14" y="-14" width="28" height="28">
      <feGaussianBlur stdDeviation="${2.5 / MARKER_PIXEL_RATIO}"/></filter>
    <g filter="url(#blur)" stroke="#000" stroke-width="${3.4 / MARKER_PIXEL_RATIO}"
      stroke-linejoin="round">${shape}</g>`,
  );
}

/** One of `sectorCount` equal sectors of a disc, clockwise from north. */
function drawSector(sectorCount) {
  const radius = SECTOR_RADIUS_PIXELS / MARKER_PIXEL_RATIO;
  if (sectorCount === 1) return `<circle r="${radius}"/>`;
  const angle = (2 * Math.PI) / sectorCount;
  const end = `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  return `<path d="M0 0V${-radius}A${radius} ${radius} 0 0 1 ${end}Z"/>`;
}

const TRAIN_SHAPE =
  '<path d="M-5 7.5V-3Q-5-7.5 0-10.5Q5-7.5 5-3V7.5Q5 10 2.5 10H-2.5Q-5 10-5 7.5Z"/>';
const TRAIN_ARROW_SHAPE = '<path d="M0-5L3.6 3.5L0 1.5L-3.6 3.5Z"/>';

function buildSchemeImages(scheme, palette) {
  const symbols = [...Object.keys(ENTRANCE_ICONS), ...MARKER_LETTERS];
  const entranceImages = symbols.flatMap((symbol) => {
    const name = `${scheme}-entrance-${symbol.toLowerCase()}`;
    return [
      { name, bytes: renderEntrance(symbol, palette.text, palette) },
      { name: `${name}-selected`, bytes: renderEntrance(symbol, palette.accent, palette) },
    ];
  });
  return [...entranceImages, { name: `${scheme}-pin`, bytes: renderPin(palette) }];
}

/** Returns one `{ name, bytes, isDistanceField }` for each marker image. */
export function buildMarkerImages() {
  const shapes = { train: TRAIN_SHAPE, 'train-arrow': TRAIN_ARROW_SHAPE };
  for (let sectorCount = 1; sectorCount <= MAX_SECTOR_COUNT; sectorCount++) {
    shapes[`sector-${sectorCount}`] = drawSector(sectorCount);
  }
  return [
    ...Object.entries(PALETTES)
      .flatMap(([scheme, palette]) => buildSchemeImages(scheme, palette))
      .map((image) => ({ ...image, isDistanceField: false })),
    ...Object.entries(shapes).map(([name, shape]) => ({
      name,
      bytes: renderDistanceField(shape),
      isDistanceField: true,
    })),
  ];
}
