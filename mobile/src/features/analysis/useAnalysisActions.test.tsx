import { screen } from '@testing-library/react-native';
import { Connection } from '@/services/database/Connection';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { pressControl } from '../../../test/pressControl';
import { renderVisitScreens } from '../../../test/visitScreens';

afterEach(() => jest.restoreAllMocks());

describe('Analyze, while the database has not finished writing', () => {
  async function pressAnalyze(reply) {
    const { services } = await renderVisitScreens(['ReviewRecording'], { visit: { analyses: [] } });
    await screen.findByRole('button', { name: 'Analyze' });
    services.server.onPost('/analysis').reply(reply);
    jest
      .spyOn(Connection.prototype, 'runTransaction')
      .mockReturnValue(new Promise(() => undefined));
    await pressControl('Analyze');
  }

  it('opens the result as pending', async () => {
    await pressAnalyze(() => new Promise(() => undefined));

    expect(await screen.findByText('Analyzing the recording')).toBeOnTheScreen();
  });

  it('shows the response', async () => {
    await pressAnalyze(() => [200, DONE_RESPONSE]);

    expect(await screen.findByText('Murmur detected')).toBeOnTheScreen();
  });
});
