export * from './contracts';
export * from './linkResponses';
export * from './ownerDecisions';
export * from './paymentOptions';
