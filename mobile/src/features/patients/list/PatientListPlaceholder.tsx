import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { DogDrawing } from '@/components/molecules/DogDrawing';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { StateView } from '@/components/molecules/StateView';
import type { PatientFilter } from '@/services/database/Repositories';
import type { PatientList } from './usePatientList';

const SKELETON_HEIGHTS = [76, 76, 76, 76, 76, 76];

const EMPTY_STATES: Record<PatientFilter, ComponentProps<typeof StateView>> = {
  all: {
    icon: 'archive-outline',
    title: 'Every dog is archived',
    message: 'Choose Archived to see them, or add a patient.',
  },
  needsReview: {
    icon: 'checkmark-done-outline',
    title: 'Nothing to review',
    message: 'Visits with a recording wait here until a vet reviews them.',
  },
  recheckDue: {
    icon: 'calendar-outline',
    title: 'No rechecks due',
    message: 'A dog appears here 30 days before its recheck.',
  },
  awaitingImaging: {
    icon: 'scan-outline',
    title: 'No dog awaits imaging',
    message: 'A dog sent for an echo or X-ray stays here until its test result is added.',
  },
  archived: {
    icon: 'archive-outline',
    title: 'No archived dogs',
    message: 'Archive a dog that died or moved away from its own page.',
  },
};

interface PatientListPlaceholderProps {
  list: PatientList;
  onImport: () => void;
}

/** Explains why the list has no rows. */
export function PatientListPlaceholder({
  list,
  onImport,
}: PatientListPlaceholderProps): ReactElement {
  if (list.isError)
    return <ErrorState title="Couldn’t load patients" onRetry={list.retryQueries} />;
  if (list.rows === undefined || list.totalCount === undefined)
    return <LoadingState heights={SKELETON_HEIGHTS} />;

  if (list.totalCount === 0) {
    return (
      <StateView
        illustration={<DogDrawing height={204} />}
        title="No patients yet"
        message={'Add a dog to record\nits first heart sounds.'}
      >
        <Button label="Import patients" variant="text" icon="download-outline" onPress={onImport} />
      </StateView>
    );
  }
  if (list.inputText.trim() === '') return <StateView {...EMPTY_STATES[list.filter]} />;
  return (
    <StateView
      icon="search-outline"
      title="No matching dogs"
      message={
        list.filter === 'all'
          ? 'Check the spelling, or try the ID, the breed or the owner.'
          : 'Only the dogs under this filter were searched. Choose All to search every dog.'
      }
    />
  );
}
