import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const APP_SCHEMA_PATH = 'src/gtfs/realtime.proto';

// Only the fake feed encodes the app's schema, so its writer stays out of the phone bundle.
const PBF_ARGS_BY_OUTPUT_PATH = {
  'src/gtfs/realtimeReader.generated.js': [APP_SCHEMA_PATH, '--no-write'],
  'dev/realtimeWriter.generated.js': [APP_SCHEMA_PATH, '--no-read'],
  'scripts/benchmark/baselineCodec.generated.js': ['scripts/benchmark/baseline.proto'],
};

for (const [outputPath, pbfArgs] of Object.entries(PBF_ARGS_BY_OUTPUT_PATH)) {
  writeFileSync(outputPath, execFileSync('pbf', pbfArgs));
  console.log(`Wrote ${outputPath}`);
}
