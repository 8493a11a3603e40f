export * from './locale';
export * from './settings';
export * from './weight';
