export * from './client';
export * from './errors';
export * from './generated';
export * from './generated/@tanstack/react-query.gen';
export * from './generated/zod.gen';
export * from './validation';
