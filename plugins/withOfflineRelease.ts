// The app sends nothing anywhere, and without the permission Android guarantees it. Debug builds keep it,
// since they load their code from a dev server.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      const folder = join(android.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return android;
    },
  ]);

export default withOfflineRelease;
