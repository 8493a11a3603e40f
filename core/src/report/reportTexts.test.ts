import { applyVisitEdit, signVisit } from '../assessment';
import { createMedicationFixture, createUserFixture } from '../testing';
import { createContentFixture, extractText, renderReportBody } from '../testing/reports';
import { getEditableText, writeReportText } from './reportTexts';

const VET = createUserFixture();
const OTHER_VET = createUserFixture({ id: 'user-3', displayName: 'Dr Sam Ortiz' });
const NURSE = createUserFixture({ id: 'user-2', displayName: 'Nina Cole', role: 'staff' });
const WRITTEN_AT = '2027-01-08T12:00:00.000Z';
const content = createContentFixture();

function writeText(visit, text, author, id = 'owner-summary') {
  const editedVisit = writeReportText(visit, content, { id, text, author, writtenAt: WRITTEN_AT });
  return applyVisitEdit(visit, editedVisit);
}

describe('writeReportText', () => {
  const visitWithText = writeText(content.visit, 'See me.', VET);

  it.each([
    [VET, 'reviewed'],
    [NURSE, 'analyzed'],
  ])('sends a reviewed visit back for review only for staff: $role', (author, expectedStatus) => {
    const visit = signVisit(content.patient, content.visit, [], {
      signer: VET,
      signedAt: WRITTEN_AT,
    });

    expect(writeText(visit, 'See me.', author).status).toBe(expectedStatus);
  });

  it.each(['', getEditableText(content, 'owner-summary').suggestedText])(
    'restores the suggestion for "%s"',
    (text) => {
      expect(writeText(visitWithText, text, VET).reportTexts).toEqual([]);
    },
  );

  it.each([
    ['See me.', VET],
    ['See us.', OTHER_VET],
  ])('credits "%s", saved by a second vet, to its writer', (text, expectedAuthor) => {
    expect(writeText(visitWithText, text, OTHER_VET).reportTexts).toMatchObject([
      { text, authorName: expectedAuthor.displayName },
    ]);
  });

  it.each(['', 'All is well.'])('keeps a vet’s text when staff save "%s"', (text) => {
    expect(writeText(visitWithText, text, NURSE).reportTexts).toEqual(visitWithText.reportTexts);
  });

  it('numbers typed next steps once', () => {
    const visit = writeText(content.visit, '1. Call us\n\n- Rest him', VET, 'owner-next-steps');

    const text = extractText(renderReportBody(createContentFixture({ visit }), 'owner'));

    expect(text).toContain('Next steps 1 Call us 2 Rest him Written by Dr Anna Lee');
  });
});

describe('getEditableText', () => {
  const { reportTexts } = writeText(content.visit, 'See me.', VET);

  it.each([
    ['the grade', { takes: [['mitral', 4]] }, true],
    ['the medicines', { entries: [createMedicationFixture()] }, true],
    ['the owner’s name', { patient: { ownerLabel: 'Shah' } }, false],
  ])('after a change of %s, sets needsCheck', (_change, overrides, expectedNeedsCheck) => {
    const changedContent = createContentFixture({ ...overrides, visit: { reportTexts } });

    expect(getEditableText(changedContent, 'owner-summary').needsCheck).toBe(expectedNeedsCheck);
  });
});
