import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** The methods used here. The `xcode` package has no types. */
interface XcodeProject {
  pbxGroupByName: (name: string) => object | null;
  addBuildPhase: (filePaths: string[], type: string, name: string, targetUuid: string) => void;
}

const TARGET_NAME = 'ExpoWidgetsTarget';
const GROUP_NAME = 'WidgetStrings';

/**
 * Adds `native/ios-widgets` to the widget extension, which looks up the gallery's descriptions in
 * its own bundle. List it before expo-widgets, because Xcode project mods run in reverse order.
 */
const withWidgetStrings: ConfigPlugin<{ locales: string[] }> = (config, { locales }) =>
  withXcodeProject(config, (xcodeConfig) => {
    const project = xcodeConfig.modResults as XcodeProject;
    if (project.pbxGroupByName(GROUP_NAME)) return xcodeConfig;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    for (const locale of locales) {
      const groupName = `${GROUP_NAME}/${locale}`;
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `../native/ios-widgets/${locale}.lproj/Localizable.strings`,
        groupName,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }
    return xcodeConfig;
  });

export default withWidgetStrings;
