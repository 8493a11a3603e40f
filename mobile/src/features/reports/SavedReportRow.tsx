import { OUT_OF_DATE_LABEL } from '@thrum/core/clinical';
import type { Report } from '@thrum/core/records';
import { TEMPLATE_LABELS } from '@thrum/core/report';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atoms/Chip';
import { IconButton } from '@/components/atoms/IconButton';
import { Spinner } from '@/components/atoms/Spinner';
import { ListRow } from '@/components/molecules/ListRow';
import { useToast } from '@/components/molecules/Toast';
import { formatRelativeDate, formatTime } from '@/formatting/dates';
import { sizes } from '@/theme/layout';
import { needsSummaryCheck, restoreDraft } from './reportDraft';
import { useReportSharing } from './useReportSharing';
import type { VisitReports } from './useVisitReports';

interface SavedReportRowProps {
  report: Report;
  visitReports: VisitReports;
  isFetching: boolean;
  onOpen: () => void;
}

export function SavedReportRow({
  report,
  visitReports,
  isFetching,
  onOpen,
}: SavedReportRowProps): ReactElement {
  const { content, contentDigest } = visitReports;
  const { shareSavedReport } = useReportSharing(visitReports);
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);
  const title = `${TEMPLATE_LABELS[report.template]} report`;

  async function handleShare(): Promise<void> {
    // The builder explains a withheld result or an outdated summary before anything is shared.
    if (content.isOutOfDate || needsSummaryCheck(restoreDraft(report), contentDigest))
      return onOpen();
    setIsSharing(true);
    const { errorMessage } = await shareSavedReport(report).finally(() => setIsSharing(false));
    if (errorMessage) showToast(errorMessage, 'danger');
  }

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ListRow
          icon="document-text-outline"
          title={title}
          titleAccessory={
            report.contentDigest !== contentDigest && (
              <Chip label={OUT_OF_DATE_LABEL} tone="warning" />
            )
          }
          subtitle={`${formatRelativeDate(report.createdAt)}, ${formatTime(report.createdAt)}`}
          hasChevron={false}
          onPress={onOpen}
        />
      </View>
      <View style={styles.action}>
        {isSharing || isFetching ? (
          <Spinner />
        ) : (
          <IconButton icon="share-outline" label={`Share ${title}`} onPress={handleShare} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  action: { alignItems: 'center', width: sizes.touchTarget },
});
