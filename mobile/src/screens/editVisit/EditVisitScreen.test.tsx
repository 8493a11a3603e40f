import { fireEvent, screen } from '@testing-library/react-native';
import { createPatientFixture, createUserFixture } from '@thrum/core/testing';
import { Button } from '@/components/atoms/Button';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderVisitScreens, REVIEW_FIELDS } from '../../../test/visitScreens';

async function renderEditor(visit = {}, options = {}) {
  const app = await renderVisitScreens(['VisitDetail', 'EditVisit'], { visit, ...options });
  await screen.findByText('Save visit');
  return app;
}

function fillNotes(text) {
  return fireEvent.changeText(screen.getByLabelText('Notes'), text);
}

describe('EditVisitScreen', () => {
  it('saves the notes and removes the review', async () => {
    const { readVisit } = await renderEditor(REVIEW_FIELDS);

    await fillNotes('Coughs at night.');
    await pressControl('Save visit');

    await screen.findByText('Needs review');
    expect((await readVisit()).clinicianNotes).toBe('Coughs at night.');
  });

  it('keeps the review when nothing changed', async () => {
    await renderEditor(REVIEW_FIELDS);

    await pressControl('Save visit');

    expect(await screen.findByText('Reviewed by Dr Anna Lee')).toBeOnTheScreen();
  });

  it('keeps notes that a colleague saved while the form was open', async () => {
    const { repositories, readVisit } = await renderEditor();
    await repositories.visits.updateVisit('visit-1', (visit) => ({
      ...visit,
      clinicianNotes: 'Allergic to penicillin.',
    }));

    await fillNotes('Coughs at night.');
    await pressControl('Save visit');

    await screen.findByText('Needs review');
    const { clinicianNotes } = await readVisit();
    expect(clinicianNotes).toContain('Allergic to penicillin.');
    expect(clinicianNotes).toContain('Coughs at night.');
  });

  it('refuses notes past the limit', async () => {
    await renderEditor();

    await fillNotes('a'.repeat(10_001));
    await pressControl('Save visit');

    expect(await screen.findByText('Use at most 10,000 characters')).toBeOnTheScreen();
  });

  it('prompts before discarding edits', async () => {
    await renderEditor();

    await fillNotes('Unsaved');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('corrects the date and keeps the time of day', async () => {
    const DatePicker = ({ onPick }) => <Button label="Pick" onPress={() => onPick('2026-12-30')} />;
    const services = { ...createTestServices(createUserFixture()), DatePicker };
    const { readVisit } = await renderEditor({}, { services });

    await pressControl(/^Date/);
    await pressControl('Pick');
    await pressControl('Save visit');

    await screen.findByText('Rex · 30 Dec 2026');
    expect((await readVisit()).date).toBe('2026-12-30T09:30:00.000Z');
  });

  it('moves the visit to another dog, where it needs review', async () => {
    const patients = [
      createPatientFixture(),
      createPatientFixture({ id: 'patient-2', name: 'Bella' }),
    ];
    const { readVisit } = await renderEditor(REVIEW_FIELDS, { patients });

    await pressControl(/Move to another dog/);
    await pressControl(/^Bella/);
    await pressControl('Move');

    await screen.findByText('Bella · 8 Jan 2027');
    expect(await readVisit()).toMatchObject({ patientId: 'patient-2', status: 'analyzed' });
  });

  it('deletes the visit with its audio', async () => {
    const { files } = await renderEditor();

    await pressControl('Delete');
    await screen.findByText('Delete this visit?');
    await pressControl('Delete');

    await screen.findByRole('button', { name: 'New visit' });
    expect(await files.listFiles('audio')).toEqual([]);
  });
});
