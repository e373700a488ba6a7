export * from './browsing';
export * from './inAndOut';
export * from './reading';
export * from './state';
