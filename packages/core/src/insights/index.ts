export * from './buildInsights';
export * from './calendarMonth';
export * from './monthlyRecaps';
export * from './outstandingByAge';
export * from './promiseOutcomes';
