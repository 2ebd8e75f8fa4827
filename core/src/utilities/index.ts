export * from './equality';
export * from './taskQueue';
