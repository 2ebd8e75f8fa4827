export * from './content';
export * from './draft';
export * from './entries';
export * from './forms';
export * from './formState';
export * from './labels';
export { isDeepEqual } from './merge';
export type { CvProblem } from './problems';
export * from './syncEngine';
