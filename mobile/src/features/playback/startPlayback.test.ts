import { decodeWav, getPeak } from '@thrum/core/audio';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { FakePlayer } from '../../../../dev/src/standIns/FakePlayer';
import { KeyValueFileStore } from '../../../../dev/src/standIns/KeyValueFileStore';
import { startPlayback } from './startPlayback';

const AUDIO = {
  samples: new Float32Array(4000).map((_, index) => 0.1 * Math.sin((Math.PI * index) / 20)),
  sampleRateHz: 4000,
};

async function playAudio({ player = new FakePlayer(), ...overrides } = {}) {
  const files = new KeyValueFileStore();
  const onEnd = vi.fn();
  const stopPlayback = startPlayback({
    player,
    files,
    loadAudio: async () => AUDIO,
    gain: 40,
    startSec: 0,
    onStart() {},
    onProgress() {},
    onEnd,
    ...overrides,
  });
  await flushPromises();
  return { player, files, onEnd, stopPlayback };
}

function createHeadphonesPlayer() {
  const player = new FakePlayer();
  player.setHeadphonesConnected(true);
  return player;
}

async function readRenderedPeak({ files }) {
  const [path] = await files.listFiles('temporary');
  return getPeak(decodeWav(await files.readBytes(path)).samples);
}

describe('startPlayback', () => {
  it('limits the output on the speaker only', async () => {
    expect(await readRenderedPeak(await playAudio())).toBeCloseTo(0.5);
    expect(
      await readRenderedPeak(await playAudio({ player: createHeadphonesPlayer() })),
    ).toBeCloseTo(1);
  });

  it('stops when the headphones are unplugged', async () => {
    const { player, onEnd } = await playAudio({ player: createHeadphonesPlayer() });

    player.setHeadphonesConnected(false);

    expect(player.activePlayback).toBeNull();
    expect(onEnd.mock.calls).toEqual([[{ reason: 'interrupted' }]]);
  });

  it('interrupts the previous playback', async () => {
    const firstPlayback = await playAudio();

    await playAudio({ player: firstPlayback.player, startSec: 0.5 });

    expect(firstPlayback.onEnd.mock.calls).toEqual([[{ reason: 'interrupted' }]]);
    expect(firstPlayback.player.activePlayback.startSec).toBe(0.5);
  });

  it('plays nothing when it is stopped during a download', async () => {
    let finishDownload;
    const { player, stopPlayback } = await playAudio({
      loadAudio: () => new Promise((resolve) => (finishDownload = resolve)),
    });

    stopPlayback();
    finishDownload(AUDIO);
    await flushPromises();

    expect(player.activePlayback).toBeNull();
  });

  it('deletes the rendered file after a stop', async () => {
    const { files, stopPlayback } = await playAudio();

    stopPlayback();
    await flushPromises();

    expect(await files.listFiles('temporary')).toEqual([]);
  });

  it('reports a loading error', async () => {
    const error = new Error('download failed');

    const { onEnd } = await playAudio({ loadAudio: () => Promise.reject(error) });

    expect(onEnd.mock.calls).toEqual([[{ reason: 'failed', error }]]);
  });
});
