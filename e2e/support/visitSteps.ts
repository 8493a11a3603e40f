import type { Phone } from './Phone';

/** Goes from Patients to the patient's visit of today. */
export async function openVisit(phone: Phone, patientName = 'Rex'): Promise<void> {
  await phone.tapButton(new RegExp(`^${patientName},`));
  // A visit seeded minutes ago is dated yesterday just after midnight.
  await phone.tapControl(phone.getButton(/^(Today|Yesterday),/).first());
}

/** Goes from Visit detail to the result of the site's newest recording. */
export function openResult(phone: Phone, siteLabel = 'Mitral'): Promise<void> {
  return phone.tapControl(phone.getButton(new RegExp(`^${siteLabel}`)).first());
}

/** Overrides the displayed result with the grade whose row matches gradeDescription. */
export async function adjustGrade(phone: Phone, gradeDescription: RegExp): Promise<void> {
  await phone.tapButton('Adjust');
  await phone.selectOption(gradeDescription);
  await phone.tapButton('Save adjustment');
}

/** Signs the displayed visit with the recheck that is offered. */
export async function signVisit(phone: Phone): Promise<void> {
  await phone.tapButton('Mark reviewed');
  await phone.tapButton(/^Sign as/);
}

/** Selects an answer on Exam findings. */
export function selectAnswer(phone: Phone, groupLabel: string, answer: string): Promise<void> {
  return phone.tapControl(
    phone.page
      .getByRole('radiogroup', { name: groupLabel, exact: true })
      .getByRole('radio', { name: answer, exact: true }),
  );
}
