export type LinkResponseTables = object;

export const linkResponsesSql = 'select 1';
