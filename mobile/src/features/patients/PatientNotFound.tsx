import type { ReactElement } from 'react';
import { StateView } from '@/components/molecules/StateView';

export function PatientNotFound(): ReactElement {
  return (
    <StateView
      icon="paw-outline"
      tone="neutral"
      title="This patient was deleted"
      message="Go back to see the clinic’s other patients."
    />
  );
}
