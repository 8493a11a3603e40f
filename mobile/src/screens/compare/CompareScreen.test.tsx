import { screen } from '@testing-library/react-native';
import {
  createAnalysisFixture,
  createRecordingFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { pressControl } from '../../../test/pressControl';
import { renderVisitScreens } from '../../../test/visitScreens';

function createEarlierVisit(year, levineGrade) {
  const id = String(year);
  return createVisitFixture({
    id,
    date: `${year}-01-08T09:30:00.000Z`,
    recordings: [createRecordingFixture({ id, visitId: id })],
    analyses: [createAnalysisFixture({ id, recordingId: id, levineGrade })],
  });
}

const otherVisits = [createEarlierVisit(2025, 0), createEarlierVisit(2026, 2)];

describe('CompareScreen', () => {
  it('shows the change since the previous visit', async () => {
    await renderVisitScreens(['Compare'], { otherVisits });

    expect(await screen.findByText('Louder by 1 grade')).toBeOnTheScreen();
  });

  it('calls each estimated stage probable', async () => {
    await renderVisitScreens(['Compare'], { otherVisits });

    expect(await screen.findByText(/^Probable B2/)).toBeOnTheScreen();
    expect(screen.getByText(/^Probable B1/)).toBeOnTheScreen();
  });

  it('compares with a selected visit', async () => {
    await renderVisitScreens(['Compare'], { otherVisits });

    await pressControl(/2025/, 'radio');

    expect(await screen.findByText('New murmur')).toBeOnTheScreen();
  });

  it('plays one recording at a time', async () => {
    await renderVisitScreens(['Compare'], { otherVisits });

    await pressControl('Play this visit');
    await screen.findByRole('button', { name: 'Pause this visit' });
    await pressControl('Play earlier visit');

    await screen.findByRole('button', { name: 'Pause earlier visit' });
    expect(screen.getByRole('button', { name: 'Play this visit' })).toBeOnTheScreen();
  });

  it('explains the absence of an earlier result', async () => {
    await renderVisitScreens(['Compare']);

    expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
  });
});
