const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises Android's limit on the AsyncStorage database. The default, 6 MB, holds about 2,700 strips. */
module.exports = (config, { sizeMb }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        'AsyncStorage_db_size_in_MB',
        String(sizeMb),
      );
    return modConfig;
  });
