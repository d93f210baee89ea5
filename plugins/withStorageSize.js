const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const DATABASE_SIZE_MB = 200;

/** Raises AsyncStorage's 6 MB limit on Android, which a few dozen long reports would reach. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });
};
