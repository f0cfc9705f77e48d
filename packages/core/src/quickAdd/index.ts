export * from './findDuplicateItem';
export * from './kindNames';
export * from './parseQuickAdd';
export * from './person/suggestPersonNames';
export * from './quickAddContext';
