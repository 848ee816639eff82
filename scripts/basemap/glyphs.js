import fs from 'node:fs';
import { promisify } from 'node:util';
import fontnik from 'fontnik';
import { GLYPHS_PATH_TEMPLATE, MAP_FONTS } from '../../src/map/basemapFormat';
import { GLYPH_RANGES } from '../../src/map/glyphRanges';

const FONT_WEIGHTS = { [MAP_FONTS.medium]: '500Medium', [MAP_FONTS.semibold]: '600SemiBold' };

const renderRange = promisify(fontnik.range);

export function resolveFontPath(weight) {
  return require.resolve(`@expo-google-fonts/outfit/${weight}/Outfit_${weight}.ttf`);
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
