const { name, slug, version, orientation, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  web: { favicon: require.resolve('../assets/favicon.png') },
};
