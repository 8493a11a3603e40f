import * as measurementModule from '../measurement';
import * as wavFileModule from '../readWavFile';
import { measureOutOfFold } from './scoring';

describe('measureOutOfFold', () => {
  it('runs only the network that was trained without the fold of the recording', async () => {
    vi.spyOn(wavFileModule, 'readWavFile').mockResolvedValue(new Uint8Array());
    vi.spyOn(measurementModule, 'decodeSamples').mockReturnValue(new Float32Array());
    const measureSamples = vi
      .spyOn(measurementModule, 'measureSamples')
      .mockResolvedValue({ status: 'unreadable' });

    await measureOutOfFold([{ filePath: 'a.wav', fold: 1 }], {
      members: ['network 0', 'network 1'],
    });

    const [networks] = measureSamples.mock.lastCall;
    expect(networks.members).toEqual(['network 1']);
  });
});
