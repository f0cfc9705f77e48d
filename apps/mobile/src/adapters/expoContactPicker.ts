import type { ContactPicker } from '../services/contactPicker';

export function createExpoContactPicker(): ContactPicker {
  return {};
}
