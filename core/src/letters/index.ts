export * from './content';
export * from './draft';
export * from './markup';
