import { getTableName, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimits } from '../database/accountTables';
import type { Database, Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { hashSecret } from './secrets';

const WINDOW_SEC = 15 * 60;

/** Counts allowed in one 15-minute window. */
export const DEFAULT_RATE_LIMITS = {
  /** Low, but locks out neither the account elsewhere nor colleagues at the same address. */
  failuresPerAccountAndAddress: 10,
  failuresPerAddress: 100,
  failuresPerAccount: 50,
  signUpsPerAddress: 50,
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;

interface Attempt {
  secretType: 'password' | 'recovery_code' | 'invite_code';
  /** An email or a user id. */
  account: string;
  ipAddress: string;
}

/** Returns an IPv4 address whole, and an IPv6 address as its /64 prefix, which one client controls. */
function getNetworkKey(ipAddress: string): string {
  return ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.')
    : ipAddress;
}

/** Every counter of one account starts with this, so that they can be deleted together. */
function getAccountKey(account: string): string {
  return hashSecret(JSON.stringify(['account', account]));
}

/** Deletes the failure counts of account at every address. The counts of addresses stay. */
export async function clearLockout(database: Queryable, account: string): Promise<void> {
  await database
    .delete(rateLimits)
    .where(sql`starts_with(${rateLimits.key}, ${getAccountKey(account)})`);
}

/** Runs the tasks that share a key one at a time, in order of arrival. */
class KeyedMutex {
  private readonly lastTaskByKey = new Map<string, Promise<unknown>>();

  async runExclusive<TResult>(key: string, task: () => Promise<TResult>): Promise<TResult> {
    const previousTask = this.lastTaskByKey.get(key) ?? Promise.resolve();
    const currentTask = previousTask.then(task, task);
    this.lastTaskByKey.set(key, currentTask);
    try {
      return await currentTask;
    } finally {
      if (this.lastTaskByKey.get(key) === currentTask) this.lastTaskByKey.delete(key);
    }
  }
}

/** Limits guessing. The counters are in PostgreSQL, so all instances share them. */
export class AttemptLimiter {
  private readonly counters: RateLimiterPostgres;
  private readonly mutex = new KeyedMutex();

  constructor(
    database: Database,
    private readonly limits: RateLimits,
  ) {
    this.counters = new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: '',
      duration: WINDOW_SEC,
      points: Math.max(...Object.values(limits)),
    });
  }

  /**
   * Runs verifySecret, which returns null for a wrong secret, or throws 429 without running it.
   * The attempt is counted first and refunded on success, so concurrent guesses cannot pass a limit.
   * Attempts that share a counter run one at a time, so concurrent correct ones cannot reach it.
   */
  runAttempt<TResult>(
    { secretType, account, ipAddress }: Attempt,
    verifySecret: () => Promise<TResult | null>,
  ): Promise<TResult | null> {
    // The keys are hashed to keep emails and addresses out of the table.
    const addressKey = hashSecret(JSON.stringify([secretType, getNetworkKey(ipAddress)]));
    const accountKey = `${getAccountKey(account)}:${secretType}`;
    const pairKey = `${accountKey}:${addressKey}`;

    const runCountedAttempt = async (): Promise<TResult | null> => {
      await this.incrementCounter('failuresPerAccountAndAddress', pairKey);
      await this.incrementCounter('failuresPerAddress', addressKey);
      await this.incrementCounter('failuresPerAccount', accountKey);
      const result = await verifySecret();
      if (result !== null) {
        await Promise.all(
          [pairKey, addressKey, accountKey].map((key) => this.counters.reward(key)),
        );
      }
      return result;
    };
    return this.mutex.runExclusive(addressKey, () =>
      this.mutex.runExclusive(accountKey, runCountedAttempt),
    );
  }

  /** Throws 429 past signUpsPerAddress. */
  async countSignUp(ipAddress: string): Promise<void> {
    const key = hashSecret(JSON.stringify(['sign_up', getNetworkKey(ipAddress)]));
    await this.incrementCounter('signUpsPerAddress', key);
  }

  private async incrementCounter(limitName: keyof RateLimits, key: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.counters.penalty(key);
    if (consumedPoints > this.limits[limitName]) {
      const retryAfterSec = Math.ceil(msBeforeNext / 1000);
      const message = `Too many attempts. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
      throw new HttpError(429, 'too_many_attempts', message, { 'retry-after': retryAfterSec });
    }
  }
}
