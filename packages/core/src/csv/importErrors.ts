import { truncateText } from '../text';
import type { FileErrorCause, ImportResult, RowError, RowErrorCause } from './importResult';

const MAX_VALUE_LENGTH = 40;

/** Why a row cannot be read. Readers return it in place of their value. */
export type RowFailure = Omit<RowError, 'rowNumber'>;

export function buildFailure(cause: RowErrorCause, value = ''): RowFailure {
  return { cause, value: truncateText(value, MAX_VALUE_LENGTH) };
}

export function isFailure(result: unknown): result is RowFailure {
  return typeof result === 'object' && result !== null && 'cause' in result;
}

export function rejectFile(cause: FileErrorCause): ImportResult {
  return { items: [], errors: [{ rowNumber: null, cause }], source: null };
}
