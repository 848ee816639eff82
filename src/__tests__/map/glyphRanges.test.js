import { removeMissingGlyphs } from '../../map/glyphRanges';

test.each([
  ['L’Enfant – 7th & D', 'L’Enfant – 7th & D'],
  ['Buses →', 'Buses '],
  ['🚌 Bay', ' Bay'],
])('the label for "%s" is "%s"', (name, expected) => {
  expect(removeMissingGlyphs(name)).toBe(expected);
});
