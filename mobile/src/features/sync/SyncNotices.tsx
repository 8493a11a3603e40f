import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { formatDate, formatTime } from '@/formatting/dates';
import { formatCount } from '@/formatting/text';
import { OrphanedWorkNotice } from './OrphanedWorkNotice';
import { RefusedDeletionNotice } from './RefusedDeletionNotice';
import { RejectedChangesNotice } from './RejectedChangesNotice';
import { useSyncStatus } from './useSyncStatus';

function describeWrongClock(): string {
  const now = new Date().toISOString();
  return `It says ${formatDate(now)}, ${formatTime(now)}. Turn on automatic date and time in the phone’s settings. Until then, Thrum corrects the dates of new records when they sync.`;
}

/** The sync outcomes that need a person. Deleted dogs are asked about one at a time. */
export function SyncNotices(): ReactElement {
  const isClockWrong = useSyncStatus((status) => status.isClockWrong);
  const unreadableCount = useSyncStatus((status) => status.unreadableCount);
  const refusedDeletion = useSyncStatus((status) => status.refusedDeletions.at(0));
  const orphanedWork = useSyncStatus((status) => status.orphanedWork.at(0));
  const rejectedChanges = useSyncStatus((status) => status.rejectedChanges);

  return (
    <>
      {isClockWrong && (
        <Notice
          tone="warning"
          icon="time"
          title="This phone’s clock is wrong"
          message={describeWrongClock()}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          icon="arrow-up-circle"
          title="Update Thrum"
          message={`A newer version saved ${formatCount(unreadableCount, 'record')} that this one can’t read, so what you see here may be incomplete. Your own changes are kept.`}
        />
      )}
      {refusedDeletion && (
        <RefusedDeletionNotice key={refusedDeletion.id} deletion={refusedDeletion} />
      )}
      {orphanedWork && <OrphanedWorkNotice key={orphanedWork.patientId} work={orphanedWork} />}
      {rejectedChanges.length > 0 && <RejectedChangesNotice changes={rejectedChanges} />}
    </>
  );
}
