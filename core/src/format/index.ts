export * from './calendar';
export * from './deadline';
export * from './instants';
export * from './labels';
export * from './responseStats';
export * from './text';
export * from './textBlocks';
