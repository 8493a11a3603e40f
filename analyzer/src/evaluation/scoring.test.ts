import { measureSamples } from '../measurement';
import { measureOutOfFold } from './scoring';

vi.mock('../measurement');
vi.mock('../readWavFile');

describe('measureOutOfFold', () => {
  it('runs only the network that was trained without the fold of the recording', async () => {
    await measureOutOfFold([{ filePath: 'a.wav', fold: 1 }], {
      members: ['network 0', 'network 1'],
    });

    const [networks] = measureSamples.mock.lastCall;
    expect(networks.members).toEqual(['network 1']);
  });
});
