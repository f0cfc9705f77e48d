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
