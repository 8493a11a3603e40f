import { ACCOUNT_DELETED_CODE, MEMBERSHIP_REVOKED_CODE, type ProfileUpdate } from '@thrum/core/api';
import type { User } from '@thrum/core/records';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import type { NameChanges } from '../database/nameChanges';
import { getErrorResponse, getErrorStatus } from '../http/httpErrors';
import { ListenerSet } from '../ListenerSet';
import type { Services } from '../Services';
import { deleteAccountData, openAccount, type Account } from './account';
import {
  createSession,
  deleteProfile,
  fetchProfile,
  putProfile,
  revokeSession,
} from './accountRequests';
import { parseCredentials, type Credentials } from './credentials';

export type SignOutReason = 'expired' | 'removed' | 'deleted' | 'storageFailure';

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'onboarding' }
  | { status: 'active'; user: User; account: Account };

function getSignOutReason(unauthorizedError: unknown): SignOutReason {
  const code = getErrorResponse(unauthorizedError)?.code;
  if (code === ACCOUNT_DELETED_CODE) return 'deleted';
  return code === MEMBERSHIP_REVOKED_CODE ? 'removed' : 'expired';
}

/** Owns the token, the cached profile and the open account. No failed request but a 401 signs out. */
export class SessionManager {
  private session: Session = { status: 'loading' };
  private credentials: Credentials | null = null;
  /** Stays open after a sign-out, so that a capture or an analysis in progress is still stored. */
  private account: Account | null = null;
  private readonly listeners = new ListenerSet();
  /** Serializes state transitions. It is never held during a request. */
  private readonly mutex = new Mutex();

  constructor(private readonly services: Services) {}

  readonly getSession = (): Session => this.session;

  readonly subscribe = this.listeners.subscribe;

  /** Resumes the stored session without a request. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.credentials = parseCredentials(await this.services.tokenStorage.readValue());
      if (this.credentials === null) this.setSession({ status: 'signedOut', reason: null });
      else await this.activateSession(this.credentials);
    });
  }

  async signIn(): Promise<void> {
    const anonymousHttp = this.services.createHttpClient(null);
    const grant = await this.services.requestAuthorization(
      anonymousHttp.getUri({ url: '/auth/authorize' }),
    );
    if (grant === null) return;

    const token = await createSession(anonymousHttp, grant);
    const profile = await fetchProfile(this.services.createHttpClient(token));
    await this.mutex.runExclusive(async () => {
      await this.storeCredentials({ token, profile });
      // Otherwise the next launch of a shared phone would resume a sign-in that visibly failed.
      if (this.session.status === 'signedOut') await this.services.tokenStorage.deleteValue();
    });
  }

  /** Works offline; a token that could not be revoked expires on the server. */
  async signOut(): Promise<void> {
    const { token } = this.getCredentials();
    await this.endSession(token, null);
    await Promise.allSettled([revokeSession(this.services.createHttpClient(token))]);
  }

  /** After a lost response or a kill, the 401 of the next request completes the local deletion. */
  async deleteAccount(): Promise<void> {
    const { token } = this.getCredentials();
    // A pending clinicName belongs to the remaining members.
    await this.refreshProfile();
    await deleteProfile(this.createSessionClient(token));
    await this.endSession(token, 'deleted');
  }

  /** Completes onboarding or changes the role, both of which the server must approve. */
  async updateProfile(update: ProfileUpdate): Promise<void> {
    const { token } = this.getCredentials();
    const profile = await putProfile(this.createSessionClient(token), update);
    await this.updateCredentials(token, async () => ({ token, profile }));
  }

  /** Applies the names at once and sends them when the server is reachable. */
  async changeNames(changes: NameChanges): Promise<void> {
    await this.updateCredentials(this.getCredentials().token, async (current) => {
      await this.account?.repositories.pendingNames.addPendingNames(changes);
      // A new object makes syncProfile discard the response of a request in progress.
      return { ...current };
    });
    void this.refreshProfile();
  }

  /** Never rejects: after a failure, the cached profile and pendingNames stay for the next call. */
  async refreshProfile(): Promise<void> {
    if (this.credentials !== null) await Promise.allSettled([this.syncProfile(this.credentials)]);
  }

