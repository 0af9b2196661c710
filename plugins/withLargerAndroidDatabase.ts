// AsyncStorage on Android stops at 6 MB in all, which years of records outgrow.
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const SIZE_MB = 64;

const withLargerAndroidDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(SIZE_MB),
    );
    return gradle;
  });

export default withLargerAndroidDatabase;
