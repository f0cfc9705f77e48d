export * from './capturedMessage';
export * from './deepLinks';
export * from './readScreenshot';
export * from './readSharedText';
export * from './selectMessage';
export type { TextBlock } from './textBlock';
