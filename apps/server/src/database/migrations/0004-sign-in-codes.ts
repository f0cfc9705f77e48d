export type SignInCodeTables = object;

export const signInCodesSql = 'select 1';
