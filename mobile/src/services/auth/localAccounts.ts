import type { Profile, Removal } from '@thrum/core/api';
import { userSchema, type User } from '@thrum/core/records';
import { isSameValue } from '@thrum/core/sync';
import { z } from 'zod';
import { readStoredClinicId } from '../database/openAccountDatabase';
import { DEVICE_STORAGE_ID, readText, writeText } from '../files/FileStore';
import type { Services } from '../Services';
import { parseStoredJson } from './credentials';

const INDEX_PATH = 'localAccounts.json';

/**
 * One person's database and files for one clinic. It is found by email and clinic, because a
 * restore of the server can lose an account, and signing up again then gives a new user id.
 */
const localAccountSchema = userSchema
  .pick({ authSubject: true, clinicId: true, clinicName: true, joinedAt: true })
  .extend({ storageId: z.string(), userId: z.string() });
export type LocalAccount = z.infer<typeof localAccountSchema>;

export async function readIndex(services: Services): Promise<LocalAccount[]> {
  const text = await readText(services.createFileStore(DEVICE_STORAGE_ID), INDEX_PATH);
  return parseStoredJson(z.array(localAccountSchema), text) ?? [];
}

function writeIndex(services: Services, accounts: LocalAccount[]): Promise<void> {
  return writeText(
    services.createFileStore(DEVICE_STORAGE_ID),
    INDEX_PATH,
    JSON.stringify(accounts),
  );
}

export async function listLocalAccounts(
  services: Services,
  { authSubject }: Profile,
): Promise<LocalAccount[]> {
  return (await readIndex(services)).filter((account) => account.authSubject === authSubject);
}

/** Release 1.0.0 stored a user's records under the user id, with no index and no clinic name. */
async function indexUserIdStorage(services: Services, { id, authSubject }: Profile): Promise<void> {
  const accounts = await readIndex(services);
  if (accounts.some(({ storageId }) => storageId === id)) return;
  const clinicId = await readStoredClinicId(services.databases, id);
  if (clinicId === null) return;
  await writeIndex(services, [
    { authSubject, clinicId, clinicName: '', storageId: id, userId: id },
    ...accounts,
  ]);
}

/** Returns the id of the user's database and file directory. A user's first one is the user id. */
export async function registerLocalAccount(services: Services, user: User): Promise<string> {
  await indexUserIdStorage(services, user);
  const accounts = await readIndex(services);
  const storedAccount = accounts.find(
    ({ authSubject, clinicId }) => authSubject === user.authSubject && clinicId === user.clinicId,
  );
  const isUserIdTaken = accounts.some(({ storageId }) => storageId === user.id);
  const storageId =
    storedAccount?.storageId ?? (isUserIdTaken ? `${user.id}-${user.clinicId}` : user.id);

  const account = localAccountSchema.parse({ ...user, storageId, userId: user.id });
  if (storedAccount === undefined || !isSameValue(account, storedAccount)) {
    await writeIndex(services, [...accounts.filter((entry) => entry !== storedAccount), account]);
  }
  return storageId;
}

/** The index entry is deleted last, so that an interrupted deletion can be repeated. */
export async function deleteStorage(services: Services, storageId: string): Promise<void> {
  await services.createFileStore(storageId).deleteAll();
  await services.databases.deleteDatabase(storageId);
  const accounts = await readIndex(services);
  await writeIndex(
    services,
    accounts.filter((account) => account.storageId !== storageId),
  );
}

/** Deletes the records of the profile's clinic from this phone. The account must be closed. */
export async function deleteClinicData(services: Services, profile: Profile): Promise<void> {
  for (const { clinicId, storageId } of await listLocalAccounts(services, profile)) {
    if (clinicId === profile.clinicId) await deleteStorage(services, storageId);
  }
}

/** Deletes the user's records of every clinic from this phone. The account must be closed. */
export async function deleteUserData(services: Services, profile: Profile): Promise<void> {
  for (const { storageId } of await listLocalAccounts(services, profile)) {
    await deleteStorage(services, storageId);
  }
  await deleteStorage(services, profile.id);
}

/** Returns the ids of earlier accounts that had the profile's email and left records on this phone. */
export async function listFormerUserIds(services: Services, profile: Profile): Promise<string[]> {
  const userIds = (await listLocalAccounts(services, profile)).map(({ userId }) => userId);
  return [...new Set(userIds)].filter((userId) => userId !== profile.id);
}

/**
 * Deletes the records of deletedUserIds: emails are unverified, so the profile may be a stranger's.
 * A restore lost the email's other accounts, and their records are assigned to the profile.
 */
export async function applyAccountDeletions(
  services: Services,
  profile: Profile,
  deletedUserIds: string[],
): Promise<void> {
  for (const { userId, storageId } of await listLocalAccounts(services, profile)) {
    if (deletedUserIds.includes(userId)) await deleteStorage(services, storageId);
  }
  if ((await listFormerUserIds(services, profile)).length === 0) return;
  const accounts = (await readIndex(services)).map((account) =>
    account.authSubject === profile.authSubject ? { ...account, userId: profile.id } : account,
  );
  await writeIndex(services, accounts);
}

/**
 * Deletes the records of each clinic that removed the user, and returns those removals. One that
 * predates the membership on this phone comes from a restored backup, and is ignored.
 */
export async function applyRemovals(
  services: Services,
  profile: Profile,
  removals: Removal[],
): Promise<Removal[]> {
  if (removals.length > 0) await indexUserIdStorage(services, profile);
  const accounts = await listLocalAccounts(services, profile);
  const findAccount = (removal: Removal): LocalAccount | undefined =>
    accounts.find(({ clinicId }) => clinicId === removal.clinicId);
  const currentRemovals = removals.filter(
    (removal) => removal.removedAt > (findAccount(removal)?.joinedAt ?? ''),
  );

  for (const removal of currentRemovals) {
    const storageId = findAccount(removal)?.storageId;
    if (storageId !== undefined) await deleteStorage(services, storageId);
  }
  return currentRemovals;
}
