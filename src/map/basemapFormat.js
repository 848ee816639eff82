// Names that scripts/build-basemap.js writes and the style reads.

export const TILES_PATH = 'basemap.mbtiles';
export const GLYPHS_PATH_TEMPLATE = 'glyphs/{fontstack}/{range}.pbf';

export const TILE_ZOOMS = { min: 8, max: 15 };

export const MAP_FONTS = { medium: 'Outfit-Medium', semibold: 'Outfit-SemiBold' };

/** The sign letters that have a marker image. WMATA's signs use A to D. */
export const MARKER_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];

/** The number of lines that a station's marker can show. */
export const MAX_SECTOR_COUNT = 6;

/** Marker images have this many pixels for each point, and are scaled down by `icon-size`. */
export const MARKER_PIXEL_RATIO = 3;

/** The radius in pixels of the `sector-<count>` images. */
export const SECTOR_RADIUS_PIXELS = 30;
