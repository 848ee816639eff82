const { projects } = require('./jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'captures',
  testMatch: ['<rootDir>/src/__tests__/captures/*.captures.js'],
  testTimeout: 600000,
};
