import type { Clinic, ClinicUpdate } from '@thrum/core/api';
import { canManageClinic } from '@thrum/core/clinic';
import type { User } from '@thrum/core/records';
import { isSameValue } from '@thrum/core/sync';
import { eq, sql } from 'drizzle-orm';
import { clinics } from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { recordActivities } from './activity';
import { createClinicChangedError } from './clinicLock';

export function assertCanManageClinic(user: User): void {
  if (!canManageClinic(user)) {
    throw new HttpError(403, 'forbidden', 'caller must have role vet or isClinicCreator');
  }
}

export async function getClinic(database: Queryable, clinicId: string): Promise<Clinic> {
  const { id, name, settings } = clinics;
  const [clinic] = await database
    .select({ id, name, settings })
    .from(clinics)
    .where(eq(id, clinicId));
  if (clinic === undefined) throw createClinicChangedError();
  return clinic;
}

/** An update that changes nothing is allowed for every member. Requires the clinic's lock. */
export async function updateClinic(
  transaction: Queryable,
  user: User,
  update: ClinicUpdate,
): Promise<Clinic> {
  const storedClinic = await getClinic(transaction, user.clinicId);
  const name = update.name ?? storedClinic.name;
  const settings = { ...storedClinic.settings, ...update.settings };
  const updatedClinic = { ...storedClinic, name, settings };
  if (isSameValue(updatedClinic, storedClinic)) return storedClinic;

  assertCanManageClinic(user);
  await transaction
    .update(clinics)
    .set({ name, settings, settingsChangedAt: sql`now()` })
    .where(eq(clinics.id, user.clinicId));
  await recordActivities(transaction, user, [{ action: 'clinic_updated' }]);
  return updatedClinic;
}
