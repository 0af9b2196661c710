// Lets the app fill a foldable's inner screen and share one in split view, without being restarted for it.
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SIZE_CHANGES = ['orientation', 'screenSize', 'smallestScreenSize', 'screenLayout'];

const withResizableActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...SIZE_CHANGES])].join('|');
    activity['android:resizeableActivity'] = 'true';
    return manifest;
  });

export default withResizableActivity;
