import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { useAccount, useClinic } from '@/store/contexts';
import { CLINIC_FIELD_LABELS } from './useClinicForm';

/** Shows the offline edits of a user who has since lost the right to make them. */
export function RefusedEditsNotice(): ReactElement | null {
  const { repositories } = useAccount();
  const { refusedEdits } = useClinic();
  const valueByName = new Map(Object.entries(refusedEdits));
  const editLines = Object.entries(CLINIC_FIELD_LABELS)
    .filter(([name]) => valueByName.has(name))
    .map(([name, label]) => `${label}: ${valueByName.get(name)}`);
  if (editLines.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title="Your clinic changes weren’t saved"
      message={['Only a veterinarian or the clinic’s creator can make them.', ...editLines].join(
        '\n',
      )}
      action={{
        label: 'Dismiss',
        onPress: () => repositories.clinic.removePendingEdits(refusedEdits),
      }}
    />
  );
}
