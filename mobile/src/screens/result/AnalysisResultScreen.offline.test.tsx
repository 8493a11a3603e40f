import { act, screen } from '@testing-library/react-native';
import { createUngradedAnalysisFixture } from '@thrum/core/testing';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { pressControl } from '../../../test/pressControl';
import { renderResult, renderVisitScreens } from '../../../test/visitScreens';

const failedAnalysis = createUngradedAnalysisFixture({ status: 'failed' });

describe('a recording whose analysis failed', () => {
  it('grades by ear and signs offline after a failed analysis', async () => {
    const { services, readVisit } = await renderResult({ analyses: [] });
    await act(() => services.network.setAirplaneMode(true));
    await pressControl('Analyze');

    await pressControl('Grade by ear');
    await pressControl(/Louder than/, 'radio');
    await pressControl('Save grade');
    await pressControl('Mark reviewed');
    await pressControl('Sign as Dr Anna Lee');

    await screen.findByText('Reviewed by Dr Anna Lee');
    expect((await readVisit()).signature).toMatchObject({ grade: 4, stage: 'B2' });
  });

  it('retries with no connectivity event, and shows a response with no optional fields', async () => {
    const { services } = await renderResult({ analyses: [failedAnalysis] });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await pressControl('Retry');

    expect(await screen.findByText('82% confidence in the grade')).toBeOnTheScreen();
  });

  it('is retried by itself when the network returns', async () => {
    const { services } = await renderVisitScreens([], {
      visit: { analyses: [failedAnalysis] },
      routes: [],
    });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);
    services.server.onGet(/patients|visits/).reply(200, { rows: [], cursor: 0, hasMore: false });

    await act(() => services.network.setAirplaneMode(false));

    expect(await screen.findByRole('button', { name: /^Rex,.*Grade 3/ })).toBeOnTheScreen();
  });
});
