import {
  ACCOUNT_DELETED_CODE,
  MEMBERSHIP_REVOKED_CODE,
  ONBOARDING_REQUIRED_CODE,
  REVISION_LOST_CODE,
  type ProfileUpdate,
} from '@thrum/core/api';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { logError, logEvent } from '../diagnostics/log';
import { getErrorResponse, getErrorStatus } from '../http/httpClient';
import { ListenerSet } from '../ListenerSet';
import type { Services } from '../Services';
import { sendStoredReceipts, storeReceipt } from './accessReceipts';
import { openAccount, type Account } from './account';
import {
  createSession,
  deleteProfile,
  fetchDeletedUserIds,
  fetchProfile,
  fetchReceipt,
  fetchRemovals,
  putProfile,
} from './accountRequests';
import { credentialsSchema, parseStoredJson, type Credentials } from './credentials';
import {
  applyAccountDeletions,
  applyRemovals,
  deleteClinicData,
  deleteStorage,
  deleteUserData,
  listFormerUserIds,
  listLocalAccounts,
  type LocalAccount,
} from './localAccounts';
import { RevocationQueue } from './RevocationQueue';

export type SignOutReason = 'expired' | 'removed' | 'deleted' | 'storageFailure';

/** Why a user who had a clinic has none: it removed them, or the server lost the membership. */
export type FormerClinic =
  { reason: 'removed'; name: string } | { reason: 'lost'; name: string; id: string };

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'onboarding'; formerClinic: FormerClinic | null }
  | { status: 'active'; clinicId: string; account: Account };

/** A write to one of these routes changes something that a restore must not undo. */
const ACCESS_ROUTE_PATTERN = /^\/(me\/|clinic|second-opinions)/;

function getSignOutReason(unauthorizedError: unknown): SignOutReason {
  const code = getErrorResponse(unauthorizedError)?.code;
  if (code === ACCOUNT_DELETED_CODE) return 'deleted';
  return code === MEMBERSHIP_REVOKED_CODE ? 'removed' : 'expired';
}

/**
 * Owns the token and the open account. No failed request but a 401 signs out, and only a removal or
 * an account deletion deletes records.
 */
export class SessionManager {
  private session: Session = { status: 'loading' };
  private credentials: Credentials | null = null;
  /** Outlives the active session, so that a capture, an analysis or an open form is still stored. */
  private account: Account | null = null;
  private readonly revocationQueue: RevocationQueue;
  private readonly listeners = new ListenerSet();
  /** Serializes state transitions. It is never held during a request. */
  private readonly mutex = new Mutex();
  /** Keeps an older receipt from replacing a newer one. */
  private readonly receiptMutex = new Mutex();

  constructor(private readonly services: Services) {
    this.revocationQueue = new RevocationQueue(services);
    services.network.subscribe((isConnected) => {
      if (isConnected) void this.refreshSession();
    });
  }

  readonly getSession = (): Session => this.session;

  readonly subscribe = this.listeners.subscribe;

  /** Resumes the stored session without a request. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const storedText = await this.services.tokenStorage.readValue();
      this.credentials = parseStoredJson(credentialsSchema, storedText);
      if (this.credentials === null) this.setSession({ status: 'signedOut', reason: null });
      else await this.activateSession(this.credentials);
    });
  }

  /** Revokes signed-out tokens, exchanges receipts and detects a change of clinic. Never rejects. */
  async refreshSession(): Promise<void> {
    await this.revocationQueue.revokeTokens();
    await this.refreshProfile().catch((error: unknown) => logError('refresh profile', error));
    await this.exchangeReceipts();
  }

  async signIn(): Promise<void> {
    const anonymousHttp = this.services.createHttpClient(null);
    // A restored server gets the newest passwords while the user types theirs.
    const receiptExchange = this.exchangeReceipts();
    const grant = await this.services.requestAuthorization(
      anonymousHttp.getUri({ url: '/auth/authorize' }),
    );
    if (grant === null) return;

    await receiptExchange;
    const token = await createSession(anonymousHttp, grant);
    const http = this.services.createHttpClient(token);
    const [profile, removals] = await Promise.all([fetchProfile(http), fetchRemovals(http)]);
    const formerUserIds = await listFormerUserIds(this.services, profile);
    const deletedUserIds = await fetchDeletedUserIds(http, formerUserIds);
    await this.mutex.runExclusive(async () => {
      await this.closeAccount();
      await applyAccountDeletions(this.services, profile, deletedUserIds);
      const appliedRemovals = await applyRemovals(this.services, profile, removals);
      const removedFromClinicName =
        profile.clinicId === null ? appliedRemovals.at(0)?.clinicName : undefined;
      await this.storeCredentials({ token, profile, removedFromClinicName });
      // Otherwise the next launch of a shared phone would resume a sign-in that visibly failed.
      if (this.session.status === 'signedOut') await this.services.tokenStorage.deleteValue();
    });
    void this.revocationQueue.revokeTokens();
    void this.exchangeReceipts();
  }

  /** Works offline, and revokes the token when the server is next reachable. */
  async signOut(): Promise<void> {
    const { token } = this.getCredentials();
    await this.revocationQueue.addToken(token);
    await this.endSession(token, null);
    await this.revocationQueue.revokeTokens();
  }

  /** After a lost response or a kill, the 401 of the next request completes the local deletion. */
  async deleteAccount(): Promise<void> {
    const { token } = this.getCredentials();
    await deleteProfile(this.createSessionClient(token));
    await this.endSession(token, 'deleted');
  }

