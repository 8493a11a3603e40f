import type { StreamEndReason } from '@/services/stethoscope/Stethoscope';

/** Why a capture ended before its length without the user stopping it. */
export type Interruption = StreamEndReason | 'background';

export const INTERRUPTION_TITLES: Record<Interruption, string> = {
  disconnected: 'Stethoscope disconnected',
  routeChanged: 'The audio input changed',
  interrupted: 'Interrupted by a call or another app',
  stalled: 'The sound stopped arriving',
  samplesLost: 'Part of the sound was lost',
  failed: 'Couldn’t start listening',
  background: 'Stopped when you left Thrum',
};
