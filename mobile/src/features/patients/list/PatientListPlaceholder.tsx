import type { ReactElement } from 'react';
import { DogDrawing } from '@/components/molecules/DogDrawing';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { StateView } from '@/components/molecules/StateView';
import type { PatientList } from './usePatientList';

const SKELETON_HEIGHTS = [114, 114, 114, 114];

/** Explains why the list has no rows. */
export function PatientListPlaceholder({ list }: { list: PatientList }): ReactElement {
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
      />
    );
  }
  if (list.needsReviewOnly && list.inputText.trim() === '') {
    return (
      <StateView
        icon="checkmark-done-outline"
        tone="success"
        title="Nothing to review"
        message="Graded visits wait here until a vet reviews them."
      />
    );
  }
  return (
    <StateView
      icon="search-outline"
      title="No matching dogs"
      message={
        list.needsReviewOnly
          ? 'Only dogs that need review were searched. Choose All to search every dog.'
          : 'Check the spelling, or try the breed or the owner.'
      }
    />
  );
}
