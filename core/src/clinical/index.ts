export * from './age';
export * from './labels';
export * from './permissions';
export * from './recordingAdvice';
