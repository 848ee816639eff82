const LIGHT_PALETTE = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#E3E7EE',
  text: '#172B4D',
  secondaryText: '#505F79',
  divider: '#EBECF0',
  outline: '#DFE1E6',
  accent: '#005EA8',
  accentTint: '#E6F4FF',
  accentOutline: '#B5D6F0',
  onAccent: '#FFFFFF',
  inverseAccent: '#8FD2FF',
  warning: '#8A4B00',
  warningTint: '#FFF1DB',
  danger: '#B42A08',
  onDanger: '#FFFFFF',
  live: '#1E9E52',
  favorite: '#C77700',
  inactive: '#8590A2',
  switchActiveTrack: '#005EA8',
  switchThumb: '#FFFFFF',
  stopMarker: '#FFFFFF',
  header: '#062B4F',
  onHeader: '#FFFFFF',
  headerControl: '#24445F',
  headerFavorite: '#FFC53D',
  cardShadow: '0 1px 3px rgba(23, 43, 77, 0.09)',
  floatingShadow: '0 4px 16px rgba(23, 43, 77, 0.18)',
};

const DARK_PALETTE = {
  background: '#0C121C',
  surface: '#18212F',
  raised: '#2E3C52',
  fill: '#273345',
  text: '#EEF2F8',
  secondaryText: '#A3AFC2',
  divider: '#273345',
  outline: '#34435A',
  accent: '#6CC4FF',
  accentTint: '#102C47',
  accentOutline: '#1F4A70',
  onAccent: '#0C121C',
  inverseAccent: '#005EA8',
  warning: '#FFC266',
  warningTint: '#38290B',
  danger: '#FF8A80',
  onDanger: '#0C121C',
  live: '#3DC774',
  favorite: '#FFC53D',
  inactive: '#5B6B84',
  switchActiveTrack: '#2F95E0',
  switchThumb: '#FFFFFF',
  stopMarker: '#FFFFFF',
  header: '#0A2440',
  onHeader: '#FFFFFF',
  headerControl: '#263E58',
  headerFavorite: '#FFC53D',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  floatingShadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Candidates for the letter on a line's disc; the one with more contrast is used. */
export const LINE_LETTER_COLORS = ['#FFFFFF', '#0B1220'];

export const FONTS = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
};

export const TYPE_SCALE = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  longTitle: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  minutes: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  section: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { small: 8, medium: 14, card: 18, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const TAB_BAR_HEIGHT = 62;

export const MOTION_MS = { press: 90, transition: 220 };
