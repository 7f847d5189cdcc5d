const { withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total limit on Android from 6 MB, which long case records could reach. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key, value: '200' }];
    return gradleConfig;
  });
};
