const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeLuminance(colorHex) {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseInt(colorHex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colors. */
export function computeContrastRatio(firstHex, secondHex) {
  const first = computeLuminance(firstHex) + 0.05;
  const second = computeLuminance(secondHex) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

export function selectTextColor(backgroundHex, [firstHex, secondHex]) {
  const firstRatio = computeContrastRatio(backgroundHex, firstHex);
  return firstRatio >= computeContrastRatio(backgroundHex, secondHex) ? firstHex : secondHex;
}
