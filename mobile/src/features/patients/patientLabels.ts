import { formatAge, getAgeYears } from '@thrum/core/clinical';
import type { Patient } from '@thrum/core/records';

/** Returns today's age, such as "9 y", or "~9 y" when it is estimated; null when it is unknown. */
export function formatPatientAge(patient: Patient): string | null {
  const ageYears = getAgeYears(patient, new Date());
  if (ageYears === null) return null;
  return patient.birthDate === null ? `~${formatAge(ageYears)}` : formatAge(ageYears);
}

/** Returns "Rex (Patel)", which distinguishes dogs that share a name. */
export function formatNameWithOwner({
  name,
  ownerLabel,
}: Pick<Patient, 'name' | 'ownerLabel'>): string {
  return ownerLabel === '' ? name : `${name} (${ownerLabel})`;
}
