import { getPeak } from '@thrum/core/audio';
import { Recorder } from '@/features/recording/Recorder';
import { FAKE_INPUT, FakeStethoscope } from '../../../../dev/src/stethoscope/FakeStethoscope';
import { GuidedExam } from './GuidedExam';

const LENGTH_SEC = 8;

async function startExam(sites = ['mitral', 'pulmonic', 'aortic', 'tricuspid']) {
  const stethoscope = new FakeStethoscope({ isRealTime: false });
  await stethoscope.connectInput(FAKE_INPUT.id);
  const startStream = vi.spyOn(stethoscope, 'startStream');
  const recorder = new Recorder(stethoscope, { gain: 1, filterMode: 'wide', noiseCancel: false });
  const saveTake = vi.fn(async () => true);
  const playCue = vi.fn(async () => {});
  const exam = new GuidedExam({ recorder, sites, lengthSec: LENGTH_SEC, saveTake, playCue });
  exam.followInput();
  recorder.startMonitoring();

  async function emitAudio(durationSec, shouldStop = () => false) {
    for (let index = 0; index < 10 * durationSec && !shouldStop(); index++) {
      stethoscope.emitAudio(0.1);
      await new Promise(setImmediate);
    }
  }
  async function emitSamples(durationSec, createSample) {
    for (let index = 0; index < 10 * durationSec; index++) {
      const samples = new Float32Array(400).map(createSample);
      const [listener] = startStream.mock.lastCall;
      listener.onBuffer({ samples, sampleRateHz: 4000, level: getPeak(samples) });
      await new Promise(setImmediate);
    }
  }
  const startTake = () => emitAudio(10, () => exam.getState().phase === 'recording');
  async function recordSite() {
    await startTake();
    await emitAudio(LENGTH_SEC);
  }
  async function moveChestpiece() {
    stethoscope.setChestpieceLifted(true);
    await emitAudio(2);
    stethoscope.setChestpieceLifted(false);
  }
  const listTakes = () =>
    saveTake.mock.calls.map(([{ site, samples }]) => `${site} ${samples.length / 4000} s`);

  const steps = { emitAudio, emitSamples, startTake, recordSite, moveChestpiece };
  return { exam, stethoscope, recorder, saveTake, playCue, listTakes, ...steps };
}

describe('advancing', () => {
  it('records every site in order as the chestpiece moves', async () => {
    const { exam, recordSite, moveChestpiece, listTakes, playCue } = await startExam();

    for (let siteIndex = 0; siteIndex < 4; siteIndex++) {
      await recordSite();
      await moveChestpiece();
    }

    expect(listTakes()).toEqual(['mitral 8 s', 'pulmonic 8 s', 'aortic 8 s', 'tricuspid 8 s']);
    expect(playCue).toHaveBeenCalledTimes(4);
    expect(exam.getState().phase).toBe('complete');
  });

  it('does not start on noise', async () => {
    const { exam, stethoscope, emitAudio } = await startExam();
    stethoscope.setPreset('noise');

    await emitAudio(12);

    expect(exam.getState().phase).toBe('awaitingHeartbeat');
  });

  it('does not start the next site while the chestpiece stays', async () => {
    const { exam, recordSite, emitAudio } = await startExam();
    await recordSite();

    await emitAudio(20);

    expect(exam.getState().phase).toBe('awaitingLift');
  });

  it('does not take noise that hides the heartbeat for a move', async () => {
    const { exam, stethoscope, recordSite, emitAudio } = await startExam();
    await recordSite();

    stethoscope.setPreset('noise');
    await emitAudio(5);
    stethoscope.setPreset('moderate');
    await emitAudio(10);

    expect(exam.getState().phase).toBe('awaitingLift');
  });

  it('does not take the end of a loud noise for a lift', async () => {
    const { exam, startTake, emitAudio, emitSamples } = await startExam();
    await startTake();
    await emitAudio(LENGTH_SEC - 4);
    await emitSamples(4, (_, index) => Math.sin(index));

    await emitAudio(6);

    expect(exam.getState().phase).toBe('awaitingLift');
  });

  it('does not take the zeros of a reopening link for a lift', async () => {
    const { exam, recordSite, emitAudio, emitSamples } = await startExam();
    await recordSite();

    await emitSamples(2, () => 0);
    await emitAudio(6);

    expect(exam.getState().phase).toBe('awaitingLift');
  });

  it('does not start on the previous site’s beats while the chestpiece is lifted', async () => {
    const { exam, stethoscope, recordSite, emitAudio } = await startExam();
    await recordSite();
    await emitAudio(8);

    stethoscope.setChestpieceLifted(true);
    await emitAudio(8);

    expect(exam.getState().phase).toBe('awaitingHeartbeat');
  });

  it('starts without a lift when the user asks', async () => {
    const { exam, recordSite, emitAudio, listTakes } = await startExam();
    await recordSite();

    exam.startSite();
    await emitAudio(LENGTH_SEC);

    expect(listTakes()).toEqual(['mitral 8 s', 'pulmonic 8 s']);
  });

  it('receives no audio while the cue plays', async () => {
    const { stethoscope, recorder, recordSite, playCue } = await startExam();
    playCue.mockImplementation(async () => {
      const startIndex = recorder.inputBuffer.endIndex;
      stethoscope.emitAudio(1);
      return recorder.inputBuffer.endIndex - startIndex;
    });

    await recordSite();

    expect(playCue).toHaveResolvedWith(0);
  });

  it('keeps the input inactive until the take is saved', async () => {
    const { recorder, recordSite, emitAudio, saveTake } = await startExam();
    saveTake.mockReturnValue(new Promise(() => {}));
    await recordSite();

    await emitAudio(1);

    expect(recorder.getState().quality).toBeNull();
  });
});

