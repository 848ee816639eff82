import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({
  options: {
    'output-directory': { type: 'string', default: 'screenshots' },
    width: { type: 'string', default: '390' },
    grep: { type: 'string', default: '.' },
  },
});

const { status } = spawnSync('playwright', ['test', 'states.spec.js', '--grep', options.grep], {
  stdio: 'inherit',
  env: {
    ...process.env,
    SCREENSHOT_DIRECTORY: path.resolve(options['output-directory']),
    SCREENSHOT_WIDTH: options.width,
  },
});
process.exitCode = status ?? 1;
