import { randomUUID } from 'expo-crypto';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { Services } from '../services/services';
import { asyncStorage } from './asyncStorage';
import { createConnectivitySignal, createForegroundSignal } from './deviceSignals';
import { expoAppleSignIn } from './expoAppleSignIn';
import { createExpoAttachmentFiles } from './expoAttachmentFiles';
import { createExpoContactPicker } from './expoContactPicker';
import { createExpoDocumentPicker } from './expoDocumentPicker';
import { createExpoLauncherShortcuts } from './expoLauncherShortcuts';
import { expoLocalization } from './expoLocalization';
import { createExpoNotifications } from './expoNotifications';
import { expoSecureStorage } from './expoSecureStorage';
import { createExpoShareInbox } from './expoShareInbox';
import { createExpoSpeechRecognizer } from './expoSpeechRecognizer';
import { createExpoSystemUi } from './expoSystemUi';
import { createIapBilling } from './iapBilling';
import { createMlKitTextRecognizer } from './mlKitTextRecognizer';
import { nativeDateTimePickers } from './nativeDateTimePickers';
import { expoHaptics, nativeDialogs, nativeToaster } from './nativeFeedback';
import { createNativeGoogleSignIn } from './nativeGoogleSignIn';
import { createNativeImagePicker } from './nativeImagePicker';
import { nativeLayoutDirection } from './nativeLayoutDirection';
import { createNativeShareSheet, expoClipboard, nativeUrlOpener } from './nativeSharing';
import { nativeSheetPresenter } from './nativeSheetPresenter';
import { createNativeWidgets } from './nativeWidgets';
import { systemClock } from './systemClock';
import { createViewShotImageSharer } from './viewShotImageSharer';

function requireVariable(name: string, value: unknown): string {
  return v.parse(v.pipe(v.string(), v.nonEmpty()), value, { message: `${name} is not set` });
}

export function createNativeServices(): Services {
  // Expo inlines a variable only where it is written as `process.env.EXPO_PUBLIC_…`.
  const apiUrl = requireVariable('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  const webClientId = requireVariable(
    'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  );
  const iosClientId = requireVariable(
    'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  );
  return {
    appleSignIn: Platform.OS === 'ios' ? expoAppleSignIn : null,
    attachmentFiles: createExpoAttachmentFiles(),
    billing: createIapBilling(),
    clipboard: expoClipboard,
    clock: systemClock,
    connectivity: createConnectivitySignal(),
    contactPicker: createExpoContactPicker(),
    dateTimePickers: nativeDateTimePickers,
    dialogs: nativeDialogs,
    documentPicker: createExpoDocumentPicker(),
    foreground: createForegroundSignal(),
    googleSignIn: createNativeGoogleSignIn({ webClientId, iosClientId }),
    haptics: expoHaptics,
    idGenerator: { createId: randomUUID },
    imagePicker: createNativeImagePicker(),
    imageSharer: createViewShotImageSharer(),
    launcherShortcuts: createExpoLauncherShortcuts(),
    layoutDirection: nativeLayoutDirection,
    localization: expoLocalization,
    network: { apiUrl: apiUrl.replace(/\/$/, ''), fetch },
    notifications: createExpoNotifications(),
    reportError: console.error,
    secureStorage: expoSecureStorage,
    shareInbox: createExpoShareInbox(),
    shareSheet: createNativeShareSheet(console.error),
    sheetPresenter: nativeSheetPresenter,
    speechRecognizer: createExpoSpeechRecognizer(),
    storage: asyncStorage,
    systemUi: createExpoSystemUi(),
    textRecognizer: createMlKitTextRecognizer(),
    toaster: nativeToaster,
    urlOpener: nativeUrlOpener,
    widgets: createNativeWidgets(),
  };
}
