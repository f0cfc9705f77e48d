import type { Locale, Timestamp } from '@iou/core';

export interface SignInCodeTables {
  signInCodes: {
    email: string;
    /** Changes with each request, so the mail job of a replaced request finds no row. */
    requestId: string;
    locale: Locale;
    /** `null` until the mail job has generated the code. */
    codeHash: string | null;
    attemptCount: number;
    expiresAt: Timestamp;
  };
}

export const signInCodesSql = `
  create table sign_in_codes (
    email text primary key,
    request_id uuid not null unique,
    locale text not null,
    code_hash text,
    attempt_count integer not null,
    expires_at bigint not null
  );
`;
