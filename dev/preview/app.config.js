const { name, slug, scheme, version, userInterfaceStyle } = require('@jobfinch/mobile/app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  web: { favicon: '../../mobile/assets/logo.png' },
};
