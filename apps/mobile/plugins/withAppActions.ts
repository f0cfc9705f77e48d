import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const META_DATA_NAME = 'android.app.shortcuts';

type Activity = AndroidConfig.Manifest.ManifestActivity & {
  'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
};

const withShortcutsResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      await cp(
        join(projectRoot, 'native/android/shortcuts.xml'),
        join(platformProjectRoot, 'app/src/main/res/xml/shortcuts.xml'),
      );
      return androidConfig;
    },
  ]);

const withShortcutsMetaData: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults,
    );
    const otherEntries = (activity['meta-data'] ?? []).filter(
      (entry) => entry.$['android:name'] !== META_DATA_NAME,
    );
    activity['meta-data'] = [
      ...otherEntries,
      { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return manifestConfig;
  });

/** Declares the Google Assistant capability in `native/android/shortcuts.xml`. */
const withAppActions: ConfigPlugin = (config) =>
  withShortcutsMetaData(withShortcutsResource(config));

export default withAppActions;
