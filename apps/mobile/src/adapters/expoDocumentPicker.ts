import type { DocumentPicker } from '../services/documentPicker';

export function createExpoDocumentPicker(): DocumentPicker {
  return {};
}
