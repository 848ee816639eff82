import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const SCHEMA_PATH = 'src/gtfs/realtime.proto';

// Only the fake feed encodes messages, so the writer stays out of the phone bundle.
const OUTPUTS = [
  { outputPath: 'src/gtfs/realtimeReader.generated.js', flag: '--no-write' },
  { outputPath: 'dev/realtimeWriter.generated.js', flag: '--no-read' },
];

for (const { outputPath, flag } of OUTPUTS) {
  writeFileSync(outputPath, execFileSync('pbf', [SCHEMA_PATH, flag]));
  console.log(`Wrote ${outputPath}`);
}
