import { expect, test } from '../support/fixtures';
import { seedClinicRecords } from '../support/seedRecords';
import { openResult, openVisit } from '../support/visitSteps';

test('visit, comparison, review and editing', async ({ phone, vet }) => {
  await seedClinicRecords(vet);
  await phone.launchApp(vet);
  await openVisit(phone);
  await phone.captureScreenshots('visit-needs-review');

  await openResult(phone);
  await phone.tapButton(/^Compare/);
  await expect(phone.getText('S1').first()).toBeVisible();
  await phone.captureScreenshots('compare');
  await phone.tapButton('Back');

  await phone.tapButton('Mark reviewed');
  await phone.captureScreenshots('review-visit');
  await phone.tapButton('Confirm review');
  await phone.tapButton('Visit');
  await expect(phone.getText('Visit reviewed')).toBeHidden();
  await phone.captureScreenshots('visit');
  await phone.getText(/validated on dogs/).scrollIntoViewIfNeeded();
  await phone.captureScreenshots('visit-details');

  await phone.tapButton('Edit');
  await phone.captureScreenshots('edit-visit');
  await phone.fillField('Weight', '900');
  await phone.tapButton('Save visit');
  await phone.captureScreenshots('edit-visit-error');
  await phone.tapButton('Delete');
  await phone.captureScreenshots('delete-visit');
});
