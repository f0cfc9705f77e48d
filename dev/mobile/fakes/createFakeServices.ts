import type { Services } from '../../../apps/mobile/src/services/services';
import { createFakeAttachmentFiles } from './fakeAttachmentFiles';
import { createFakeBilling } from './fakeBilling';
import { createFakeContactPicker } from './fakeContactPicker';
import { fakeDateTimePickers } from './fakeDateTimePickers';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import type { FakeEnvironment } from './fakeEnvironment';
import { createFakeIdentityProviders } from './fakeIdentity';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeImageSharer } from './fakeImageSharer';
import { createFakeLauncherShortcuts } from './fakeLauncherShortcuts';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeOverlays, type FakeOverlays } from './fakeOverlays';
import { createFakeShareInbox } from './fakeShareInbox';
import {
  createFakeClipboard,
  createFakeShareSheet,
  createFakeUrlOpener,
  type FakeShareSheet,
} from './fakeSharing';
import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { createFakeTextRecognizer } from './fakeTextRecognizer';
import { createFakeWidgets } from './fakeWidgets';

/** The services that differ between a browser and a test. */
type HostServices = Pick<Services, 'layoutDirection' | 'localization' | 'sheetPresenter'>;

/** `Services`, with the controls that the fakes add. */
export type FakeServices = Services &
  FakeEnvironment & {
    attachmentFiles: ReturnType<typeof createFakeAttachmentFiles>;
    billing: ReturnType<typeof createFakeBilling>;
    contactPicker: ReturnType<typeof createFakeContactPicker>;
    documentPicker: ReturnType<typeof createFakeDocumentPicker>;
    imagePicker: ReturnType<typeof createFakeImagePicker>;
    imageSharer: ReturnType<typeof createFakeImageSharer>;
    launcherShortcuts: ReturnType<typeof createFakeLauncherShortcuts>;
    notifications: ReturnType<typeof createFakeNotifications>;
    overlays: FakeOverlays;
    shareInbox: ReturnType<typeof createFakeShareInbox>;
    shareSheet: FakeShareSheet;
    speechRecognizer: ReturnType<typeof createFakeSpeechRecognizer>;
    textRecognizer: ReturnType<typeof createFakeTextRecognizer>;
    widgets: ReturnType<typeof createFakeWidgets>;
  };

const doNothing = (): void => undefined;

export function createFakeServices(
  environment: FakeEnvironment,
  hostServices: HostServices,
): FakeServices {
  const overlays = createFakeOverlays(environment);
  return {
    ...environment,
    ...hostServices,
    ...createFakeIdentityProviders(environment, overlays),
    attachmentFiles: createFakeAttachmentFiles(environment),
    billing: createFakeBilling(environment),
    clipboard: createFakeClipboard(environment),
    contactPicker: createFakeContactPicker(environment),
    dateTimePickers: fakeDateTimePickers,
    dialogs: overlays,
    documentPicker: createFakeDocumentPicker(),
    haptics: { playEffect: doNothing },
    imagePicker: createFakeImagePicker(environment),
    imageSharer: createFakeImageSharer(environment),
    launcherShortcuts: createFakeLauncherShortcuts(),
    notifications: createFakeNotifications(environment),
    overlays,
    shareInbox: createFakeShareInbox(),
    shareSheet: createFakeShareSheet(environment),
    speechRecognizer: createFakeSpeechRecognizer(),
    systemUi: { applyAppearance: doNothing, hideSplashScreen: doNothing },
    textRecognizer: createFakeTextRecognizer(),
    toaster: overlays,
    urlOpener: createFakeUrlOpener(environment),
    widgets: createFakeWidgets(),
  };
}
