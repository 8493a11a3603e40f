import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAnalysisFixture,
  createAnalysisInputsFixture,
  createPatientFixture,
  createRecordingFixture,
  createVisitFixture,
} from '@thrum/core/testing';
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

    for (const text of ['Rex', 'Male, neutered', '9.0 kg', 'Patel', 'Nervous on the table.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the empty state for a patient without visits', async () => {
    await renderDetail();

    expect(screen.getByText('No visits yet')).toBeOnTheScreen();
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

  it('marks a visit whose weight was corrected after its analysis', async () => {
    const analysis = createAnalysisFixture({
      inputs: createAnalysisInputsFixture({ weightKg: 9, ageYears: null }),
    });
    await renderDetail({
      patient: createPatientFixture({ birthDate: null }),
      visits: [createVisitFixture({ weightKg: 29, analyses: [analysis] })],
    });

    expect(screen.getByText('Out of date')).toBeOnTheScreen();
    expect(screen.getByLabelText('Grade by visit, oldest first: 3*')).toBeOnTheScreen();
    expect(screen.getByText('* Out of date')).toBeOnTheScreen();
  });

  it('lists earlier visits on request', async () => {
    await renderDetail({ visits: createVisits(Array(13).fill(null)) });
    expect(screen.getAllByText('Draft')).toHaveLength(12);

    await fireEvent.press(screen.getByText('Show earlier visits'));

    expect(screen.getAllByText('Draft')).toHaveLength(13);
  });

  it('shows the deleted state for a deleted patient', async () => {
    await renderApp({ routes: [{ name: 'PatientDetail', params: { patientId: 'deleted' } }] });

    expect(await screen.findByText('This patient was deleted')).toBeOnTheScreen();
  });
});
