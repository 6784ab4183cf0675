const { name, slug, version, scheme, platforms, userInterfaceStyle } = require('../app.json').expo;

// Native settings are left out: a development build is made from the root project.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
