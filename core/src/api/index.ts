export * from './account';
export * from './analysis';
export * from './clinic';
export * from './errors';
export * from './sharing';
export * from './sync';