  /** Creates or joins a clinic. Leaving an empty clinic deletes it on the server. */
  async joinClinic(update: ProfileUpdate): Promise<void> {
    const { token } = this.getCredentials();
    const profile = await putProfile(this.createSessionClient(token), update);
    await this.mutex.runExclusive(async () => {
      if (this.credentials?.token !== token) return;
      await this.storeCredentials({ token, profile });
    });
    void this.exchangeReceipts();
  }

  /**
   * Sends the stored receipts, deletes the records of signed-out users who have lost access, and
   * gets a new receipt for the signed-in user. Never rejects.
   */
  private exchangeReceipts(): Promise<void> {
    return this.receiptMutex
      .runExclusive(async () => {
        const { credentials } = this;
        const revokedAccounts = await sendStoredReceipts(this.services);
        await this.mutex.runExclusive(() => this.deleteSignedOutAccounts(revokedAccounts));
        if (!credentials?.profile.clinicId || this.credentials?.token !== credentials.token) return;

        const receipt = await fetchReceipt(this.createSessionClient(credentials.token));
        await this.mutex.runExclusive(() =>
          storeReceipt(this.services, credentials.profile, receipt),
        );
      })
      .catch((error: unknown) => logError('exchange receipts', error));
  }

  /** The signed-in user's records are deleted by their 401, which also tells them why. */
  private async deleteSignedOutAccounts(accounts: LocalAccount[]): Promise<void> {
    for (const { authSubject, storageId } of accounts) {
      if (authSubject === this.credentials?.profile.authSubject) continue;
      if (this.session.status !== 'active') await this.closeAccount();
      await deleteStorage(this.services, storageId);
    }
  }

  private async refreshProfile(): Promise<void> {
    const { credentials } = this;
    if (credentials === null) return;
    const profile = await fetchProfile(this.createSessionClient(credentials.token));
    await this.mutex.runExclusive(async () => {
      // If the credentials changed during the request, the response is older than they are.
      if (this.credentials === credentials)
        await this.storeCredentials({ ...credentials, profile });
    });
  }

  private createSessionClient(token: string): AxiosInstance {
    const http = this.services.createHttpClient(token);
    http.interceptors.response.use((response) => {
      const { method, url = '' } = response.config;
      if (method !== 'get' && ACCESS_ROUTE_PATTERN.test(url)) void this.exchangeReceipts();
      return response;
    });
    http.interceptors.response.use(undefined, (error: unknown) => {
      if (getErrorStatus(error) === 401) {
        this.endSession(token, getSignOutReason(error)).catch((endError: unknown) =>
          logError('end session', endError),
        );
      }
      const code = getErrorResponse(error)?.code;
      if (code === ONBOARDING_REQUIRED_CODE || code === REVISION_LOST_CODE)
        void this.refreshSession();
      throw error;
    });
    return http;
  }

  private async storeCredentials(credentials: Credentials): Promise<void> {
    await this.services.tokenStorage.writeValue(JSON.stringify(credentials));
    this.credentials = credentials;
    await this.activateSession(credentials);
  }

  /** After a failure the stored token remains, so that the next launch can try again offline. */
  private async activateSession(credentials: Credentials): Promise<void> {
    try {
      this.setSession(await this.openSession(credentials));
    } catch (error) {
      logError('open account', error);
      this.credentials = null;
      this.setSession({ status: 'signedOut', reason: 'storageFailure' });
      await this.account?.sync.stopSyncing();
    }
  }

  private async openSession(credentials: Credentials): Promise<Session> {
    const { token, profile } = credentials;
    if (this.session.status === 'active' && this.session.clinicId === profile.clinicId) {
      return this.session;
    }

    if (profile.clinicId === null) {
      await this.account?.sync.stopSyncing();
      return { status: 'onboarding', formerClinic: await this.findFormerClinic(credentials) };
    }
    await this.closeAccount();
    this.account = await openAccount(this.services, profile, this.createSessionClient(token));
    this.account.sync.startSyncing();
    return { status: 'active', clinicId: profile.clinicId, account: this.account };
  }

  private async findFormerClinic(credentials: Credentials): Promise<FormerClinic | null> {
    const { profile, removedFromClinicName } = credentials;
    if (removedFromClinicName !== undefined)
      return { name: removedFromClinicName, reason: 'removed' };
    const localAccounts = await listLocalAccounts(this.services, profile);
    const localAccount = localAccounts.filter(({ clinicName }) => clinicName !== '').at(-1);
    return localAccount
      ? { reason: 'lost', name: localAccount.clinicName, id: localAccount.clinicId }
      : null;
  }

  private endSession(token: string, reason: SignOutReason | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.credentials?.token !== token) return;
      const { profile } = this.credentials;
      this.credentials = null;
      this.setSession({ status: 'signedOut', reason });
      await this.account?.sync.stopSyncing();
      if (reason === 'removed' || reason === 'deleted') {
        await this.closeAccount();
        await (reason === 'removed' ? deleteClinicData : deleteUserData)(this.services, profile);
      }
      // The token is deleted last, so that the next launch repeats an interrupted deletion.
      await this.services.tokenStorage.deleteValue();
      // A restore of the server expires every session.
      if (reason === 'expired') void this.exchangeReceipts();
    });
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
    if (session === this.session) return;
    const reason = session.status === 'signedOut' ? session.reason : null;
    logEvent('session changed', { status: session.status, reason });
    this.session = session;
    this.listeners.notifyAll();
  }
}
