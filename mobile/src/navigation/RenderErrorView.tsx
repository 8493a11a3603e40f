import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/atoms/Button';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';

export function RenderErrorView({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen
      footer={<Button label="Try again" icon="refresh-outline" onPress={resetErrorBoundary} />}
    >
      <StateView
        icon="bandage-outline"
        tone="danger"
        title="Something went wrong"
        message="Thrum couldn’t show this screen. Your saved patients and recordings are still on this phone."
      />
    </Screen>
  );
}
