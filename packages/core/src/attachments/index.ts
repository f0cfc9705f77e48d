export * from './attachmentLimits';
