import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const VENV_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');
export const NODE_BIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.bin');

/** Holds the secrets of this checkout. Git ignores it. */
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state');
