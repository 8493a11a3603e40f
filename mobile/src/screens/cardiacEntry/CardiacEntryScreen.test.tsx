import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createPatientFixture,
  createTestEntryFixture,
  createUserFixture,
} from '@thrum/core/testing';
import { Button } from '@/components/atoms/Button';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

const ECHO_TEXTS = { Weight: '9.2', 'LA:Ao': '1,82', LVIDd: '3.6', VHS: '11.4' };

async function renderEntry(kind, { entry, otherEntries = [], role = 'vet', services } = {}) {
  const patient = createPatientFixture({ cardiacRecord: entry ? [entry, ...otherEntries] : [] });
  const params = { patientId: patient.id };
  const { repositories } = await renderApp({
    user: createUserFixture({ role }),
    services,
    patients: [patient],
    visits: [createExamFixture([['mitral', 3]], { date: '2026-06-02T10:00:00.000Z' })],
    routes: [
      { name: 'PatientDetail', params },
      { name: 'CardiacEntry', params: { ...params, kind, entryId: entry?.id } },
    ],
  });
  return repositories.patients;
}

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

describe('a test result', () => {
  it('ticks the B2 criteria as they are typed', async () => {
    await renderEntry('test');

    await fillFields(ECHO_TEXTS);

    expect(screen.getByText('4 of 4 met')).toBeOnTheScreen();
    expect(screen.getByLabelText('LVIDDN ≥ 1.7, Met, 1.87')).toBeOnTheScreen();
  });

  it('shows the X-ray stand-ins when there is no echo', async () => {
    await renderEntry('test');

    await fillFields({ VLAS: '3.1' });

    expect(screen.getByLabelText('VLAS ≥ 3, Met, 3.1')).toBeOnTheScreen();
  });

  it('confirms the stage that the vet chose', async () => {
    await renderEntry('test');
    await fillFields(ECHO_TEXTS);

    await fireEvent.press(screen.getByRole('switch', { name: 'Confirm diagnosis and stage' }));
    await fireEvent.press(screen.getByRole('radio', { name: 'B1' }));
    await pressControl('Save and confirm stage B1');

    expect(await screen.findByText('MMVD, stage B1')).toBeOnTheScreen();
  });

  it('moves the diagnosis that it confirmed when a vet corrects its date', async () => {
    const DatePicker = ({ onPick }) => <Button label="Pick" onPress={() => onPick('2026-07-02')} />;
    await renderEntry('test', {
      entry: createTestEntryFixture(),
      otherEntries: [createDiagnosisFixture({ testEntryId: 'test-1' })],
      services: { ...createTestServices(createUserFixture()), DatePicker },
    });

    await pressControl(/^Date/);
    await pressControl('Pick');
    await pressControl(/^Save/);

    expect(await screen.findByText(/Confirmed by echo, 2 Jul 2026/)).toBeOnTheScreen();
  });

  it('does not let staff confirm a diagnosis', async () => {
    await renderEntry('test', { role: 'staff' });

    expect(
      await screen.findByRole('switch', { name: 'Confirm diagnosis and stage' }),
    ).toBeDisabled();
  });
});

describe('heart failure', () => {
  it('raises the probable stage when staff enter it', async () => {
    await renderEntry('heart_failure', { role: 'staff' });

    await pressControl('Save heart failure');

    expect(await screen.findByText('Probable stage C')).toBeOnTheScreen();
  });

  it('no longer affects the stage once a vet retracts it', async () => {
    await renderEntry('heart_failure', { entry: createHeartFailureFixture() });

    await pressControl('Retract');
    await screen.findByText('Retract this heart failure?');
    await pressControl('Retract');

    expect(await screen.findByText('Probable stage B2')).toBeOnTheScreen();
  });
});

describe('a diagnosis', () => {
  it('is read-only for staff, and names its author', async () => {
    const entry = createDiagnosisFixture();
    await renderEntry('diagnosis', { entry, role: 'staff' });

    expect(
      await screen.findByText('Only a vet can correct or remove this entry.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(`14 Jul 2026 · By ${entry.authorName}`)).toBeOnTheScreen();
  });
});

describe('medication', () => {
  it('keeps a stop date that a colleague saved while the dose was being corrected', async () => {
    const entry = createMedicationFixture();
    const patients = await renderEntry('medication', { entry });
    await fillFields({ Dose: '5 mg twice daily' });
    await patients.updatePatient('patient-1', (patient) => ({
      ...patient,
      cardiacRecord: [{ ...entry, stopDate: '2026-09-01' }],
    }));

    await pressControl('Save medication');
    await screen.findByText('Medication saved');

    const { cardiacRecord } = await patients.getPatient('patient-1');
    expect(cardiacRecord).toMatchObject([{ dose: '5 mg twice daily', stopDate: '2026-09-01' }]);
  });
});

describe('a recheck', () => {
  it('is due after the chosen interval', async () => {
    await renderEntry('recheck');

    await fireEvent.press(await screen.findByRole('radio', { name: '6 mo' }));
    await pressControl('Save recheck');

    expect(await screen.findByText('in 6 months')).toBeOnTheScreen();
  });
});
