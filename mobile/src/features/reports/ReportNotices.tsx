import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';

interface ReportNoticesProps {
  isOutOfDate: boolean;
  isAudioMissing: boolean;
}

export function ReportNotices({ isOutOfDate, isAudioMissing }: ReportNoticesProps): ReactElement {
  return (
    <>
      {isOutOfDate && (
        <Notice
          tone="warning"
          title="The result is out of date"
          message="The report leaves it out. Go back to the visit and analyze again to include it."
        />
      )}
      {isAudioMissing && (
        <Notice
          icon="cloud-offline-outline"
          message="Some audio isn’t on this phone, so its graph shows less detail."
        />
      )}
    </>
  );
}
