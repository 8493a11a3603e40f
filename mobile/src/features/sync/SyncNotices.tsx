import type { ReactElement } from 'react';
import { OrphanedRecordingsNotice } from './OrphanedRecordingsNotice';
import { RejectedChangesNotice } from './RejectedChangesNotice';
import { useSyncStatus } from './useSyncStatus';

/** The sync outcomes that need a decision. Deleted dogs are asked about one at a time. */
export function SyncNotices(): ReactElement {
  const orphanedRecordings = useSyncStatus((status) => status.orphanedRecordings.at(0));
  const rejectedChanges = useSyncStatus((status) => status.rejectedChanges);

  return (
    <>
      {orphanedRecordings && (
        <OrphanedRecordingsNotice
          key={orphanedRecordings.patientId}
          recordings={orphanedRecordings}
        />
      )}
      {rejectedChanges.length > 0 && <RejectedChangesNotice changes={rejectedChanges} />}
    </>
  );
}
