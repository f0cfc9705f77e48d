import type { ExpoConfig } from 'expo/config';
import english from './native/locales/en.json';

const APP_NAME = 'IOU';
const LOCALES = ['en', 'es', 'hi', 'ur', 'ar'];
const BRAND_COLOR = '#0B6B4F';
const BACKGROUND_COLORS = { light: '#F6F5F1', dark: '#0D1210' };
const ANDROID_WIDGET_UPDATE_PERIOD_MS = 60 * 60 * 1000;

const PRODUCTION_VARIABLES = [
  'APP_IDENTIFIER',
  'EAS_PROJECT_ID',
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
];

/** Treats an empty value, as in a copy of `.env.example`, as unset. */
function readVariable(name: string): string | undefined {
  return process.env[name] || undefined;
}

const isProductionBuild = readVariable('EAS_BUILD_PROFILE') === 'production';
const missingVariables = PRODUCTION_VARIABLES.filter((name) => !readVariable(name));
if (isProductionBuild && missingVariables.length > 0) {
  throw new Error(`A production build requires ${missingVariables.join(', ')}`);
}

const appIdentifier = readVariable('APP_IDENTIFIER') ?? 'com.example.iou';
const appGroupIdentifier = `group.${appIdentifier}`;
const googleIosClientId = readVariable('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID');

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** Google's redirect scheme is the iOS client id with its segments reversed. */
const googleSignInPlugins: Plugins = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

const androidWidget = {
  label: '@string/app_name',
  minHeight: '110dp',
  targetCellHeight: 2,
  updatePeriodMillis: ANDROID_WIDGET_UPDATE_PERIOD_MS,
};

/** Each iOS `description` is a key in `native/ios-widgets`. */
const widgetPlugins: Plugins = [
  ['./plugins/withWidgetStrings.ts', { locales: LOCALES }],
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appIdentifier}.widgets`,
      groupIdentifier: appGroupIdentifier,
      widgets: [
        {
          name: 'HomeScreenWidget',
          displayName: APP_NAME,
          description: english.android.widget_list_description,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        },
        {
          name: 'LockScreenWidget',
          displayName: APP_NAME,
          description: 'How many to follow up, without names or amounts.',
          ios: {
            supportedFamilies: ['accessoryRectangular', 'accessoryCircular', 'accessoryInline'],
          },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          ...androidWidget,
          name: 'SmallWidget',
          description: '@string/widget_item_description',
          previewImage: './assets/widget-preview-small.png',
          minWidth: '110dp',
          targetCellWidth: 2,
        },
        {
          ...androidWidget,
          name: 'MediumWidget',
          description: '@string/widget_list_description',
          previewImage: './assets/widget-preview-medium.png',
          minWidth: '250dp',
          targetCellWidth: 4,
          resizeMode: 'horizontal',
        },
      ],
    },
  ],
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'iou',
  scheme: 'iou',
  version: '1.0.0',
  owner: readVariable('EXPO_OWNER'),
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./native/locales/${locale}.json`])),
  ios: {
    bundleIdentifier: appIdentifier,
    appleTeamId: readVariable('APPLE_TEAM_ID'),
    usesAppleSignIn: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSCameraUsageDescription: english.ios.NSCameraUsageDescription,
      NSPhotoLibraryUsageDescription: english.ios.NSPhotoLibraryUsageDescription,
      NSPhotoLibraryAddUsageDescription: english.ios.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: appIdentifier,
    googleServicesFile: readVariable('GOOGLE_SERVICES_JSON'),
    // A restored backup would replay an outdated outbox. The server holds the user's data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { root: './src/app' }],
    'expo-apple-authentication',
    ['expo-contacts', { contactsPermission: english.ios.NSContactsUsageDescription }],
    'expo-font',
    'expo-iap',
    'expo-image',
    // `supportsRTL: false` pins I18nManager to left-to-right. The root view sets the direction.
    ['expo-localization', { supportedLocales: LOCALES, supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        mode: isProductionBuild ? 'production' : 'development',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_add: {
            foregroundImage: './assets/shortcut-add.png',
            backgroundColor: BRAND_COLOR,
          },
        },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${appIdentifier}.share`,
          appGroupId: appGroupIdentifier,
          activationRule: { supportsText: true, supportsImageWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain', 'image/*'] },
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: english.ios.NSMicrophoneUsageDescription,
        speechRecognitionPermission: english.ios.NSSpeechRecognitionUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    'expo-status-bar',
    'expo-task-manager',
    '@react-native-community/datetimepicker',
    ...googleSignInPlugins,
    ...widgetPlugins,
    ['./plugins/withAndroidStrings.ts', english.android],
    './plugins/withAppActions.ts',
    ['./plugins/withAsyncStorageSize.ts', { megabytes: 200 }],
    './plugins/withExtensionDisplayNames.ts',
  ],
  // Compiles `native/ios` into the iOS app target.
  experiments: { inlineModules: { watchedDirectories: ['native/ios'] } },
  extra: { eas: { projectId: readVariable('EAS_PROJECT_ID') } },
};

export default config;
