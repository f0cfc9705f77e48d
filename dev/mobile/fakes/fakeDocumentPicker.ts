import type {
  DocumentPicker,
  PickedDocument,
} from '../../../apps/mobile/src/services/documentPicker';

interface FakeDocumentPicker extends DocumentPicker {
  /** Answers the next pick without the browser's file chooser. `null` cancels it. */
  setNextDocument: (document: PickedDocument | null) => void;
}

function pickBrowserFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedDocuments: (PickedDocument | null)[] = [];
  return {
    setNextDocument: (pickedDocument) => void queuedDocuments.push(pickedDocument),
    async pickCsvDocument() {
      if (queuedDocuments.length > 0) return queuedDocuments.shift() ?? null;
      const file = await pickBrowserFile();
      return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
    },
  };
}
