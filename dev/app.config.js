const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  web: { favicon: require.resolve('../assets/favicon.png') },
};
