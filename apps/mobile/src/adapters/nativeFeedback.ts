import { toast } from 'burnt';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { Alert } from 'react-native';
import type { Dialogs, Haptics, Toaster } from '../services/feedback';

const ERROR_DURATION_SECONDS = 5;

export const burntToaster: Toaster = {
  showSuccess: (title) => void toast({ title, preset: 'done', duration: 2 }),
  showError: (title) => void toast({ title, preset: 'error', duration: ERROR_DURATION_SECONDS }),
};

export const expoHaptics: Haptics = {
  play(effect) {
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
