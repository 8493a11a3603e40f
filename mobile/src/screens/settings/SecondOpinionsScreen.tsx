import type { ReactElement } from 'react';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { SecondOpinionList } from '@/features/sharing/SecondOpinionList';
import { useListSecondOpinionsQuery } from '@/features/sharing/secondOpinionsApi';
import type { ScreenProps } from '@/navigation/routes';
import { sizes } from '@/theme/layout';

export function SecondOpinionsScreen({ navigation }: ScreenProps<'SecondOpinions'>): ReactElement {
  const { data: secondOpinions, error, isFetching, refetch } = useListSecondOpinionsQuery();

  function renderBody(): ReactElement {
    if (error && !isFetching) {
      return (
        <ErrorState title="Couldn’t load the links" message={error.message} onRetry={refetch} />
      );
    }
    if (secondOpinions === undefined) return <LoadingState heights={[3 * sizes.inputRow]} />;
    if (secondOpinions.length === 0) {
      const message = 'A vet can ask a colleague for a second opinion from any visit.';
      return <StateView icon="chatbubbles-outline" title="No open links" message={message} />;
    }
    return <SecondOpinionList secondOpinions={secondOpinions} onRevoked={refetch} />;
  }

  return (
    <Screen header={<NavigationBar title="Second opinions" onBack={navigation.goBack} />}>
      {renderBody()}
    </Screen>
  );
}
