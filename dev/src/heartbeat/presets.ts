export const HEARTBEAT_PRESETS = [
  'normal',
  'soft',
  'moderate',
  'loud',
  'noise',
  'silence',
] as const;
export type HeartbeatPreset = (typeof HEARTBEAT_PRESETS)[number];

/** Peak amplitudes; a gain of 12 brings the loudest sound close to full scale. */
export interface SoundLevels {
  s1: number;
  s2: number;
  murmur: number;
  background: number;
}

/** S2 weakens as the regurgitation worsens. */
export const PRESET_LEVELS: Record<HeartbeatPreset, SoundLevels> = {
  normal: { s1: 0.065, s2: 0.048, murmur: 0, background: 0.004 },
  soft: { s1: 0.065, s2: 0.048, murmur: 0.009, background: 0.004 },
  moderate: { s1: 0.062, s2: 0.046, murmur: 0.03, background: 0.004 },
  loud: { s1: 0.04, s2: 0.024, murmur: 0.062, background: 0.004 },
  noise: { s1: 0, s2: 0, murmur: 0, background: 0.025 },
  silence: { s1: 0, s2: 0, murmur: 0, background: 0 },
};
