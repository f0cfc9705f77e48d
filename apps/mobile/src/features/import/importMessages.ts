import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type FileErrorCause,
  type ImportField,
  type RowError,
  type RowErrorCause,
} from '@iou/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Language } from '../../i18n/language';

export const FIELD_LABELS: Record<ImportField, MessageDescriptor> = {
  personName: msg`Person`,
  title: msg`Title`,
  amount: msg`Amount`,
  currency: msg`Currency`,
  startedAt: msg`Start date`,
  promisedDate: msg`Promised date`,
  paid: msg`Paid so far`,
  remaining: msg`Still owed`,
  paidAt: msg`Date paid`,
  status: msg`Status`,
  direction: msg`Who owes whom`,
  payableAmount: msg`Amount you owe`,
  creditorName: msg`Lender`,
  kind: msg`Kind`,
  contact: msg`Contact`,
  notes: msg`Notes`,
};

export function describeFileError(cause: FileErrorCause, { i18n, formatter }: Language): string {
  const megabyteCount = formatter.formatNumber(MAX_IMPORT_BYTE_COUNT / 1024 ** 2);
  const rowLimit = formatter.formatNumber(MAX_IMPORT_ROW_COUNT);
  const columnLimit = formatter.formatNumber(MAX_IMPORT_COLUMN_COUNT);
  const messages: Record<FileErrorCause, MessageDescriptor> = {
    file_too_large: msg`This file is larger than ${megabyteCount} MB. Split it into smaller files.`,
    too_many_rows: msg`This file has more than ${rowLimit} rows. Split it into smaller files.`,
    too_many_columns: msg`This file has more than ${columnLimit} columns. Remove the ones you don’t need.`,
    not_utf8_text: msg`This file can’t be read. In your spreadsheet app, save it as “CSV UTF-8” and try again.`,
    no_rows: msg`This file has no rows to import.`,
    unrecognized_columns: msg`Tell us which columns hold the person and the amount.`,
    unknown_owner: msg`Choose your name to see your balances.`,
  };
  return i18n._(messages[cause]);
}

export function describeRowError(error: RowError, { i18n, formatter }: Language): string {
  const value = formatter.isolateText(error.value);
  const messages: Record<RowErrorCause, MessageDescriptor> = {
    malformed_quotes: msg`A quotation mark isn’t closed. The rows after it may be missing too.`,
    too_many_cells: msg`It has more cells than the header. Look for an extra comma.`,
    missing_person: msg`The person is missing.`,
    missing_amount: msg`The amount is missing or zero.`,
    invalid_amount: msg`“${value}” isn’t an amount that can be owed in this currency.`,
    inconsistent_amounts: msg`“${value}” doesn’t add up with the amount.`,
    unknown_currency: msg`“${value}” isn’t a known currency.`,
    conflicting_currencies: msg`“${value}” is in another currency than the rest of the row.`,
    invalid_date: msg`“${value}” isn’t a date.`,
    unknown_direction: msg`“${value}” doesn’t say who owes whom. Use “owes me” or “I owe”.`,
    owner_not_involved: msg`You’re neither the lender nor the borrower.`,
    total_mismatch: msg`The ${value} expenses don’t add up to this total. The total is used.`,
  };
  return i18n._(messages[error.cause]);
}
