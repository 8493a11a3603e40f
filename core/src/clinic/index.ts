export * from './locale';
export * from './permissions';
export * from './settings';
export * from './weight';
