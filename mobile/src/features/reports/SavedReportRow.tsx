import type { Report } from '@thrum/core/records';
import { TEMPLATE_LABELS } from '@thrum/core/report';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atoms/Chip';
import { IconButton } from '@/components/atoms/IconButton';
import { ListRow } from '@/components/molecules/ListRow';
import { useToast } from '@/components/molecules/Toast';
import { formatRelativeDate, formatTime } from '@/formatting/dates';
import { useAccount } from '@/store/contexts';
import { sizes } from '@/theme/layout';
import { useReportSharing } from './useReportSharing';
import { isReportCurrent, type VisitReports } from './useVisitReports';

interface SavedReportRowProps {
  report: Report;
  visitReports: VisitReports;
  onOpen: () => void;
}

export function SavedReportRow({
  report,
  visitReports,
  onOpen,
}: SavedReportRowProps): ReactElement {
  const { content, loadContent } = visitReports;
  const { shareSavedReport } = useReportSharing();
  const { files } = useAccount();
  const showToast = useToast();
  const isCurrent = useMemo(() => isReportCurrent(report, content), [report, content]);
  const title = `${TEMPLATE_LABELS[report.template]} report`;

  async function handleShare(): Promise<void> {
    const storedContent = await loadContent();
    // The builder offers both the earlier PDF and a new one.
    if (!isReportCurrent(report, storedContent) || !(await files.hasFile(report.pdfPath))) {
      return onOpen();
    }
    const errorMessage = await shareSavedReport(storedContent, report);
    if (errorMessage !== null) showToast(errorMessage, 'danger');
  }

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <ListRow
          icon="document-text-outline"
          title={title}
          titleAccessory={!isCurrent && <Chip label="Earlier version" tone="warning" />}
          subtitle={`${formatRelativeDate(report.createdAt)}, ${formatTime(report.createdAt)}`}
          hasChevron={false}
          onPress={onOpen}
        />
      </View>
      <View style={styles.action}>
        <IconButton icon="share-outline" label={`Share ${title}`} onPress={handleShare} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  action: { alignItems: 'center', width: sizes.touchTarget },
});
