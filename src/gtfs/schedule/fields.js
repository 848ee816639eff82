const TIME_PATTERN = /^(\d{1,2}):([0-5]\d):([0-5]\d)$/;
const DATE_PATTERN = /^(\d{4})(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])$/;
const FLAGS = { 0: false, 1: true };
const COORDINATE_LIMITS = { lat: 90, lon: 180 };

/** Returns the seconds since the start of the service day. Hours can exceed 24. */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) throw new Error(`time "${text}" is not HH:MM:SS`);
  return match[1] * 3600 + match[2] * 60 + Number(match[3]);
}

/** Converts YYYYMMDD to an ISO date. */
export function parseDate(text) {
  const match = DATE_PATTERN.exec(text);
  if (!match) throw new Error(`date "${text}" is not YYYYMMDD`);
  return `${match[1]}-${match[2]}-${match[3]}`;
}

export function parseNumber(columnName, text) {
  const value = Number(text);
  if (!Number.isFinite(value) || (value === 0 && text.trim() === '')) {
    throw new Error(`${columnName} "${text}" is not a number`);
  }
  return value;
}

export function isCoordinate(axis, text) {
  return text !== '' && Math.abs(Number(text)) <= COORDINATE_LIMITS[axis];
}

export function parseCoordinate(axis, text) {
  const degrees = parseNumber(axis, text);
  if (Math.abs(degrees) > COORDINATE_LIMITS[axis]) {
    throw new Error(`${axis} "${text}" is out of range`);
  }
  return roundCoordinate(degrees);
}

/** Six decimals resolve about 0.1 m. */
export function roundCoordinate(degrees) {
  return Math.round(degrees * 1e6) / 1e6;
}

/** Returns the value that `choices` has for an enumerated column. Some exports write 1 as "1.0". */
export function parseChoice(columnName, text, choices) {
  const value = choices[text === '' ? text : Number(text)];
  if (value === undefined) throw new Error(`${columnName} "${text}" is not a valid value`);
  return value;
}

export function parseFlag(columnName, text) {
  return parseChoice(columnName, text, FLAGS);
}
