export * from './content';
export * from './draft';
export * from './entries';
export * from './forms';
export * from './formState';
export * from './importItems';
export * from './labels';
export * from './syncEngine';
