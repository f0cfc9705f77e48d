export * from './bidi';
export * from './names';
export * from './normalize';
export * from './storableText';
