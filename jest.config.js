const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo(-google-fonts)?',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  '@maplibre',
  '@mapbox',
  'pbf',
];

const sharedConfig = {
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};

function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/__tests__/**/*.test.js'],
    testPathIgnorePatterns: ['\\.node\\.test\\.js$'],
    resolver: '<rootDir>/src/__tests__/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setupNativeModules.js'],
    transform: {
      '\\.mjs$': transform['\\.[jt]sx?$'],
      '\\.(mbtiles|pbf)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
  };
}

// Tests that open loopback sockets or run scripts need Node's own globals.
const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/src/__tests__/**/*.node.test.js'],
  transform: { '\\.m?js$': 'babel-jest' },
};

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android'), nodeProject],
  testTimeout: 60000,
  // Each test file leaves a copy of React Native in its worker.
  workerIdleMemoryLimit: '1GB',
};
