import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { importSchedule } from '../src/gtfs/importSchedule';

const USAGE = 'Usage: npm run build:network -- ZIP [--output-directory DIRECTORY]';
const DATA_DIRECTORY = path.join(__dirname, '../src/data');

async function buildNetwork() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string', default: DATA_DIRECTORY } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const schedule = await importSchedule(new Uint8Array(await readFile(positionals[0])));
  for (const [name, data] of Object.entries(schedule)) {
    const filePath = path.join(values['output-directory'], `${name}.generated.json`);
    await writeFile(filePath, `${JSON.stringify(data)}\n`);
  }
  const { feedDate, stations, entrances, lines } = schedule.network;
  console.log(
    `${feedDate}: ${stations.length} stations, ${entrances.length} entrances, ` +
      `${lines.length} lines, timetable to ${schedule.timetable.endDate}`,
  );
}

buildNetwork().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
