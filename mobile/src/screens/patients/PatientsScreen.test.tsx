import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { renderApp } from '../../../test/renderApp';

const rex = createPatientFixture();
const zoe = createPatientFixture({
  id: 'patient-2',
  name: 'Zoë',
  breed: 'Whippet',
  ownerLabel: 'Moreau',
});

const findRexCard = () => screen.findByRole('button', { name: /^Rex,/ });

async function searchPatients(text) {
  await findRexCard();
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
}

describe('PatientsScreen', () => {
  it('shows the empty state for a clinic without patients', async () => {
    await renderApp();

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add patient' })).toBeOnTheScreen();
  });

  it('shows the displayed grade and the date of the last visit', async () => {
    const visit = createVisitFixture({
      date: new Date().toISOString(),
      analyses: [createAnalysisFixture({ levineGrade: 3, overrideGrade: 4 })],
    });
    await renderApp({ patients: [rex], visits: [visit] });

    expect(await findRexCard()).toHaveTextContent(/4\/6LoudToday$/);
  });

  it('shows no grade, not 0, for an unreadable visit', async () => {
    const visit = createVisitFixture({
      status: 'draft',
      analyses: [createUngradedAnalysisFixture()],
    });
    await renderApp({ patients: [rex], visits: [visit] });

    expect(await findRexCard()).toHaveTextContent(/–No grade/);
  });

  it('dates the grade when a later visit has none', async () => {
    const visits = [
      createVisitFixture({ date: new Date(2026, 6, 10).toISOString() }),
      createVisitFixture({ id: 'visit-2', status: 'draft', recordings: [], analyses: [] }),
    ];
    await renderApp({ patients: [rex], visits });

    expect(await findRexCard()).toHaveTextContent(/Grade from 10 Jul 2026/);
  });

  it('warns when the grade excludes the mitral site', async () => {
    const visit = createVisitFixture({ recordings: [createRecordingFixture({ site: 'aortic' })] });
    await renderApp({ patients: [rex], visits: [visit] });

    expect(await findRexCard()).toHaveTextContent(/Mitral site not assessed/);
  });

  it('searches ignoring case and accents', async () => {
    await renderApp({ patients: [rex, zoe] });

    await searchPatients(' ZOE ');

    await waitFor(() => expect(screen.queryByText('Rex')).not.toBeOnTheScreen());
    expect(screen.getByText('Zoë')).toBeOnTheScreen();
  });

  it('explains a search without matches', async () => {
    await renderApp({ patients: [rex] });

    await searchPatients('Boxer');

    expect(await screen.findByText('No matching dogs')).toBeOnTheScreen();
  });

  it('filters to the patients that need review', async () => {
    await renderApp({ patients: [rex, zoe], visits: [createVisitFixture()] });

    await fireEvent.press(await screen.findByRole('radio', { name: 'Needs review, 1' }));

    await waitFor(() => expect(screen.queryByText('Zoë')).not.toBeOnTheScreen());
    expect(screen.getByText('Rex')).toBeOnTheScreen();
  });
});
