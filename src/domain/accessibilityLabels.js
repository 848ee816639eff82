const SPOKEN_COUNTDOWNS = { BRD: 'boarding', ARR: 'arriving' };

export function describeLines(lines) {
  const names = lines.map((line) => line.name).join(', ');
  return `${names} ${lines.length === 1 ? 'line' : 'lines'}`;
}

export function describePrediction({ destination, cars, label, minutes }, line) {
  const countdown = SPOKEN_COUNTDOWNS[label] ?? `${minutes} minutes`;
  const carCount = cars ? `${cars} cars, ` : '';
  return `${line.name} line to ${destination}, ${carCount}${countdown}`;
}