  private async syncProfile(credentials: Credentials): Promise<void> {
    const { token } = credentials;
    const http = this.createSessionClient(token);
    const session = this.session.status === 'active' ? this.session : null;
    const sentNames = await session?.account.repositories.pendingNames.getPendingNames();
    // A PUT needs displayName, and the cached one may predate a change on another phone.
    const serverProfile = await fetchProfile(http);
    const { displayName } = serverProfile;
    const profile =
      sentNames && displayName !== null
        ? await putProfile(http, { displayName, ...sentNames })
        : serverProfile;
    await this.updateCredentials(token, async (current) => {
      // If the credentials changed during the request, the response is older than they are.
      if (current !== credentials) return current;
      if (sentNames) await session?.account.repositories.pendingNames.clearPendingNames();
      return { token, profile };
    });
  }

  private createSessionClient(token: string): AxiosInstance {
    const http = this.services.createHttpClient(token);
    http.interceptors.response.use(undefined, (error: unknown) => {
      if (getErrorStatus(error) === 401) {
        this.endSession(token, getSignOutReason(error)).catch(console.error);
      }
      throw error;
    });
    return http;
  }

  private updateCredentials(
    token: string,
    update: (current: Credentials) => Promise<Credentials>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.credentials?.token !== token) return;
      await this.storeCredentials(await update(this.credentials));
    });
  }

  private async storeCredentials(credentials: Credentials): Promise<void> {
    await this.writeCredentials(credentials);
    await this.activateSession(credentials);
  }

  private async writeCredentials(credentials: Credentials): Promise<void> {
    await this.services.tokenStorage.writeValue(JSON.stringify(credentials));
    this.credentials = credentials;
  }

  /** After a failure the stored token remains, so that the next launch can try again offline. */
  private async activateSession(credentials: Credentials): Promise<void> {
    try {
      this.setSession(await this.openSession(credentials));
    } catch (error) {
      console.warn(`opening local storage failed: ${String(error)}`);
      this.credentials = null;
      this.setSession({ status: 'signedOut', reason: 'storageFailure' });
      await this.account?.sync.stopSyncing();
    }
  }

  private async openSession({ token, profile, pendingNames }: Credentials): Promise<Session> {
    if (profile.clinicId === null) {
      // A member who was removed while signed out still has the clinic's records on disk.
      await this.deleteLocalData(profile.id);
      return { status: 'onboarding' };
    }

    const account = await this.ensureAccountOpen(token, profile);
    if (pendingNames) {
      await account.repositories.pendingNames.addPendingNames(pendingNames);
      await this.writeCredentials({ token, profile });
    }
    const user = { ...profile, ...(await account.repositories.pendingNames.getPendingNames()) };
    return { status: 'active', user, account };
  }

  private async ensureAccountOpen(token: string, user: User): Promise<Account> {
    if (this.session.status === 'active' && this.session.user.clinicId === user.clinicId) {
      return this.session.account;
    }

    await this.closeAccount();
    this.account = await openAccount(this.services, user, this.createSessionClient(token));
    this.account.sync.startSyncing();
    return this.account;
  }

  private endSession(token: string, reason: SignOutReason | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.credentials?.token !== token) return;
      const userId = this.credentials.profile.id;
      this.credentials = null;
      this.setSession({ status: 'signedOut', reason });
      await this.account?.sync.stopSyncing();
      // The token is deleted last, so that the next launch repeats an interrupted deletion.
      if (reason === 'removed' || reason === 'deleted') await this.deleteLocalData(userId);
      await this.services.tokenStorage.deleteValue();
    });
  }

  private async deleteLocalData(userId: string): Promise<void> {
    await this.closeAccount();
    await deleteAccountData(this.services, userId);
  }

  private async closeAccount(): Promise<void> {
    await this.account?.close();
    this.account = null;
  }

  private getCredentials(): Credentials {
    if (this.credentials === null) throw new Error('operation requires a signed-in session');
    return this.credentials;
  }

  private setSession(session: Session): void {
    this.session = session;
    this.listeners.notifyAll();
  }
}
