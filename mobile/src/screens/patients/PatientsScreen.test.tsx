import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toCalendarDate } from '@thrum/core/assessment';
import {
  createAnalysisFixture,
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createPatientFixture,
  createRecheckFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { addDays } from 'date-fns/addDays';
import { lightColors } from '@/theme/colors';
import { renderApp } from '../../../test/renderApp';
import { setAppState } from '../../../test/setAppState';

const TIMER_FUNCTIONS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
];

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

afterEach(() => jest.useRealTimers());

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

    expect(await findRexCard()).toHaveTextContent(/Loud4\/6.*Seen today/);
  });

  it('shows no grade, not 0, for an unreadable visit', async () => {
    const visit = createVisitFixture({
      status: 'draft',
      analyses: [createUngradedAnalysisFixture()],
    });
    await renderApp({ patients: [rex], visits: [visit] });

    expect(await findRexCard()).toHaveTextContent(/No grade/);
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

    expect(await findRexCard()).toHaveTextContent(/Mitral not assessed/);
  });

  it.each([
    ['Probable B2', []],
    ['Stage B1 confirmed Jul 2026', [createDiagnosisFixture({ stage: 'B1' })]],
    ['Heart failure · Probable C', [createHeartFailureFixture()]],
  ])('shows "%s"', async (expectedText, cardiacRecord) => {
    await renderApp({
      patients: [{ ...rex, cardiacRecord }],
      visits: [createExamFixture([['mitral', 3]])],
    });

    expect(await findRexCard()).toHaveTextContent(new RegExp(expectedText));
  });

  it.each([
    ['successText', []],
    ['textSecondary', [createHeartFailureFixture()]],
  ])('draws grade 0 in %s', async (colorName, cardiacRecord) => {
    await renderApp({
      patients: [{ ...rex, cardiacRecord }],
      visits: [createExamFixture([['mitral', 0]])],
    });

    expect(await screen.findByText('No murmur')).toHaveStyle({ color: lightColors[colorName] });
  });

  it('shows a visit as yesterday’s when the app returns after midnight', async () => {
    await renderApp({
      patients: [rex],
      visits: [createVisitFixture({ date: new Date().toISOString() })],
    });
    await screen.findByText('Seen today');
    jest.useFakeTimers({ now: addDays(new Date(), 1), doNotFake: TIMER_FUNCTIONS });

    await setAppState('active');

    expect(await screen.findByText('Seen yesterday')).toBeOnTheScreen();
  });

  it('groups the rechecks that are due, with the overdue first', async () => {
    const createDogWithRecheck = (patient, dayCount) => {
      const dueDate = toCalendarDate(addDays(new Date(), dayCount));
      return { ...patient, cardiacRecord: [createRecheckFixture({ dueDate })] };
    };
    await renderApp({ patients: [createDogWithRecheck(rex, 10), createDogWithRecheck(zoe, -5)] });

    await fireEvent.press(await screen.findByRole('radio', { name: 'Recheck due, 2' }));

    expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
    expect(screen.getByText('Next 30 days · 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Zoë,.*5 days overdue$/ })).toBeOnTheScreen();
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

  it('opens the visit itself from Needs review', async () => {
    await renderApp({ patients: [rex, zoe], visits: [createVisitFixture()] });
    await fireEvent.press(await screen.findByRole('radio', { name: 'Needs review, 1' }));
    await waitFor(() => expect(screen.queryByText('Zoë')).not.toBeOnTheScreen());

    await fireEvent.press(await findRexCard());

    expect(await screen.findByRole('heading', { name: 'Visit' })).toBeOnTheScreen();
  });

  it('filters to the patients that need review', async () => {
    await renderApp({ patients: [rex, zoe], visits: [createVisitFixture()] });

    await fireEvent.press(await screen.findByRole('radio', { name: 'Needs review, 1' }));

    await waitFor(() => expect(screen.queryByText('Zoë')).not.toBeOnTheScreen());
    expect(screen.getByText('Rex')).toBeOnTheScreen();
  });
});
