import { screen } from '@testing-library/react-native';
import { createAnalysisFixture, createRecordingFixture } from '@thrum/core/testing';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { pressControl } from '../../../test/pressControl';
import {
  createCurrentAnalysis,
  renderVisitScreens,
  REVIEW_FIELDS,
  STAFF_USER,
} from '../../../test/visitScreens';

async function renderVisit(visit = {}, options = {}) {
  const app = await renderVisitScreens(['VisitDetail'], { visit, ...options });
  await screen.findByText(/Not a diagnosis/);
  return app;
}

describe('VisitDetailScreen', () => {
  it('shows the loudest site, the weight, the notes and the reviewer', async () => {
    await renderVisit({
      ...REVIEW_FIELDS,
      clinicianNotes: 'Echo advised.',
      recordings: [
        createRecordingFixture(),
        createRecordingFixture({ id: 'recording-2', site: 'aortic' }),
      ],
      analyses: [
        createCurrentAnalysis(),
        createAnalysisFixture({ id: 'analysis-2', recordingId: 'recording-2', levineGrade: 4 }),
      ],
    });

    for (const text of [
      'Loud murmur',
      /Loudest at aortic/,
      '9.0 kg',
      'Echo advised.',
      'Reviewed by Dr Anna Lee',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('shows why a soft murmur in a large dog has no stage', async () => {
    const analysis = createAnalysisFixture({
      levineGrade: 2,
      acvimStage: 'indeterminate',
      stageReason: 'soft_murmur_large_dog',
    });
    await renderVisit({ weightKg: 38, analyses: [analysis] });

    expect(screen.getByText(/does not rule out serious disease/)).toBeOnTheScreen();
  });

  it('plays a recording', async () => {
    await renderVisit();

    await pressControl('Play mitral recording');

    expect(await screen.findByRole('button', { name: 'Pause mitral recording' })).toBeOnTheScreen();
  });

  it('lets a vet mark the visit reviewed', async () => {
    const { readVisit } = await renderVisit();

    await pressControl('Mark reviewed');

    await screen.findByText('Reviewed by Dr Anna Lee');
    expect((await readVisit()).status).toBe('reviewed');
  });

  it('offers staff a report but no review', async () => {
    await renderVisit({}, { user: STAFF_USER });

    expect(screen.getByRole('button', { name: 'Create report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark reviewed' })).toBeNull();
  });

  it('shows no grade, stage or review action while the result is out of date', async () => {
    await renderVisit({ heartFailure: 'current_or_past' });

    expect(screen.getByText('Result out of date')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Grade/ })).toBeNull();
    expect(screen.queryByText(/B2|Mark reviewed/)).toBeNull();
  });

  it('analyzes an out-of-date result again', async () => {
    const { services } = await renderVisit({ heartFailure: 'current_or_past' });
    services.server.onPost('/analysis').reply(200, { ...DONE_RESPONSE, acvimStage: 'C' });

    await pressControl('Analyze again');

    expect(await screen.findByText('Probable stage C')).toBeOnTheScreen();
  });

  it('analyzes a saved recording', async () => {
    const { services } = await renderVisit({ analyses: [] });
    services.server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await pressControl('Analyze');

    expect(await screen.findByText('Moderate murmur')).toBeOnTheScreen();
  });

  it('is returned to, not stacked again, from a result', async () => {
    await renderVisit();

    await pressControl(/^Mitral/);
    await pressControl('Visit');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'New visit' })).toBeOnTheScreen();
  });

  it('shows the deleted state for a deleted visit', async () => {
    await renderVisitScreens(['VisitDetail'], { visits: [] });

    expect(await screen.findByText('This visit was deleted')).toBeOnTheScreen();
  });
});
