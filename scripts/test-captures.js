const fs = require('node:fs');
const path = require('node:path');
const jest = require('jest');

const [feedsDirectory, ...jestArguments] = process.argv.slice(2);

if (!feedsDirectory || !fs.existsSync(feedsDirectory)) {
  console.error('Usage: npm run test:captures -- FEEDS_DIRECTORY (an existing directory)');
  process.exit(1);
}

process.env.FEEDS_DIRECTORY = path.resolve(feedsDirectory);
jest.run(['--config', 'jest.captures.config.js', ...jestArguments]);
