export type PermissionName = 'microphone' | 'bluetooth';

/** undetermined means that requestAccess() may still show the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  requestAccess(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
