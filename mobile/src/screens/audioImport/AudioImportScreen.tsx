import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { Screen } from '@/components/templates/Screen';
import { DestinationCard } from '@/features/audioImport/DestinationCard';
import { SiteStep } from '@/features/audioImport/SiteStep';
import { useSaveImport } from '@/features/audioImport/useSaveImport';
import { WaitingStep } from '@/features/audioImport/WaitingStep';
import { findDestinationVisit, isConverted } from '@/features/audioImport/saveImportedFile';
import { useDestinationEditor, useImportBatches } from '@/features/audioImport/useImportInbox';
import { PatientChooserSheet } from '@/features/patients/PatientChooserSheet';
import { useGetPatientQuery } from '@/features/patients/patientsApi';
import { useListVisitsQuery } from '@/features/visits/visitsApi';
import { formatCount } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/store/contexts';

const SKELETON_HEIGHTS = [128, 72, 56];

export function AudioImportScreen({ route, navigation }: ScreenProps<'AudioImport'>): ReactElement {
  const { batchId } = route.params;
  const { importInbox } = useAccount();
  const changeDestination = useDestinationEditor(batchId);
  const saver = useSaveImport();
  const chooser = useDialogControl();
  const discardDialog = useDialogControl();
  const storedBatch = useImportBatches().find(({ id }) => id === batchId);
  const batch = saver.savingBatch ?? storedBatch;
  const patientId = batch?.destination.patientId ?? null;
  const patientQuery = useGetPatientQuery(patientId ?? skipToken);
  const visitsQuery = useListVisitsQuery(patientId ?? skipToken);
  const patient = patientId === null ? null : patientQuery.currentData;
  const visits = patientId === null ? [] : visitsQuery.currentData;

  const header = (
    <NavigationBar
      title="Import audio"
      subtitle={batch?.savedCount ? `${formatCount(batch.savedCount, 'file')} imported` : undefined}
      onBack={navigation.goBack}
      action={batch && { label: 'Discard', isDestructive: true, onPress: discardDialog.open }}
    />
  );

  function discardBatch(): void {
    navigation.goBack();
    void importInbox.removeFiles(batch?.files ?? []);
  }

  function renderStep(): ReactElement {
    if (!batch || patient === undefined || visits === undefined) {
      const failedQuery = [patientQuery, visitsQuery].find(({ isError }) => isError);
      return (
        <Screen header={header}>
          {failedQuery ? (
            <ErrorState onRetry={failedQuery.refetch} />
          ) : (
            <LoadingState heights={SKELETON_HEIGHTS} />
          )}
        </Screen>
      );
    }

    const file = batch.files.find(isConverted);
    const visit = findDestinationVisit(visits, batch.destination);
    const destinationCard = (
      <DestinationCard
        patient={patient}
        visit={visit}
        recordedAt={batch.destination.recordedAt}
        onChooseDog={chooser.open}
        onChange={changeDestination}
      />
    );
    return file ? (
      <SiteStep
        key={`${file.id} ${patientId}`}
        {...{ header, batch, file, visit, saver }}
        patientId={patient?.id ?? null}
        onChooseDog={chooser.open}
      >
        {destinationCard}
      </SiteStep>
    ) : (
      <WaitingStep header={header} batch={batch}>
        {destinationCard}
      </WaitingStep>
    );
  }

  return (
    <>
      {renderStep()}
      {chooser.isOpen && (
        <PatientChooserSheet
          title="Whose heart is this?"
          onChoose={({ id }) => chooser.close(() => changeDestination({ patientId: id }))}
          onClose={chooser.close}
        />
      )}
      {discardDialog.isOpen && batch && (
        <ConfirmDialog
          isDestructive
          title={`Discard ${formatCount(batch.files.length, 'file')}?`}
          message="Only Thrum’s copies are removed. The originals, and anything already imported, stay."
          confirmLabel="Discard"
          onConfirm={() => discardDialog.close(discardBatch)}
          onClose={discardDialog.close}
        />
      )}
    </>
  );
}
