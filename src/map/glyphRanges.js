/** The bundled code points. On the phone, one character outside them fails its whole tile. */
export const GLYPH_RANGES = [
  [0, 255],
  [256, 511],
  [8192, 8447],
];

function hasGlyph(character) {
  const codePoint = character.codePointAt(0);
  return GLYPH_RANGES.some(([start, end]) => codePoint >= start && codePoint <= end);
}

export function removeMissingGlyphs(text) {
  return [...text].filter(hasGlyph).join('');
}

export function hasGlyphs(text) {
  return [...text].every(hasGlyph);
}
