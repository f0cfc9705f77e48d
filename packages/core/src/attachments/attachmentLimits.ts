export const MAX_ATTACHMENT_BYTE_COUNT = 5 * 1024 ** 2;
export const MAX_ITEM_ATTACHMENT_COUNT = 20;

/** The total size of one user's attachments. */
export const ATTACHMENT_QUOTA_BYTE_COUNT = 1024 ** 3;
