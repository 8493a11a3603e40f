import type { ClinicMember } from '@thrum/core/records';
import { useMemo } from 'react';
import type { ClinicEdits } from '@/services/clinic/clinicEdits';
import { syncClinic } from '@/services/clinic/syncClinic';
import { useAccount, useUser } from '@/store/contexts';

interface ClinicRequests {
  /** Sends the pending edits, and resolves with the current members. Needs the server. */
  refreshClinic(): Promise<ClinicMember[]>;
  /** Applies edits at once, and sends them with the next sync. */
  saveEdits(edits: ClinicEdits, replacedValues?: ClinicEdits): Promise<void>;
}

export function useClinicRequests(): ClinicRequests {
  const { http, repositories, clinic, sync } = useAccount();
  const userId = useUser().id;

  return useMemo(
    () => ({
      async refreshClinic() {
        const { members } = await syncClinic({ repositories, http, userId });
        await clinic.reloadState();
        return members;
      },
      async saveEdits(edits, replacedValues) {
        await repositories.clinic.addPendingEdits(edits, replacedValues);
        await clinic.reloadState();
        void sync.syncRecords();
      },
    }),
    [http, repositories, clinic, sync, userId],
  );
}
