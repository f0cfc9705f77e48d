export interface Toaster {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

export interface Haptics {
  playEffect: (effect: 'selection' | 'success' | 'error') => void;
}

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}
