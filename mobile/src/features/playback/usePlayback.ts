import { useFocusEffect } from '@react-navigation/native';
import type { PcmAudio } from '@thrum/core/audio';
import type { Recording } from '@thrum/core/records';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useToast } from '@/components/molecules/Toast';
import { useAccount, useServices } from '@/store/contexts';
import { animateClock } from '@/theme/motion';
import { describeAudioError, loadRecordingAudio } from './loadRecordingAudio';
import { startPlayback, type PlaybackOutcome } from './startPlayback';

/** The playhead aims this far past each reported position, which absorbs late reports. */
const LOOKAHEAD_SEC = 0.3;

export interface Playback {
  isPlaying: boolean;
  isLoading: boolean;
  /** True while playing through the phone's speaker. */
  isOutputLimited: boolean;
  playheadSec: SharedValue<number>;
  durationSec: number;
  togglePlayback(): void;
  pausePlayback(): void;
  /** Silences playback until the next seekToPosition, so that a drag can write playheadSec. */
  suspendPlayback(): void;
  seekToPosition(positionSec: number): void;
}

interface PlaybackSource {
  loadAudio(): Promise<PcmAudio>;
  durationSec: number;
  gain: number;
  /** Changes whenever loadAudio would resolve to differently filtered audio. */
  filterKey?: string;
}

/** Plays recording with its playback settings. */
export function usePlayback(recording: Recording): Playback {
  const { audioStore } = useAccount();
  const { durationSec, gain, filterMode, noiseCancel } = recording;
  return useAudioPlayback({
    loadAudio: () => loadRecordingAudio(audioStore, recording),
    durationSec,
    gain,
    filterKey: `${filterMode} ${noiseCancel}`,
  });
}

/** Loads nothing before the first togglePlayback. A new gain or filterKey resumes at the playhead. */
export function useAudioPlayback({
  loadAudio,
  durationSec,
  gain,
  filterKey,
}: PlaybackSource): Playback {
  const { player } = useServices();
  const { files } = useAccount();
  const showToast = useToast();
  const playheadSec = useSharedValue(0);
  const [status, setStatus] = useState<'paused' | 'loading' | 'playing'>('paused');
  const [isSpeakerOutput, setIsSpeakerOutput] = useState(false);
  const stopPlaybackRef = useRef<() => void>(null);

  const suspendPlayback = useCallback(() => {
    stopPlaybackRef.current?.();
    cancelAnimation(playheadSec);
  }, [playheadSec]);

  const pausePlayback = useCallback(() => {
    suspendPlayback();
    setStatus('paused');
  }, [suspendPlayback]);

  function advancePlayhead(positionSec: number): void {
    const targetSec = Math.min(positionSec + LOOKAHEAD_SEC, durationSec);
    playheadSec.set(animateClock(targetSec, Math.max(0, targetSec - positionSec)));
  }

  function handleEnd(outcome: PlaybackOutcome): void {
    if (outcome.reason === 'headphonesConnected') return playFrom(playheadSec.get());
    pausePlayback();
    if (outcome.reason === 'finished') playheadSec.set(0);
    if (outcome.reason === 'failed') showToast(describeAudioError(outcome.error), 'danger');
  }

  function playFrom(startSec: number): void {
    suspendPlayback();
    stopPlaybackRef.current = startPlayback({
      player,
      files,
      loadAudio,
      gain,
      startSec,
      onStart(isSpeaker) {
        setIsSpeakerOutput(isSpeaker);
        setStatus('playing');
      },
      onProgress: advancePlayhead,
      onEnd: handleEnd,
    });
  }

  function togglePlayback(): void {
    if (status !== 'paused') return pausePlayback();
    const isAtEnd = playheadSec.get() > durationSec - LOOKAHEAD_SEC;
    const startSec = isAtEnd ? 0 : playheadSec.get();
    setStatus('loading');
    playFrom(startSec);
    playheadSec.set(startSec);
  }

  function seekToPosition(positionSec: number): void {
    if (status !== 'paused') playFrom(positionSec);
    playheadSec.set(positionSec);
  }

  const resumeAtPlayhead = useEffectEvent(() => {
    if (status !== 'paused') playFrom(playheadSec.get());
  });
  useEffect(() => resumeAtPlayhead(), [gain, filterKey]);

  // The cleanup runs on blur and on unmount.
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));

  return {
    isPlaying: status === 'playing',
    isLoading: status === 'loading',
    isOutputLimited: status === 'playing' && isSpeakerOutput,
    playheadSec,
    durationSec,
    togglePlayback,
    pausePlayback,
    suspendPlayback,
    seekToPosition,
  };
}

/**
 * Returns the index of the interval of stepSec that contains the playhead, or null at the start.
 * The caller renders once per interval, not once per frame.
 */
export function usePlayheadStep(playheadSec: SharedValue<number>, stepSec: number): number | null {
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => (playheadSec.get() > 0 ? Math.floor(playheadSec.get() / stepSec) : null),
    (currentIndex, previousIndex) => {
      if (currentIndex !== previousIndex) scheduleOnRN(setStepIndex, currentIndex);
    },
  );
  return stepIndex;
}
