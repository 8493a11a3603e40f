import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/pressControl';
import {
  createCurrentAnalysis,
  renderVisitScreens,
  REVIEW_FIELDS,
  STAFF_USER,
} from '../../../test/visitScreens';

async function renderEditor(visit = {}) {
  const app = await renderVisitScreens(['VisitDetail', 'EditVisit'], { visit });
  await screen.findByText('Save visit');
  return app;
}

function fillField(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('EditVisitScreen', () => {
  it('saves the fields and removes the review', async () => {
    const { readVisit } = await renderEditor(REVIEW_FIELDS);

    await fillField('Weight', ' 9,5 ');
    await fillField('Notes', 'Coughs at night.');
    await pressControl('Refractory', 'radio');
    await pressControl('Save visit');

    await screen.findByText('Result out of date');
    expect(await readVisit()).toMatchObject({
      weightKg: 9.5,
      clinicianNotes: 'Coughs at night.',
      heartFailure: 'refractory',
      status: 'analyzed',
    });
  });

  it('keeps the review when nothing changed', async () => {
    await renderEditor(REVIEW_FIELDS);

    await pressControl('Save visit');

    expect(await screen.findByText('Reviewed by Dr Anna Lee')).toBeOnTheScreen();
  });

  it.each([
    ['Weight', '101', 'Enter a weight from 0.5 to 100 kg'],
    ['Notes', 'a'.repeat(10_001), 'Use at most 10,000 characters'],
  ])('refuses a value past the limit of %s', async (label, text, expectedMessage) => {
    await renderEditor();

    await fillField(label, text);
    await pressControl('Save visit');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('prompts before discarding edits', async () => {
    await renderEditor();

    await fillField('Notes', 'Unsaved');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('corrects the site and thrill of a recording', async () => {
    const { readVisit } = await renderEditor();

    await pressControl(/^Mitral/);
    await pressControl('Aortic', 'radio');
    await pressControl('Palpable', 'radio');
    await pressControl('Save recording');

    await screen.findByRole('button', { name: /^Aortic/ });
    expect((await readVisit()).recordings).toMatchObject([
      { site: 'aortic', precordialThrill: 'palpable' },
    ]);
  });

  it('returns to the patient after deleting the only recording', async () => {
    const { readVisit } = await renderEditor();

    await pressControl(/^Mitral/);
    await pressControl(/Delete recording/);
    await pressControl('Delete');

    await screen.findByRole('button', { name: 'New visit' });
    expect(await readVisit()).toBeNull();
  });

  it('does not let staff delete a recording that a vet adjusted', async () => {
    await renderVisitScreens(['EditVisit'], {
      user: STAFF_USER,
      visit: { analyses: [createCurrentAnalysis({ overrideGrade: 4, overriddenBy: 'vet-1' })] },
    });

    await pressControl(/^Mitral/);

    expect(await screen.findByText('Share as WAV')).toBeOnTheScreen();
    expect(screen.queryByText('Delete recording')).toBeNull();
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
