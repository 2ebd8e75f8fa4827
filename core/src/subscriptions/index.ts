export * from './description';
export * from './form';
export * from './topics';
