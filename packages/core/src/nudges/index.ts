export * from './combinedNudge';
export * from './messageDrafts';
export * from './nudgeBody';
export * from './nudgeContracts';
export * from './nudgeDefaults';
export * from './nudgeFacts';
export * from './nudgeMessage';
export { formatNudgeAmount, formatNudgeDate, type NudgeStyle } from './phraseFormatter';
