import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../services/documentPicker';

/** Android's file providers and mail apps label CSV files with any of these types. */
const CSV_MIME_TYPES = [
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export function createExpoDocumentPicker(): DocumentPicker {
  return {
    async pickCsvDocument() {
      const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES });
      const asset = assets?.[0];
      if (!asset) return null;

      // The picker hands over a copy in the cache directory.
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readText: () => file.text().finally(() => file.delete()),
      };
    },
  };
}
