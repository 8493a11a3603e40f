import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPatientFixture,
  createReportFixture,
  createUserFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { Button } from '@/components/atoms/Button';
import { ExpoFileStore } from '@/services/files/ExpoFileStore';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

const rex = createPatientFixture();

const waitForDetailScreen = () => screen.findByText('New visit');

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

function createServices(overrides) {
  return { ...createTestServices(createUserFixture()), ...overrides };
}

function renderAddForm(options) {
  return renderApp({ routes: [{ name: 'PatientForm', params: {} }], ...options });
}

function renderEditForm(options) {
  const routes = ['PatientDetail', 'PatientForm'].map((name) => ({
    name,
    params: { patientId: rex.id },
  }));
  return renderApp({ routes, patients: [rex], ...options });
}

describe('adding a patient', () => {
  it('stores every field and opens the patient', async () => {
    const DatePicker = ({ onPick }) => <Button label="Pick" onPress={() => onPick('2017-03-14')} />;
    const { repositories } = await renderAddForm({ services: createServices({ DatePicker }) });

    await fillFields({
      Name: ' Rex ',
      Breed: 'caval',
      Weight: '9,5',
      'Owner label': 'Patel',
      Notes: 'Shy',
    });
    await pressControl('Cavalier King Charles Spaniel');
    await fireEvent.press(screen.getByRole('radio', { name: 'Male' }));
    await fireEvent.press(screen.getByRole('switch', { name: 'Neutered' }));
    await pressControl(/^Date of birth/);
    await pressControl('Pick');
    await pressControl('Save patient');
    await waitForDetailScreen();

    expect(await repositories.patients.findByNameAndOwner(rex)).toMatchObject([
      {
        name: 'Rex',
        breed: 'Cavalier King Charles Spaniel',
        sex: 'm',
        neutered: true,
        birthDate: '2017-03-14',
        weightKg: 9.5,
        notes: 'Shy',
      },
    ]);
  });

  it('shows an error under each missing required field', async () => {
    await renderAddForm();

    await pressControl('Save patient');

    expect(await screen.findByText('Enter the dog’s name')).toBeOnTheScreen();
    expect(screen.getByText('Enter a weight from 0.5 to 100 kg')).toBeOnTheScreen();
  });

  it('warns about a patient with the same name and owner, and saves nothing', async () => {
    const { repositories } = await renderAddForm({ patients: [rex] });
    await fillFields({ Name: 'rex', Weight: '30', 'Owner label': 'PATEL' });

    await pressControl('Save patient');
    await screen.findByText(/Rex \(Patel\) is already on your list/);
    expect(await repositories.patients.countPatients()).toMatchObject({ totalCount: 1 });
  });

  it('saves a patient whose practice ID is taken after a warning', async () => {
    const { repositories } = await renderAddForm({ patients: [{ ...rex, practiceId: 'A17' }] });
    await fillFields({ Name: 'Bella', Weight: '30', 'Practice ID': 'a17' });

    await pressControl('Save patient');
    await screen.findByText(/Rex \(Patel\) already has the ID A17/);
    await pressControl('Save anyway');
    await waitForDetailScreen();

    expect(await repositories.patients.countPatients()).toMatchObject({ totalCount: 2 });
  });

  it('starts a littermate with the breed and owner after Save and add another', async () => {
    await renderAddForm();
    await fillFields({ Name: 'Ant', Breed: 'Pug', Weight: '1', 'Owner label': 'Diaz' });

    await pressControl('Save and add another');
    await screen.findByText('Ant saved');

    const texts = ['Name', 'Breed', 'Weight', 'Owner label'].map(
      (label) => screen.getByLabelText(label).props.value,
    );
    expect(texts).toEqual(['', 'Pug', '', 'Diaz']);
  });

  it('leaves the birth date unknown after Done on an untouched picker', async () => {
    const DatePicker = ({ initialDate, onPick }) => (
      <Button label="Done" onPress={() => onPick(initialDate)} />
    );
    await renderAddForm({ services: createServices({ DatePicker }) });

    await pressControl(/^Date of birth/);
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Date of birth, Unknown' })).toBeOnTheScreen();
  });

  it('keeps the typed text after Back and Keep editing', async () => {
    await renderAddForm();
    await fillFields({ Name: 'Rex' });

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rex');
  });

  it('returns to the list after Back and Discard', async () => {
    await renderAddForm();
    await fillFields({ Name: 'Rex' });

    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
  });
});

