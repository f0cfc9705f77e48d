import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

/** Adds default string resources. Expo's `locales` writes only the per-language overrides. */
const withAndroidStrings: ConfigPlugin<Record<string, string>> = (config, strings) =>
  withStringsXml(config, (stringsConfig) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });

export default withAndroidStrings;
