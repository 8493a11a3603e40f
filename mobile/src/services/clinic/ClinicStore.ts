import {
  canManageClinic,
  resolveSettings,
  type LocaleDefaults,
  type ResolvedSettings,
} from '@thrum/core/clinic';
import { clinicMemberSchema, type ClinicMember, type User } from '@thrum/core/records';
import type { LocalDatabase } from '../database/openLocalDatabase';
import { logError } from '../diagnostics/log';
import { ListenerSet } from '../ListenerSet';
import type { ClinicEdits } from './clinicEdits';

/** The last synced state with this phone's pending edits applied. */
export interface ClinicState {
  user: User;
  settings: ResolvedSettings;
  /** The signed-in user is first. */
  members: ClinicMember[];
  formerMembers: ClinicMember[];
  /** Pending edits to the clinic from a user who can no longer manage it. They are not applied. */
  refusedEdits: ClinicEdits;
  /** The values from other phones that this user's edits replaced. */
  replacedValues: ClinicEdits;
}

interface ClinicStoreOptions {
  database: LocalDatabase;
  /** Supplies the identity, and the other fields until the first sync. */
  profile: User;
  localeDefaults: LocaleDefaults;
}

async function readState({
  database,
  profile,
  localeDefaults,
}: ClinicStoreOptions): Promise<ClinicState> {
  const { details, pendingEdits, replacedValues } = await database.repositories.clinic.getClinic();
  const members = await database.repositories.members.listMembers();
  const syncedUser = { ...profile, ...members.find(({ id }) => id === profile.id) };

  const { displayName = syncedUser.displayName, ...managerEdits } = pendingEdits;
  const isManager = canManageClinic(syncedUser);
  const appliedEdits: ClinicEdits = isManager ? managerEdits : {};
  const { clinicName = details?.name ?? profile.clinicName, ...settingEdits } = appliedEdits;
  const user = { ...syncedUser, displayName, clinicName };

  return {
    user,
    settings: resolveSettings({ ...details?.settings, ...settingEdits }, localeDefaults),
    members: [clinicMemberSchema.parse(user), ...members.filter(({ id }) => id !== user.id)],
    formerMembers: details?.formerMembers ?? [],
    refusedEdits: isManager ? {} : managerEdits,
    replacedValues: isManager ? replacedValues : {},
  };
}

/** Holds the profile, settings and members in memory, so that no screen renders without them. */
export class ClinicStore {
  private readonly listeners = new ListenerSet();

  private constructor(
    private readonly options: ClinicStoreOptions,
    private state: ClinicState,
  ) {
    options.database.subscribe(({ hasMemberChange }) => {
      if (!hasMemberChange) return;
      this.reloadState().catch((error: unknown) => logError('read clinic', error));
    });
  }

  static async open(options: ClinicStoreOptions): Promise<ClinicStore> {
    return new ClinicStore(options, await readState(options));
  }

  readonly getState = (): ClinicState => this.state;

  readonly subscribe = this.listeners.subscribe;

  /** Resolves once getState reflects every committed write. */
  async reloadState(): Promise<void> {
    this.state = await readState(this.options);
    this.listeners.notifyAll();
  }
}
