import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';

interface DeletedViewProps {
  title: string;
  recordType: 'visit' | 'recording';
}

/** Replaces a screen whose record no longer exists. */
export function DeletedView({ title, recordType }: DeletedViewProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={<NavigationBar title={title} onBack={navigation.goBack} />}
      footer={<Button label="Go back" onPress={navigation.goBack} />}
    >
      <StateView
        icon="trash-outline"
        tone="neutral"
        title={`This ${recordType} was deleted`}
        message="Someone in your clinic removed it, so it is no longer on this phone."
      />
    </Screen>
  );
}
