import type { ReportContent } from '@thrum/core/report';
import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';

interface ReportNoticesProps {
  content: ReportContent;
  isAudioMissing: boolean;
}

export function ReportNotices({ content, isAudioMissing }: ReportNoticesProps): ReactElement {
  const { isOutOfDate, review } = content;
  return (
    <>
      {isOutOfDate && (
        <Notice
          tone="warning"
          title="The result is out of date"
          message="The report leaves it out. Go back to the visit and analyze again to include it."
        />
      )}
      {!isOutOfDate && review === null && (
        <Notice message="Marked as a draft until a vet reviews the visit." />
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
