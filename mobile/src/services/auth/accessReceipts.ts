import type { Profile } from '@thrum/core/api';
import { readText, writeText } from '../files/FileStore';
import type { Services } from '../Services';
import { sendReceipt } from './accountRequests';
import { listLocalAccounts, readIndex, type LocalAccount } from './localAccounts';

// A receipt is the server's encrypted copy of a clinic's members, credentials and settings. From
// it, a restored server repeats the changes that it has lost.

const RECEIPT_PATH = 'accessReceipt.txt';

/** Sends the receipt of every account on this phone. Returns the removed and deleted accounts. */
export async function sendStoredReceipts(services: Services): Promise<LocalAccount[]> {
  const anonymousHttp = services.createHttpClient(null);
  const revokedAccounts: LocalAccount[] = [];
  for (const account of await readIndex(services)) {
    const receipt = await readText(services.createFileStore(account.storageId), RECEIPT_PATH);
    if (receipt !== null && (await sendReceipt(anonymousHttp, receipt)).isRevoked) {
      revokedAccounts.push(account);
    }
  }
  return revokedAccounts;
}

/** Replaces the account's previous receipt, which must have been sent first. */
export async function storeReceipt(
  services: Services,
  profile: Profile,
  receipt: string,
): Promise<void> {
  for (const { clinicId, storageId } of await listLocalAccounts(services, profile)) {
    if (clinicId !== profile.clinicId) continue;
    await writeText(services.createFileStore(storageId), RECEIPT_PATH, receipt);
  }
}
