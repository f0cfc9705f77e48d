export * from './accountActions';
export * from './accountExport';
export * from './emailSignIn';
export * from './paymentIdentifiers';
export * from './workspaceSummaries';
