export * from './dates';
export * from './money';
export * from './numbers';
export * from './phone';
export * from './search';
export * from './text';
export * from './url';
