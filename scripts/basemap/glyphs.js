import fs from 'node:fs';
import { promisify } from 'node:util';
import fontnik from 'fontnik';
import { GLYPHS_PATH_TEMPLATE, MAP_FONTS } from '../../src/map/basemapFormat';

const GLYPH_RANGES = [
  [0, 255],
  [256, 511],
  [8192, 8447],
];

const FONT_WEIGHTS = { [MAP_FONTS.medium]: '500Medium', [MAP_FONTS.semibold]: '600SemiBold' };

const renderRange = promisify(fontnik.range);

export function resolveFontPath(weight) {
  return require.resolve(`@expo-google-fonts/outfit/${weight}/Outfit_${weight}.ttf`);
}

/** On the phone, one character outside the bundled ranges fails its whole tile. */
export function hasGlyphs(text) {
  return [...text].every((character) => {
    const codePoint = character.codePointAt(0);
    return GLYPH_RANGES.some(([start, end]) => codePoint >= start && codePoint <= end);
  });
}

/** Returns one `{ path, bytes }` for each font and glyph range. */
export async function buildGlyphFiles() {
  const files = [];
  for (const [fontName, weight] of Object.entries(FONT_WEIGHTS)) {
    const font = fs.readFileSync(resolveFontPath(weight));
    for (const [start, end] of GLYPH_RANGES) {
      files.push({
        path: GLYPHS_PATH_TEMPLATE.replace('{fontstack}', fontName).replace(
          '{range}',
          `${start}-${end}`,
        ),
        bytes: await renderRange({ font, start, end }),
      });
    }
  }
  return files;
}
