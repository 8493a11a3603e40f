import { MEMBERSHIP_REVOKED_CODE, type ProfileUpdate } from '@thrum/core/api';
import type { User } from '@thrum/core/records';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { getErrorResponse, getErrorStatus } from '../http/httpErrors';
import type { Services } from '../Services';
import { deleteAccountData, openAccount, type Account } from './account';
import {
  createSession,
  deleteProfile,
  fetchProfile,
  putProfile,
  revokeSession,
} from './accountRequests';
import { getUser, parseCredentials, type Credentials, type NameChanges } from './credentials';

export type SignOutReason = 'expired' | 'removed' | 'deleted';

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'onboarding' }
  | { status: 'active'; user: User; account: Account };

/** Owns the token, the cached profile and the open account. Only a 401 ends a session by itself. */
export class SessionManager {
  private session: Session = { status: 'loading' };
  private credentials: Credentials | null = null;
  /** Stays open after a sign-out, so that a capture or an analysis in progress is still stored. */
  private account: Account | null = null;
  private readonly listeners = new Set<() => void>();
  /** Serializes state transitions. It is never held during a request. */
  private readonly mutex = new Mutex();

  constructor(private readonly services: Services) {}

  readonly getSession = (): Session => this.session;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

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
      // A member who was removed while signed out learns of it here.
      if (profile.clinicId === null) await this.deleteLocalData(profile.id);
      await this.storeCredentials({ token, profile, pendingNames: null });
    });
  }

  /** Works offline; a token that could not be revoked expires on the server. */
  async signOut(): Promise<void> {
    const { token } = this.getCredentials();
    await this.endSession(token, null);
    await Promise.allSettled([revokeSession(this.services.createHttpClient(token))]);
  }

  async deleteAccount(): Promise<void> {
    const { token, profile } = this.getCredentials();
    await deleteProfile(this.createSessionClient(token));
    // A concurrent request's 401 can end the session first, so the data is deleted separately.
    await this.endSession(token, 'deleted');
    await this.mutex.runExclusive(() => this.deleteLocalData(profile.id));
  }

  /** Completes onboarding or changes the role, both of which the server must approve. */
  async updateProfile(update: ProfileUpdate): Promise<void> {
    const { token } = this.getCredentials();
    const profile = await putProfile(this.createSessionClient(token), update);
    await this.updateCredentials(token, (current) => ({ ...current, profile }));
  }

  /** Applies the names at once and sends them when the server is reachable. */
  async changeNames(changes: NameChanges): Promise<void> {
    await this.updateCredentials(this.getCredentials().token, (current) => ({
      ...current,
      pendingNames: { ...current.pendingNames, ...changes },
    }));
    void this.refreshProfile();
  }

  /** Never rejects: after a failure, the cached profile and pendingNames stay for the next call. */
  async refreshProfile(): Promise<void> {
    if (this.credentials !== null)
      await Promise.allSettled([this.exchangeProfile(this.credentials)]);
  }

  private async exchangeProfile(credentials: Credentials): Promise<void> {
    const { token, pendingNames: sentNames } = credentials;
    const http = this.createSessionClient(token);
    const user = getUser(credentials);
    const profile =
      user && sentNames
        ? await putProfile(http, { ...sentNames, displayName: user.displayName })
        : await fetchProfile(http);
    // If the credentials changed during the request, the response is older than they are.
    await this.updateCredentials(token, (current) =>
      current === credentials ? { token, profile, pendingNames: null } : current,
    );
  }

  private createSessionClient(token: string): AxiosInstance {
    const http = this.services.createHttpClient(token);
    http.interceptors.response.use(undefined, (error: unknown) => {
      if (getErrorStatus(error) === 401) {
        const isRemoved = getErrorResponse(error)?.code === MEMBERSHIP_REVOKED_CODE;
        this.endSession(token, isRemoved ? 'removed' : 'expired').catch(console.error);
      }
      throw error;
    });
    return http;
  }

  private updateCredentials(
    token: string,
    update: (current: Credentials) => Credentials,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.credentials?.token === token) await this.storeCredentials(update(this.credentials));
    });
  }

  private async storeCredentials(credentials: Credentials): Promise<void> {
    await this.services.tokenStorage.writeValue(JSON.stringify(credentials));
    this.credentials = credentials;
    await this.activateSession(credentials);
  }

  private async activateSession(credentials: Credentials): Promise<void> {
    const user = getUser(credentials);
    if (user === null) return this.setSession({ status: 'onboarding' });
    if (this.session.status === 'active') return this.setSession({ ...this.session, user });

    await this.closeAccount();
    this.account = await openAccount(
      this.services,
      user,
      this.createSessionClient(credentials.token),
    );
    this.account.sync.start();
    this.setSession({ status: 'active', user, account: this.account });
  }

  private endSession(token: string, reason: SignOutReason | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.credentials?.token !== token) return;
      const userId = this.credentials.profile.id;
      this.credentials = null;
      this.setSession({ status: 'signedOut', reason });
      await this.account?.sync.stop();
      if (reason === 'removed') await this.deleteLocalData(userId);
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
    this.listeners.forEach((listener) => listener());
  }
}
