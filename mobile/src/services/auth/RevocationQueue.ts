import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { logError } from '../diagnostics/log';
import type { Services } from '../Services';
import { revokeSession } from './accountRequests';
import { parseStoredJson } from './credentials';

/** Keeps the stored value under the 2 KB of TokenStorage. */
const MAX_TOKEN_COUNT = 25;

/** Holds the tokens of signed-out sessions until the server has revoked them. */
export class RevocationQueue {
  private readonly storageMutex = new Mutex();

  constructor(private readonly services: Services) {}

  addToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, token].slice(-MAX_TOKEN_COUNT));
  }

  /** Never rejects: after a failure, the remaining tokens stay for the next call. */
  async revokeTokens(): Promise<void> {
    try {
      for (const token of await this.readTokens()) {
        await revokeSession(this.services.createHttpClient(token));
        await this.updateTokens((tokens) => tokens.filter((storedToken) => storedToken !== token));
      }
    } catch (error) {
      logError('revoke token', error);
    }
  }

  private async readTokens(): Promise<string[]> {
    const storedText = await this.services.revocationStorage.readValue();
    return parseStoredJson(z.array(z.string()), storedText) ?? [];
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      const tokens = update(await this.readTokens());
      await this.services.revocationStorage.writeValue(JSON.stringify(tokens));
    });
  }
}
