export type NudgeWriter = object;
