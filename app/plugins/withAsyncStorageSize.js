// On Android, AsyncStorage refuses writes past 6 MB. The caches of a few users who share a phone
// would fill that, and leave no room for queued changes.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = function withAsyncStorageSize(config, { sizeInMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMb),
    );
    return gradleConfig;
  });
};
