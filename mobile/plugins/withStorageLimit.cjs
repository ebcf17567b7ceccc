const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage on Android holds 6 MB unless this Gradle property raises the limit.
const STORAGE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

module.exports = function withStorageLimit(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    const otherProperties = config.modResults.filter(({ key }) => key !== STORAGE_LIMIT.key);
    return { ...config, modResults: [...otherProperties, STORAGE_LIMIT] };
  });
};
