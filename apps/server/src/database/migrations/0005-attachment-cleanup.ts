export const attachmentCleanupSql = 'select 1';
