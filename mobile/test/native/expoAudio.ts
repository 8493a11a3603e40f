export * from './expoAudioCapture';
