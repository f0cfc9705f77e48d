import { toast } from 'burnt';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Alert, Platform, ToastAndroid } from 'react-native';
import type { Dialogs, Haptics, Toaster } from '../services/feedback';

export const nativeToaster: Toaster = {
  showSuccess(title) {
    toast({ title, preset: 'done', duration: 2 });
    // TalkBack reads a toast, and VoiceOver does not.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  },
  /** Not burnt, which truncates at about 30 characters on iOS and lasts 2 seconds on Android. */
  showError(message) {
    if (Platform.OS === 'ios') Alert.alert(message);
    else ToastAndroid.show(message, ToastAndroid.LONG);
  },
};

export const expoHaptics: Haptics = {
  playEffect(effect) {
    if (effect === 'selection') void selectionAsync();
    if (effect === 'success') void notificationAsync(NotificationFeedbackType.Success);
    if (effect === 'error') void notificationAsync(NotificationFeedbackType.Error);
  },
};

export const nativeDialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
