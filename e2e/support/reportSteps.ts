import type { Phone } from './Phone';

export function waitForPreview(
  phone: Phone,
  expectedHeading = 'Heart sound report',
): Promise<void> {
  return phone.page.frameLocator('iframe').getByText(expectedHeading).first().waitFor();
}

export async function selectColleagueTemplate(phone: Phone): Promise<void> {
  await phone.selectOption('Colleague');
  await waitForPreview(phone, 'Cardiac auscultation report');
}
