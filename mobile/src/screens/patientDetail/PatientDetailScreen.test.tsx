import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAnalysisFixture,
  createDiagnosisFixture,
  createExamFixture,
  createPatientFixture,
  createRecordingFixture,
  createTestEntryFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { lightColors } from '@/theme/colors';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

/** Returns one visit per grade, oldest first, all on one day and of one weight. Null is ungraded. */
function createVisits(grades) {
  return grades.map((levineGrade, index) => {
    const id = `visit-${index}`;
    const recording = createRecordingFixture({ id: `recording-${index}`, visitId: id });
    const analysis = createAnalysisFixture({
      id: `analysis-${index}`,
      recordingId: recording.id,
      levineGrade,
    });
    return createVisitFixture({
      id,
      date: new Date(2026, 6, 10, 9, index).toISOString(),
      status: levineGrade === null ? 'draft' : 'analyzed',
      isWeightMeasured: true,
      recordings: [recording],
      analyses: levineGrade === null ? [] : [analysis],
    });
  });
}

async function renderDetail({ patient = createPatientFixture(), visits = [] } = {}) {
  const routes = [{ name: 'PatientDetail', params: { patientId: patient.id } }];
  await renderApp({ routes, patients: [patient], visits });
  await screen.findByText('New visit');
}

describe('PatientDetailScreen', () => {
  it('shows the profile and notes', async () => {
    await renderDetail({ patient: createPatientFixture({ notes: 'Nervous on the table.' }) });

    for (const text of ['Rex', /Male, neutered · 9 kg$/, 'Patel', 'Nervous on the table.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the empty state for a patient without visits', async () => {
    await renderDetail();

    expect(screen.getByText('No visits yet')).toBeOnTheScreen();
  });

  it('flags a visit that is dated in the future', async () => {
    await renderDetail({ visits: [createVisitFixture({ date: '2030-01-10T12:00:00.000Z' })] });

    expect(screen.getByText('Visit dated in the future')).toBeOnTheScreen();
  });

  it('acceptance check 10: charts 3 points for 3 visits, oldest first', async () => {
    await renderDetail({ visits: createVisits([1, 2, 3]) });

    expect(screen.getAllByTestId('grade-point')).toHaveLength(3);
    expect(screen.getByLabelText('Grade by visit, oldest first: 1, 2, 3')).toBeOnTheScreen();
  });

  it('charts a weight but no grade for an ungraded visit', async () => {
    await renderDetail({ visits: createVisits([1, null, 3]) });

    expect(screen.getAllByTestId('weight-point')).toHaveLength(3);
    expect(screen.getAllByTestId('grade-point')).toHaveLength(2);
  });

  it.each([[[3]], [[2, 2]], [[null, null]]])('draws no NaN for grades %j', async (grades) => {
    await renderDetail({ visits: createVisits(grades) });

    const shapes = screen.container.queryAll(({ type }) => /^RNSVG(Path|Circle)$/.test(type));

    expect(screen.getAllByTestId('weight-point')).toHaveLength(grades.length);
    expect(shapes.map(({ props }) => [props.d, props.cx, props.cy]).join()).not.toMatch(
      /NaN|Infinity/,
    );
  });

  it('plots only the weights that were measured', async () => {
    const [firstVisit, secondVisit] = createVisits([1, 2]);
    await renderDetail({ visits: [firstVisit, { ...secondVisit, isWeightMeasured: false }] });

    expect(screen.getAllByTestId('weight-point')).toHaveLength(1);
  });

  it('marks a visit without a mitral grade as incomplete, and not in green', async () => {
    await renderDetail({ visits: [createExamFixture([['aortic', 0]])] });

    expect(screen.getByLabelText('Grade by visit, oldest first: 0*')).toBeOnTheScreen();
    expect(screen.getByText('* Incomplete visit')).toBeOnTheScreen();
    expect(screen.getByText('No murmur')).toHaveStyle({ color: lightColors.textSecondary });
  });

  it('leads with the confirmed stage, and marks its diagnosis in the trend', async () => {
    const cardiacRecord = [
      createTestEntryFixture(),
      createDiagnosisFixture({ testEntryId: 'test-1' }),
    ];
    await renderDetail({
      patient: createPatientFixture({ cardiacRecord }),
      visits: createVisits([2]),
    });

    expect(screen.getByText('MMVD, stage B2')).toBeOnTheScreen();
    expect(screen.getByText('Echo, X-ray · B2 confirmed')).toBeOnTheScreen();
    expect(screen.getAllByTestId('diagnosis-marker', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it('archives a dog with the chosen reason', async () => {
    await renderDetail();

    await pressControl(/Archive this dog/);
    await fireEvent.press(await screen.findByRole('radio', { name: 'Died' }));
    await pressControl('Archive');

    expect(await screen.findByText(/^Died · Archived/)).toBeOnTheScreen();
  });

  it('restores an archived dog', async () => {
    const archive = { reason: 'moved_away', date: '2026-08-01' };
    await renderDetail({ patient: createPatientFixture({ archive }) });

    await pressControl('Restore');

    expect(await screen.findByText('Archive this dog')).toBeOnTheScreen();
  });

  it('lists earlier visits on request', async () => {
    await renderDetail({ visits: createVisits(Array(13).fill(null)) });

    await fireEvent.press(screen.getByText('Show earlier'));

    expect(screen.getAllByText('Needs review')).toHaveLength(13);
  });

  it('shows the deleted state for a deleted patient', async () => {
    await renderApp({ routes: [{ name: 'PatientDetail', params: { patientId: 'deleted' } }] });

    expect(await screen.findByText('This patient was deleted')).toBeOnTheScreen();
  });
});
