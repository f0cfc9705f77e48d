import {
  MAX_IMPORT_BYTE_COUNT,
  parseImportFile,
  type FileErrorCause,
  type ImportChoices,
  type ImportResult,
} from '@iou/core';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language';
import type { PickedDocument } from '../../services/documentPicker';
import { useServices } from '../../services/useServices';
import { getDeviceRegion } from '../../session/profileDefaults';
import { useProfile, useToday } from '../../state/useLocalState';

export interface ImportFile {
  name: string;
  text: string;
  choices: ImportChoices;
  result: ImportResult;
}

interface ImportFileState {
  file: ImportFile | null;
  /** Why the latest file was rejected. */
  rejectionCause: FileErrorCause | null;
  chooseFile: () => Promise<void>;
  updateChoices: (changes: ImportChoices) => void;
}

export function useImportFile(): ImportFileState {
  const { documentPicker, localization, reportError } = useServices();
  const { locale } = useLanguage();
  const { defaultCurrency, displayName: ownerName } = useProfile();
  const referenceDate = useToday();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [rejectionCause, setRejectionCause] = useState<FileErrorCause | null>(null);

  function parseFile(name: string, text: string, choices: ImportChoices): ImportFile {
    const region = getDeviceRegion(localization);
    const context = { referenceDate, locale, region, defaultCurrency, ownerName };
    return { name, text, choices, result: parseImportFile(text, context, choices) };
  }

  async function readFile({
    name,
    byteCount,
    readText,
  }: PickedDocument): Promise<ImportFile | FileErrorCause> {
    if (byteCount > MAX_IMPORT_BYTE_COUNT) return 'file_too_large';
    const text = await readText().catch(reportError);
    if (text === undefined) return 'not_utf8_text';
    const parsedFile = parseFile(name, text, {});
    const {
      source,
      errors: [error],
    } = parsedFile.result;
    return source === null && error?.rowNumber === null ? error.cause : parsedFile;
  }

  async function chooseFile(): Promise<void> {
    const pickedDocument = await documentPicker.pickCsvDocument();
    if (!pickedDocument) return;
    const outcome = await readFile(pickedDocument);
    setFile(typeof outcome === 'string' ? null : outcome);
    setRejectionCause(typeof outcome === 'string' ? outcome : null);
  }

  function updateChoices(changes: ImportChoices): void {
    if (file) setFile(parseFile(file.name, file.text, { ...file.choices, ...changes }));
  }

  return { file, rejectionCause, chooseFile, updateChoices };
}