describe('Skip, Stop and retakes', () => {
  it('discards a skipped take and waits for the chestpiece to move', async () => {
    const { exam, startTake, emitAudio, listTakes } = await startExam(['mitral', 'aortic']);
    await startTake();
    await emitAudio(6);

    exam.skipSite();
    await emitAudio(10);

    expect(listTakes()).toEqual([]);
    expect(exam.getState()).toMatchObject({ phase: 'awaitingLift', remainingSites: ['aortic'] });
  });

  it.each([0, 1])('does not record a position that was skipped after %i s', async (delaySec) => {
    const { exam, emitAudio } = await startExam(['mitral', 'aortic']);
    await emitAudio(delaySec);

    exam.skipSite();
    await emitAudio(15);

    expect(exam.getState()).toMatchObject({ phase: 'awaitingLift', remainingSites: ['aortic'] });
  });

  it('records the next site once the chestpiece has moved from a skipped one', async () => {
    const { exam, emitAudio, moveChestpiece, recordSite, listTakes } = await startExam();
    exam.skipSite();
    await emitAudio(6);

    await moveChestpiece();
    await recordSite();

    expect(listTakes()).toEqual(['pulmonic 8 s']);
  });

  it('needs no second lift when the chestpiece was off the chest at the skip', async () => {
    const { exam, stethoscope, emitAudio, recordSite, listTakes } = await startExam();
    stethoscope.setChestpieceLifted(true);
    await emitAudio(3);

    exam.skipSite();
    stethoscope.setChestpieceLifted(false);
    await recordSite();

    expect(listTakes()).toEqual(['pulmonic 8 s']);
  });

  it.each([
    [6, ['mitral 6 s']],
    [3, []],
  ])('on Stop after %i s saves %j', async (durationSec, expectedTakes) => {
    const { exam, startTake, emitAudio, listTakes } = await startExam();
    await startTake();
    await emitAudio(durationSec);

    exam.stopExam();
    await emitAudio(0.1);

    expect(listTakes()).toEqual(expectedTakes);
    expect(exam.getState().phase).toBe('stopped');
  });

  it('queues a retake after the current site', async () => {
    const { exam, recordSite } = await startExam(['mitral', 'pulmonic', 'aortic']);
    await recordSite();

    exam.queueRetake('mitral');

    expect(exam.getState().remainingSites).toEqual(['pulmonic', 'mitral', 'aortic']);
  });

  it('retakes the last site without a lift', async () => {
    const { exam, recordSite, listTakes } = await startExam(['mitral']);
    await recordSite();

    exam.queueRetake('mitral');
    await recordSite();

    expect(listTakes()).toEqual(['mitral 8 s', 'mitral 8 s']);
  });
});

describe('faults', () => {
  it.each([
    [6, 'pulmonic'],
    [3, 'mitral'],
  ])('keeps %i s after a disconnect and continues at %s', async (durationSec, expectedSite) => {
    const { exam, stethoscope, startTake, emitAudio, listTakes } = await startExam();
    await startTake();
    await emitAudio(durationSec);

    stethoscope.setAvailable(false);
    await emitAudio(0.1);

    expect(listTakes()).toEqual([`mitral ${durationSec} s`]);
    expect(exam.getState().remainingSites[0]).toBe(expectedSite);
    expect(exam.getState().interruption).toBe('disconnected');
  });

  it('does not file the next position under the site of a discarded take', async () => {
    const { exam, saveTake, recordSite, moveChestpiece, listTakes } = await startExam();
    saveTake.mockResolvedValueOnce(false);
    await recordSite();
    await moveChestpiece();

    exam.discardUnsavedTake();
    await recordSite();

    expect(listTakes()).toEqual(['mitral 8 s', 'pulmonic 8 s']);
  });

  it('holds a take that could not be saved until it is saved again', async () => {
    const { exam, saveTake, recordSite, listTakes } = await startExam();
    saveTake.mockResolvedValueOnce(false);
    await recordSite();

    await exam.retrySave();

    expect(listTakes()).toEqual(['mitral 8 s', 'mitral 8 s']);
    expect(exam.getState().remainingSites[0]).toBe('pulmonic');
  });
});
