import type { AttachmentFiles } from '../../../apps/mobile/src/services/attachmentFiles';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeAttachmentFiles(_environment: FakeEnvironment): AttachmentFiles {
  return {};
}
