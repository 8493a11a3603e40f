import type { ReactElement } from 'react';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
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
    <Screen header={<NavigationBar title="Report" onBack={navigation.goBack} />}>
      {isError ? (
        <ErrorState title="Couldn’t open this visit" onRetry={refetch} />
      ) : (
        <LoadingState heights={[44, 268, 224, 86]} />
      )}
    </Screen>
  );
}
