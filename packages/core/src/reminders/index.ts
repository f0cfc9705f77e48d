export * from './digests';
export * from './digestTiming';
export * from './pushContract';
export * from './reminderDates';
export * from './reminderState';
