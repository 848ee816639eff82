const { version } = require('./package.json');

module.exports = {
  name: 'Railcue',
  slug: 'railcue',
  scheme: 'railcue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
