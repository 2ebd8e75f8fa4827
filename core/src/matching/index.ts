export * from './reasons';
export * from './skillGap';
