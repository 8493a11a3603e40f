import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';

interface ReportNoticesProps {
  isOutOfDate: boolean;
  isReviewWithheld: boolean;
  isAudioMissing: boolean;
}

export function ReportNotices({
  isOutOfDate,
  isReviewWithheld,
  isAudioMissing,
}: ReportNoticesProps): ReactElement {
  return (
    <>
      {isOutOfDate && (
        <Notice
          tone="warning"
          title="The result is out of date"
          message="The report leaves it out. Go back to the visit and analyze again to include it."
        />
      )}
      {isReviewWithheld && (
        <Notice
          tone="warning"
          message="No veterinarian has reviewed your summary, so this report is a draft. Use the suggested summary to share it as reviewed."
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
