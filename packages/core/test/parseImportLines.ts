import { parseImportFile, type ImportChoices, type ImportContext } from '../src';
import { TODAY } from './builders';

const DEFAULT_CONTEXT: ImportContext = {
  referenceDate: TODAY,
  locale: 'en',
  region: 'US',
  defaultCurrency: 'USD',
  ownerName: 'Aisha Khan',
};

/** Parses the file made of `lines`, for Aisha Khan in the United States. */
export function parseImportLines(
  lines: string[],
  overrides: Partial<ImportContext> = {},
  choices: ImportChoices = {},
) {
  return parseImportFile(lines.join('\n'), { ...DEFAULT_CONTEXT, ...overrides }, choices);
}
