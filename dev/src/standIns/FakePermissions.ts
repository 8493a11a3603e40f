import type { PermissionName, Permissions, PermissionStatus } from '@/services/Services';

/** Everything starts as granted, and a request grants an undetermined permission. */
export class FakePermissions implements Permissions {
  openSettingsCount = 0;
  private readonly statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'granted',
    bluetooth: 'granted',
  };

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses[name] = status;
  }

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestAccess(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'undetermined') this.statuses[name] = 'granted';
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount++;
  }
}