describe('editing a patient', () => {
  it('shows the change on the detail screen', async () => {
    await renderEditForm();

    await fillFields({ Weight: '9.8' });
    await pressControl('Save patient');

    expect(await screen.findByText(/9\.8 kg$/)).toBeOnTheScreen();
  });

  it('keeps a field that changed elsewhere while the form was open', async () => {
    const { repositories } = await renderEditForm();
    await fillFields({ Weight: '9.8' });
    await repositories.patients.updatePatient(rex.id, { notes: 'Muzzle needed' });

    await pressControl('Save patient');
    await waitForDetailScreen();

    expect(await repositories.patients.getPatient(rex.id)).toMatchObject({
      weightKg: 9.8,
      notes: 'Muzzle needed',
    });
  });

  it('keeps a colleague’s note beside a line that was added in the open form', async () => {
    const { repositories } = await renderEditForm({ patients: [{ ...rex, notes: 'Shy' }] });
    await fillFields({ Notes: 'Shy\nLikes cheese' });
    await repositories.patients.updatePatient(rex.id, { notes: 'Shy\nAllergic to penicillin' });

    await pressControl('Save patient');
    await waitForDetailScreen();

    const { notes } = await repositories.patients.getPatient(rex.id);
    expect(notes.split('\n').sort()).toEqual(['Allergic to penicillin', 'Likes cheese', 'Shy']);
  });

  it('reports a failed save and keeps the typed text', async () => {
    const { repositories } = await renderEditForm();
    await fillFields({ Notes: 'Coughs at night' });
    await repositories.patients.deletePatient(rex.id);

    await pressControl('Save patient');

    expect(await screen.findByText('This record was deleted on another phone.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Coughs at night');
  });
});

describe('deleting a patient', () => {
  it('names the dog and counts its visits in the confirmation', async () => {
    await renderEditForm({ visits: [createVisitFixture()] });

    await pressControl('Delete');

    expect(await screen.findByText('Delete Rex (Patel)?')).toBeOnTheScreen();
    expect(screen.getByText(/removes 1 visit with its recordings and reports/)).toBeOnTheScreen();
  });

  async function openDeleteDialog() {
    const visit = createVisitFixture();
    const report = createReportFixture();
    const filePaths = [visit.recordings[0].filePath, report.pdfPath];
    const services = createServices({ createFileStore: (userId) => new ExpoFileStore(userId) });
    const { repositories, files } = await renderEditForm({ services, visits: [visit] });
    for (const filePath of filePaths) await files.writeBytes(filePath, Uint8Array.of(1));
    await repositories.reports.saveReport(report);
    const checkFilesExist = () => Promise.all(filePaths.map((filePath) => files.hasFile(filePath)));

    await pressControl('Delete');
    await screen.findByText('Delete Rex (Patel)?');
    return { repositories, visit, checkFilesExist };
  }

  it('keeps the files until the deletion is confirmed', async () => {
    const { checkFilesExist } = await openDeleteDialog();

    expect(await checkFilesExist()).toEqual([true, true]);
  });

  it('acceptance check 12: removes the patient, its visits, audio and PDFs', async () => {
    const { repositories, visit, checkFilesExist } = await openDeleteDialog();

    await pressControl('Delete');

    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
    expect(await repositories.visits.getVisit(visit.id)).toBeNull();
    expect(await checkFilesExist()).toEqual([false, false]);
  });
});
