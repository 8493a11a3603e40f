import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimits } from '../database/accountTables';
import type { Database } from '../database/connection';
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

/** Limits guessing. The counters are in PostgreSQL, so all instances share them. */
export class AttemptLimiter {
  private readonly counters: RateLimiterPostgres;

  constructor(
    database: Database,
    private readonly limits: RateLimits,
  ) {
    this.counters = new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      duration: WINDOW_SEC,
      points: Math.max(...Object.values(limits)),
    });
  }

  /**
   * Runs verifySecret, which returns null for a wrong secret, or throws 429 without running it.
   * The attempt is counted first and refunded on success, so concurrent guesses cannot pass a limit.
   */
  async runAttempt<TResult>(
    { secretType, account, ipAddress }: Attempt,
    verifySecret: () => Promise<TResult | null>,
  ): Promise<TResult | null> {
    const network = getNetworkKey(ipAddress);
    const counterKeys = [
      await this.incrementCounter('failuresPerAccountAndAddress', [secretType, account, network]),
      await this.incrementCounter('failuresPerAddress', [secretType, network]),
      await this.incrementCounter('failuresPerAccount', [secretType, account]),
    ];
    const result = await verifySecret();
    if (result !== null) await Promise.all(counterKeys.map((key) => this.counters.reward(key)));
    return result;
  }

  /** Throws 429 past signUpsPerAddress. */
  async countSignUp(ipAddress: string): Promise<void> {
    await this.incrementCounter('signUpsPerAddress', [getNetworkKey(ipAddress)]);
  }

  /** Returns the counter's key, which is hashed to keep emails and addresses out of the table. */
  private async incrementCounter(limitName: keyof RateLimits, subject: string[]): Promise<string> {
    const key = hashSecret(JSON.stringify([limitName, ...subject]));
    const { consumedPoints, msBeforeNext } = await this.counters.penalty(key);
    if (consumedPoints > this.limits[limitName]) {
      const retryAfterSec = Math.ceil(msBeforeNext / 1000);
      const message = `Too many attempts. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
      throw new HttpError(429, 'too_many_attempts', message, { 'retry-after': retryAfterSec });
    }
    return key;
  }
}
