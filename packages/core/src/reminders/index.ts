export * from './digests';
export * from './planDigests';
export * from './pushContract';
export * from './reminderDates';
export * from './reminderState';
