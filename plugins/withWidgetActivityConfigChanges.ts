import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const ACTIVITY_NAME = '.WidgetConfigurationActivity';
const ATTRIBUTE_NAME = 'android:configChanges';

/**
 * Sets `configChanges`, so that a rotation does not recreate the configuration activity.
 * Mods run in reverse order, so this plugin is listed before react-native-android-widget.
 */
const withWidgetActivityConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const activity = getMainApplicationOrThrow(modConfig.modResults).activity?.find(
      (element) => element.$['android:name'] === ACTIVITY_NAME,
    );
    if (!activity) throw new Error(`AndroidManifest.xml has no activity ${ACTIVITY_NAME}`);
    activity.$[ATTRIBUTE_NAME] = getMainActivityOrThrow(modConfig.modResults).$[ATTRIBUTE_NAME];
    return modConfig;
  });

export default withWidgetActivityConfigChanges;
