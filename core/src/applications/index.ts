export * from './activity';
export * from './reply';
export * from './wait';
