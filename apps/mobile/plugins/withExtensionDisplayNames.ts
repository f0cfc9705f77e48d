import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { IOSConfig, withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

const BUILD_SETTING_VALUE = /(?<=INFOPLIST_KEY_CFBundleDisplayName = )[^;]+/g;
const INFO_PLIST_VALUE = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]+/;

async function replaceInFile(path: string, pattern: RegExp, replacement: string): Promise<void> {
  const content = await readFile(path, 'utf8');
  await writeFile(path, content.replace(pattern, replacement));
}

/**
 * expo-sharing and expo-widgets display their extensions under the Xcode target's name, such as
 * "expo-sharing-extension", and have no option for it. This sets the app's name instead.
 */
const withExtensionDisplayNames: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (iosConfig) => {
      const { projectRoot, platformProjectRoot } = iosConfig.modRequest;
      const xcodeProjectPath = IOSConfig.Paths.getPBXProjectPath(projectRoot);
      const sharePlistPath = join(platformProjectRoot, 'expo-sharing-extension/Info.plist');
      await replaceInFile(xcodeProjectPath, BUILD_SETTING_VALUE, `"${iosConfig.name}"`);
      await replaceInFile(sharePlistPath, INFO_PLIST_VALUE, iosConfig.name);
      return iosConfig;
    },
  ]);

export default withExtensionDisplayNames;
