export * from './expoAudioCapture';
export * from './expoAudioPlayback';
