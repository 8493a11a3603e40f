import type { Phone } from './Phone';
import { selectOption } from './visitSteps';

/** Share PDF ignores a tap until the report has been built. */
export function waitForPreview(
  phone: Phone,
  expectedHeading = 'Heart sound report',
): Promise<void> {
  return phone.page.frameLocator('iframe').getByText(expectedHeading).first().waitFor();
}

export async function selectColleagueTemplate(phone: Phone): Promise<void> {
  await selectOption(phone, 'Colleague');
  await waitForPreview(phone, 'Cardiac auscultation report');
}
