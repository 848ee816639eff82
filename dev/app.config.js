const appConfig = require('../app.config');

// Config plugins and icons matter only to a native build, which the root project makes.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
};
