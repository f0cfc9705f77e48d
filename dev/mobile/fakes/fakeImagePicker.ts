import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ImagePicker, PickImageResult } from '../../../apps/mobile/src/services/imagePicker';
import type { FakeEnvironment } from './fakeEnvironment';
import { SAMPLE_PHOTO_URI } from './samplePhoto';

interface PickerState {
  outcome: PickImageResult['status'];
}

export interface FakeImagePicker extends ImagePicker {
  state: StoreApi<PickerState>;
}

export function createFakeImagePicker({ recordEffect }: FakeEnvironment): FakeImagePicker {
  const state = createStore<PickerState>(() => ({ outcome: 'picked' }));
  return {
    state,
    pickImage(source) {
      recordEffect('image picker', source);
      const { outcome } = state.getState();
      return Promise.resolve(
        outcome === 'picked' ? { status: outcome, uri: SAMPLE_PHOTO_URI } : { status: outcome },
      );
    },
  };
}
