import type { ReactElement } from 'react';
import { LoadingScreen } from '@/components/templates/LoadingScreen';
import { useVisitReports } from '@/features/reports/useVisitReports';
import { DeletedView } from '@/features/visits/DeletedView';
import type { ScreenProps } from '@/navigation/routes';
import { ReportBuilder } from './ReportBuilder';

export function ReportBuilderScreen({
  navigation,
  route,
}: ScreenProps<'ReportBuilder'>): ReactElement {
  const { visitId, reportId } = route.params;
  const { visitReports, isError, refetch } = useVisitReports(visitId);

  if (visitReports === null) return <DeletedView title="Report" recordType="visit" />;
  if (visitReports) {
    return (
      <ReportBuilder visitReports={visitReports} reportId={reportId} onBack={navigation.goBack} />
    );
  }
  return (
    <LoadingScreen
      title="Report"
      skeletonHeights={[44, 268, 224, 86]}
      queries={[{ isError, refetch }]}
      errorTitle="Couldn’t open this visit"
      onBack={navigation.goBack}
    />
  );
}
