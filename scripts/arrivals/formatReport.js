const STATUS_MESSAGES = {
  empty: 'No predictions right now',
  unavailable: 'Live times unavailable.',
};

function formatPrediction({ lineId, destination, cars, label, arrivalTime }) {
  const carCount = cars === null ? '' : `${cars} cars`;
  const columns = [lineId.padEnd(6), destination.padEnd(24), carCount.padEnd(6), label.padStart(6)];
  return `    ${columns.join('  ')}  ${arrivalTime}`;
}

function formatAdvice(advice) {
  if (advice === null) return '    No train can be caught';
  const { minutesUntilLeave, leaveTime, lineId, arrivalTime, marginSeconds } = advice;
  const when = minutesUntilLeave === 0 ? 'now' : `in ${minutesUntilLeave} min`;
  return `    Leave ${when} (${leaveTime}) for ${lineId} at ${arrivalTime}, margin ${marginSeconds} s`;
}

function formatDirection({ label, predictions, leaveAdvice }) {
  return [
    `  ${label}`,
    ...(predictions.length > 0 ? predictions.map(formatPrediction) : ['    No trains']),
    ...(leaveAdvice === undefined ? [] : [formatAdvice(leaveAdvice)]),
  ];
}

function formatStation({ id, name, status, alertIds, directions }) {
  return [
    '',
    `${name} (${id})`,
    ...alertIds.map((alertId) => `  Alert ${alertId}`),
    ...(status === 'live' ? directions.flatMap(formatDirection) : [`  ${STATUS_MESSAGES[status]}`]),
  ];
}

function formatAlert({ id, title, description }) {
  return ['', `Alert ${id}: ${title}`, `  ${description}`];
}

export function formatReport({ time, feedTime, alerts, stations }) {
  const lines = [
    `Time ${time}, feed timestamp ${feedTime ?? 'absent'}`,
    ...alerts.flatMap(formatAlert),
    ...stations.flatMap(formatStation),
  ];
  // Feed text must not reach the terminal as escape sequences.
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n');
}
