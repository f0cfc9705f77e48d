export * from './reminderDates';
export * from './reminderState';
