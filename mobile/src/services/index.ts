// The implementations are not exported here: only the entry point imports them, through `deviceServices`.
export type * from './pushTypes';
export { ServicesProvider, useServices } from './ServicesProvider';
export type * from './types';
