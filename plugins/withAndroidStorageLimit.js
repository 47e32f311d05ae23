const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_LIMIT_MB = 100;

/** Raises AsyncStorage's 6 MB database limit on Android, which a long history can exceed. */
module.exports = function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (propertiesConfig) => {
    propertiesConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      propertiesConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return propertiesConfig;
  });
};
