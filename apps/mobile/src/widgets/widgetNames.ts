/** Each name must match a widget in app.config.ts. */
export const IOS_WIDGET_NAMES = { homeScreen: 'HomeScreenWidget', lockScreen: 'LockScreenWidget' };
export const ANDROID_WIDGET_NAMES = { small: 'SmallWidget', medium: 'MediumWidget' };
