export function formatPercent(fraction) {
  return `${(fraction * 100).toFixed(2)}%`;
}

/** Writes past Jest's console, which would add a stack trace to each line. */
export function printFigures(text) {
  process.stdout.write(`${text}\n`);
}
