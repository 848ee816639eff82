import { findBundleFaults } from '../../../scripts/bundles/findBundleFaults';

function buildBundle({ headerHex = 'c61fbc03c103191f', byteCount = 100, sources = [] }) {
  const bytes = Buffer.alloc(byteCount);
  bytes.write(headerHex, 'hex');
  return { bytes, sources: ['/index.js', ...sources] };
}

test.each([
  [{ byteCount: 4200000 }, []],
  [{ byteCount: 4200001 }, ['The bundle has 4200001 bytes; the limit is 4200000.']],
  [{ headerHex: '76617220' }, ['The bundle is not Hermes bytecode.']],
  [{ sources: ['/dev/fakeClock.js'] }, ['The bundle contains /dev/fakeClock.js.']],
  [
    { sources: ['/node_modules/react-native-web/index.js'] },
    ['The bundle contains /node_modules/react-native-web/index.js.'],
  ],
  [
    { sources: ['/node_modules/maplibre-gl/index.js'] },
    ['The bundle contains /node_modules/maplibre-gl/index.js.'],
  ],
  [{ sources: ['/node_modules/@maplibre/maplibre-react-native/dev/index.js'] }, []],
])('a bundle with %j has the faults %j', (options, expectedFaults) => {
  expect(findBundleFaults(buildBundle(options))).toEqual(expectedFaults);
});

test('fails a source map whose paths do not start at the project root', () => {
  const bundle = { ...buildBundle({}), sources: ['index.js', 'dev/fakeClock.js'] };

  expect(findBundleFaults(bundle)).toEqual(['The source map lacks /index.js.']);
});
