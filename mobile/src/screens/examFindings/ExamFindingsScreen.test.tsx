import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { NO_EXAM_FINDINGS } from '@thrum/core/records';
import { createExamFixture, createVisitFixture } from '@thrum/core/testing';
import { pressControl } from '../../../test/pressControl';
import { createSignedVisit, renderVisitScreens } from '../../../test/visitScreens';

const NEW_VISIT_ROUTE = { name: 'ExamFindings', params: { patientId: 'patient-1' } };

async function renderFindings(visit = {}, options = {}) {
  const app = await renderVisitScreens(['VisitDetail', 'ExamFindings'], { visit, ...options });
  await screen.findByText('On examination');
  return app;
}

function selectAnswer(groupLabel, name) {
  const group = screen.getByLabelText(groupLabel);
  return fireEvent.press(within(group).getByRole('radio', { name }));
}

function fillWeight(text) {
  return fireEvent.changeText(screen.getByLabelText(/weight$/i), text);
}

async function saveFindings() {
  await pressControl('Save findings');
  await waitFor(() => expect(screen.queryByText('On examination')).toBeNull());
}

describe('the weight', () => {
  it.each([
    ['the model’s grade', ['mitral', 3], 'Moderate murmur'],
    ['an adjusted grade', ['mitral', 3, { overrideGrade: 4 }], 'Loud murmur'],
    ['a grade by ear', ['mitral', 'unreadable', { overrideGrade: 4 }], 'Loud murmur'],
  ])(
    'changes from 9 to 9.1 kg and keeps %s, with no analysis',
    async (_case, take, expectedTitle) => {
      const { services } = await renderFindings(createExamFixture([take]));

      await fillWeight(' 9,1 ');
      await saveFindings();

      await screen.findByText(/9\.1 kg$/);
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByText('B2')).toBeOnTheScreen();
      expect(services.server.history.post).toEqual([]);
    },
  );

  it('is typed in the clinic’s unit', async () => {
    const { readVisit } = await renderFindings({}, { settings: { weightUnit: 'lb' } });

    await fillWeight('28');
    await saveFindings();

    expect((await readVisit()).weightKg).toBeCloseTo(12.7, 1);
  });

  it('is no longer a measurement once it is cleared', async () => {
    const { readVisit } = await renderFindings({ weightKg: 19, isWeightMeasured: true });

    await fillWeight('');
    await saveFindings();

    expect(await readVisit()).toMatchObject({ weightKg: 9, isWeightMeasured: false });
  });

  it('is refused past the limit', async () => {
    await renderFindings();

    await fillWeight('101');
    await pressControl('Save findings');

    expect(await screen.findByText('Enter a weight from 0.5 to 100 kg')).toBeOnTheScreen();
  });
});

describe('the findings', () => {
  it('stores only what was answered, and clears an answer that is pressed again', async () => {
    const { readVisit } = await renderFindings();

    await selectAnswer('Cough', 'Yes');
    await selectAnswer('Thrill', 'No');
    await selectAnswer('Gallop', 'Yes');
    await selectAnswer('Gallop', 'Yes');
    await saveFindings();

    expect((await readVisit()).findings).toEqual({
      ...NO_EXAM_FINDINGS,
      hasCough: true,
      thrills: [],
    });
  });

  it('raises the grade to 6 for a thrill that is audible off the chest', async () => {
    await renderFindings();

    await selectAnswer('Thrill', 'Yes');
    await selectAnswer('Thrill at mitral', 'Off chest');
    await saveFindings();

    expect(await screen.findAllByRole('img', { name: 'Grade 6 of 6' })).toHaveLength(2);
  });

  it('requires the site of a thrill', async () => {
    await renderFindings();

    await selectAnswer('Thrill', 'Yes');
    await pressControl('Save findings');

    expect(await screen.findByText('Choose where you feel the thrill')).toBeOnTheScreen();
  });

  it('keeps the review when nothing changed', async () => {
    await renderFindings(createSignedVisit(createVisitFixture()));

    await saveFindings();

    expect(screen.getByText('Reviewed by Dr Sam Ortiz')).toBeOnTheScreen();
  });

  it('keeps a finding that a colleague saved while the form was open', async () => {
    const { repositories, readVisit } = await renderFindings();
    await repositories.visits.updateVisit('visit-1', (visit) => ({
      ...visit,
      findings: { ...visit.findings, hasFainting: true },
    }));

    await selectAnswer('Cough', 'Yes');
    await saveFindings();

    expect((await readVisit()).findings).toMatchObject({ hasCough: true, hasFainting: true });
  });
});

describe('before the visit exists', () => {
  it('creates the visit and returns to Record', async () => {
    const routes = [{ name: 'Record', params: { patientId: 'patient-1' } }, NEW_VISIT_ROUTE];
    const { repositories } = await renderFindings({}, { visits: [], routes });

    await fillWeight('9.4');
    await saveFindings();

    expect(await repositories.visits.listVisits('patient-1')).toMatchObject([
      { weightKg: 9.4, isWeightMeasured: true, recordings: [] },
    ]);
  });

  it('starts a visit that a vet can grade by ear', async () => {
    await renderFindings({}, { visits: [], routes: [NEW_VISIT_ROUTE] });

    await pressControl('Start visit');

    expect(await screen.findByRole('button', { name: 'Grade by ear' })).toBeOnTheScreen();
  });
});
