export * from './applyChanges';
export * from './applyMutation';
export * from './clampMutation';
export * from './dataset';
export * from './fieldMerge';
export type { MutationOutcome } from './mutationOutcome';
export * from './recoveryMutations';
export * from './recordLimits';
export * from './partitions';
