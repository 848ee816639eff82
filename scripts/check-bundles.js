import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findBundleFaults, formatMegabytes } from './bundles/findBundleFaults';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];

function exportBundles(outputDirectory) {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function readBundle(outputDirectory, platform) {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { bytes: readFileSync(bundlePath), sources };
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'railcue-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundle = readBundle(outputDirectory, platform);
    const size = formatMegabytes(bundle.bytes.length);
    console.log(`${platform}: ${size} from ${bundle.sources.length} modules`);
    for (const fault of findBundleFaults(bundle)) {
      console.error(`${platform}: ${fault}`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
