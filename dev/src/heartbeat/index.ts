export { HeartbeatSynthesizer } from './HeartbeatSynthesizer';
export { HEARTBEAT_PRESETS, type HeartbeatPreset } from './presets';
export { listHeartbeatBeats, synthesizeHeartbeat } from './synthesizeHeartbeat';
