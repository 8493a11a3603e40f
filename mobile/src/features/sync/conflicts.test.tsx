import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUserFixture } from '@thrum/core/testing';
import { pressControl } from '../../../test/pressControl';
import { expireSessionAndSignIn } from '../../../test/renderApp';
import { renderVisitScreens } from '../../../test/visitScreens';

const ATTRIBUTION = {
  id: 'replaced-1',
  authorName: 'Sam Ortiz',
  writtenAt: '2027-01-08T10:00:00Z',
};
const REPLACED_WEIGHT = {
  ...ATTRIBUTION,
  type: 'set',
  path: ['weightKg'],
  values: { weightKg: 11 },
};
const REPLACED_GRADE = {
  ...ATTRIBUTION,
  type: 'set',
  path: ['analyses', 'analysis-1', 'overrideGrade'],
  values: { overrideGrade: 4 },
};

async function openConflict(replacedValue, options = {}) {
  const visit = { replacedValues: [replacedValue] };
  const app = await renderVisitScreens(['VisitDetail'], { visit, ...options });
  await pressControl('Compare edits');
  await screen.findByText(/^Replaced · Sam Ortiz · /);
  return app;
}

async function receiveVisitDeletion({ server, network }) {
  const rows = [{ id: 'visit-1', revision: 100, record: null }];
  server.onGet('/clinic/members').reply(200, { members: [] });
  server.onGet('/patients').reply(200, { rows: [], cursor: 100, hasMore: false });
  server.onGet('/visits').reply(200, { rows, cursor: 100, hasMore: false });
  await act(async () => network.setAirplaneMode(false));
  await screen.findAllByText('This visit was deleted');
}

describe('a replaced value', () => {
  it.each([
    ['Keep current', 9],
    ['Use replaced', 11],
  ])('is settled by %s', async (label, weightKg) => {
    const { readVisit } = await openConflict(REPLACED_WEIGHT);

    await pressControl(label);

    await waitFor(() => expect(screen.queryByText('Conflicting edits')).toBeNull());
    expect(await readVisit()).toMatchObject({ weightKg, replacedValues: [] });
  });

  it('that is a vet’s decision cannot be settled by staff', async () => {
    await openConflict(REPLACED_GRADE, { user: createUserFixture({ role: 'staff' }) });

    expect(screen.getByText('A veterinarian needs to choose.')).toBeOnTheScreen();
  });
});

describe('a choice in an open sheet', () => {
  it('of Adjust is back after the session ends and its user signs in again', async () => {
    const { services } = await renderVisitScreens(['AnalysisResult']);
    await pressControl('Adjust');
    await pressControl(/Quieter than/, 'radio');
    await expireSessionAndSignIn(services);

    await pressControl('Adjust');

    expect(
      await screen.findByRole('radio', { name: /Quieter than/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('of Review is back after the session ends and its user signs in again', async () => {
    const { services } = await renderVisitScreens(['VisitDetail']);
    await pressControl('Mark reviewed');
    await pressControl('None', 'radio');
    await expireSessionAndSignIn(services);

    await pressControl('Mark reviewed');

    expect(await screen.findByRole('radio', { name: 'None', checked: true })).toBeOnTheScreen();
  });
});

describe('text in an open form', () => {
  it('is back in the form after the session ends and its user signs in again', async () => {
    const { services } = await renderVisitScreens(['VisitDetail', 'EditVisit']);
    await fireEvent.changeText(await screen.findByLabelText('Notes'), 'Coughs at night.');

    await expireSessionAndSignIn(services);

    expect(await screen.findByDisplayValue('Coughs at night.')).toBeOnTheScreen();
  });

  it.each([
    ['EditVisit', 'Notes', 'Coughs at night.'],
    ['ExamFindings', /^Sleeping breaths/, '34'],
  ])('of %s is shown, selectable, after the visit is deleted', async (routeName, label, text) => {
    const { services } = await renderVisitScreens([routeName]);
    await fireEvent.changeText(await screen.findByLabelText(label), text);

    await receiveVisitDeletion(services);

    expect(screen.getByText(text)).toHaveProp('selectable', true);
  });

  it('is not shown after the visit is deleted if it was not edited', async () => {
    const visit = { clinicianNotes: 'Coughs at night.' };
    const { services } = await renderVisitScreens(['EditVisit'], { visit });
    await screen.findByLabelText('Notes');

    await receiveVisitDeletion(services);

    expect(screen.queryByText('Coughs at night.')).toBeNull();
  });
});
