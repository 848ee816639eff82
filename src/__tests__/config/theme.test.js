import { LINE_LETTER_COLORS, PALETTES } from '../../config/theme';
import network from '../../data/network.generated.json';
import { computeContrastRatio, selectTextColor } from '../../domain/contrast';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'raised', 'fill', 'accentTint'],
  secondaryText: ['background', 'surface', 'fill', 'accentTint'],
  accent: ['background', 'surface', 'fill', 'accentTint'],
  warning: ['surface', 'warningTint', 'accentTint'],
  onAccent: ['accent'],
  onDanger: ['danger'],
  onHeader: ['header', 'headerControl'],
  surface: ['text', 'accent'],
  inverseAccent: ['text'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#767676', '#FFFFFF', 4.54],
])('the contrast of %s on %s is %d', (textHex, backgroundHex, expected) => {
  expect(computeContrastRatio(textHex, backgroundHex)).toBeCloseTo(expected);
});

describe.each(Object.entries(PALETTES))('in the %s palette', (scheme, palette) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of 4.5 or more', (text, background) => {
    expect(computeContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(network.lines)(
  'the letter on the $name disc has a contrast of 4.5 or more',
  ({ colorHex }) => {
    const letterHex = selectTextColor(colorHex, LINE_LETTER_COLORS);

    expect(computeContrastRatio(letterHex, colorHex)).toBeGreaterThanOrEqual(4.5);
  },
);
