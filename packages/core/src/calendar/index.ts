export * from './calendarDate';
export * from './localTime';
