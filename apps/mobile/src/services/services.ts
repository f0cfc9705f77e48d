import type { AttachmentFiles } from './attachmentFiles';
import type { Billing } from './billing';
import type { ContactPicker } from './contactPicker';
import type { Localization } from './device';
import type { DocumentPicker } from './documentPicker';
import type { Dialogs, Haptics, Toaster } from './feedback';
import type { AppleSignIn, GoogleSignIn } from './identity';
import type { ImagePicker } from './imagePicker';
import type { ImageSharer } from './imageSharer';
import type { LauncherShortcuts } from './launcherShortcuts';
import type { DateTimePickers, LayoutDirection, SheetPresenter, SystemUi } from './nativeViews';
import type { Notifications } from './notifications';
import type { ShareInbox } from './shareInbox';
import type { Clipboard, ShareSheet, UrlOpener } from './sharing';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SyncServices } from './syncServices';
import type { TextRecognizer } from './textRecognizer';
import type { Widgets } from './widgets';

/** Everything that an entry point passes to the app. */
export interface Services extends SyncServices {
  /** `null` on Android. */
  appleSignIn: AppleSignIn | null;
  attachmentFiles: AttachmentFiles;
  billing: Billing;
  clipboard: Clipboard;
  contactPicker: ContactPicker;
  dateTimePickers: DateTimePickers;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  googleSignIn: GoogleSignIn;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageSharer: ImageSharer;
  launcherShortcuts: LauncherShortcuts;
  layoutDirection: LayoutDirection;
  localization: Localization;
  notifications: Notifications;
  shareInbox: ShareInbox;
  shareSheet: ShareSheet;
  sheetPresenter: SheetPresenter;
  speechRecognizer: SpeechRecognizer;
  systemUi: SystemUi;
  textRecognizer: TextRecognizer;
  toaster: Toaster;
  urlOpener: UrlOpener;
  widgets: Widgets;
}
