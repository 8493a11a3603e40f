import { fireEvent, screen } from '@testing-library/react-native';
import { createPatientFixture } from '@thrum/core/testing';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

async function chooseFile(bytes, patients = []) {
  const { services, repositories } = await renderApp({
    routes: [{ name: 'PatientImport' }],
    patients,
  });
  services.documentPicker.nextFiles = [{ name: 'patients.csv', bytes }];
  await pressControl('Choose a CSV file');
  return repositories.patients;
}

describe('PatientImportScreen', () => {
  it('adds and updates dogs after a question, and says why a row was skipped', async () => {
    const text = 'ID;Name;Species;Weight\n1;Rex;Dog;22\n2;Zoë;Dog;28\n3;Tom;Cat;9';
    const patients = await chooseFile(Buffer.from(text, 'latin1'), [
      createPatientFixture({ practiceId: '1' }),
    ]);

    await pressControl('Preview');
    await pressControl('Pounds');
    await pressControl('Import 2 dogs');
    await screen.findByText('Import complete');

    const rows = await patients.listAllPatients();
    expect(
      rows.map(({ patient }) => `${patient.name} ${patient.weightKg.toFixed(1)}`).sort(),
    ).toEqual(['Rex 10.0', 'Zoë 12.7']);
    expect(screen.getByText('Species “Cat” is not a dog')).toBeOnTheScreen();
  });

  it('previews with a column that the user matched', async () => {
    await chooseFile(Buffer.from('Tier,Breed,Weight kg\nRex,Pug,9'));

    await pressControl(/^Name/);
    await fireEvent.press(await screen.findByRole('radio', { name: /^Tier/ }));
    await pressControl('Preview');
    await pressControl('Yes, all are dogs');

    expect(await screen.findByText('Pug · 9 kg')).toBeOnTheScreen();
  });

  it('names the limit for a file over 20 MiB', async () => {
    await chooseFile(new Uint8Array(20 * 1024 * 1024 + 1));

    expect(await screen.findByText(/over the limit of 20 MiB/)).toBeOnTheScreen();
  });
});
