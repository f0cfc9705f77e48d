import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ContactPicker, PickedContact } from '../../../apps/mobile/src/services/contactPicker';
import type { FakeEnvironment } from './fakeEnvironment';

export interface FakeContactPicker extends ContactPicker {
  /** A `pickedContact` of `null` cancels the picker. */
  state: StoreApi<{ pickedContact: PickedContact | null; isPermissionGranted: boolean }>;
}

export function createFakeContactPicker({ recordEffect }: FakeEnvironment): FakeContactPicker {
  const state: FakeContactPicker['state'] = createStore(() => ({
    pickedContact: { name: 'Maya Chen', contact: '+1 415 555 0177' },
    isPermissionGranted: true,
  }));
  return {
    state,
    pickContact() {
      const { pickedContact, isPermissionGranted } = state.getState();
      if (!isPermissionGranted)
        return Promise.reject(new Error('The contacts permission is denied'));
      if (pickedContact) recordEffect('contact', pickedContact.name);
      return Promise.resolve(pickedContact);
    },
  };
}
