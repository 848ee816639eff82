import { PALETTES } from '../../config/theme';

const LIGHT_COLORS = {
  ...PALETTES.light,
  land: '#ECEEF2',
  building: '#DFE2E9',
  buildingOutline: '#D2D7E0',
  park: '#D8E9D8',
  water: '#C5DCEE',
  road: '#FFFFFF',
  distantRoad: '#F9FAFC',
  roadCasing: '#DCE0E8',
  boundary: '#B9C1CF',
  basemapText: '#5A6882',
  halo: '#FFFFFF',
};

const DARK_COLORS = {
  ...PALETTES.dark,
  land: '#0F1621',
  building: '#17202E',
  buildingOutline: '#232F42',
  park: '#12251F',
  water: '#0F2B45',
  road: '#2C394E',
  distantRoad: '#1F2A3A',
  roadCasing: '#0F1621',
  boundary: '#3D4C64',
  basemapText: '#9AA7BC',
  halo: '#0C121C',
};

/** The app's palettes, plus the colors that only the map uses. */
export const MAP_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
