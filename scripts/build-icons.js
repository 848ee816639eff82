import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '../src/config/theme';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

const BACKGROUND = `<circle r="2000" fill="${PALETTES.light.header}" />`;

// Android shows the splash image through a circle, so the scene fades out inside one.
const FADED_SCENE = `
  <radialGradient id="fade"><stop offset="0.6" stop-color="#FFF" /><stop offset="1" /></radialGradient>
  <mask id="fadeMask"><circle cy="-40" r="520" fill="url(#fade)" /></mask>
  <use href="#scene" mask="url(#fadeMask)" />`;

// `span` is the side of the square that is rendered, and `centerY` its center, in the SVG's units.
// Launchers show the middle two thirds of an adaptive icon's layers.
const ICONS = [
  { name: 'icon', span: 880, centerY: -55, content: `${BACKGROUND}<use href="#scene" />` },
  {
    name: 'adaptive-icon-background',
    span: 1320,
    centerY: -30,
    content: `${BACKGROUND}<use href="#vault" />`,
  },
  {
    name: 'adaptive-icon-foreground',
    span: 1320,
    centerY: -30,
    content: '<use href="#track" /><use href="#train" />',
  },
  { name: 'monochrome-icon', span: 1500, centerY: -10, content: '<use href="#silhouette" />' },
  {
    name: 'notification-icon',
    sizePixels: 96,
    span: 720,
    centerY: -10,
    content: '<use href="#silhouette" />',
  },
  { name: 'splash-icon', sizePixels: 800, span: 1040, centerY: -40, content: FADED_SCENE },
];

function renderIcon(definitions, { sizePixels = 1024, span, centerY, content }) {
  const viewBox = [-span / 2, centerY - span / 2, span, span].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${definitions}${content}</svg>`;
  const options = { fitTo: { mode: 'width', value: sizePixels }, font: { loadSystemFonts: false } };
  return new Resvg(svg, options).render().asPng();
}

const artwork = readFileSync(path.join(ASSETS_DIRECTORY, 'vault.svg'), 'utf8');
const [definitions] = artwork.match(/<defs>.*<\/defs>/s);

for (const icon of ICONS) {
  const png = renderIcon(definitions, icon);
  writeFileSync(path.join(ASSETS_DIRECTORY, `${icon.name}.png`), png);
  console.log(`assets/${icon.name}.png: ${png.length} bytes`);
}
