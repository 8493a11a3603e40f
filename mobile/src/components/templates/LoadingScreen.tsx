import type { ReactElement } from 'react';
import { ErrorState } from '../molecules/ErrorState';
import { LoadingState } from '../molecules/LoadingState';
import { NavigationBar } from '../molecules/NavigationBar';
import { Screen } from './Screen';

interface LoadingScreenProps {
  title?: string;
  skeletonHeights: readonly number[];
  /** The first one that failed is shown, with a button that refetches it. */
  queries: { isError: boolean; refetch: () => unknown }[];
  errorTitle?: string;
  /** Shown in place of the skeleton when the record does not exist. */
  notFoundView?: ReactElement | false;
  onBack: () => void;
}

/** The screen that is shown until queries have returned their data. */
export function LoadingScreen({
  title,
  skeletonHeights,
  queries,
  errorTitle,
  notFoundView,
  onBack,
}: LoadingScreenProps): ReactElement {
  const failedQuery = queries.find(({ isError }) => isError);
  return (
    <Screen header={<NavigationBar title={title} onBack={onBack} />}>
      {failedQuery ? (
        <ErrorState title={errorTitle} onRetry={failedQuery.refetch} />
      ) : (
        notFoundView || <LoadingState heights={skeletonHeights} />
      )}
    </Screen>
  );
}
