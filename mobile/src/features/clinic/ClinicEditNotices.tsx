import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import type { ClinicEdits } from '@/services/clinic/clinicEdits';
import { useAccount, useClinic } from '@/store/contexts';
import { useSaveErrorHandler } from '@/store/useMutationFeedback';
import { CLINIC_FIELD_LABELS, PAPER_SIZE_LABELS, WEIGHT_UNIT_LABELS } from './useClinicForm';
import { useClinicRequests } from './useClinicRequests';

function formatEdits({ weightUnit, paperSize, ...textEdits }: ClinicEdits): string {
  const textByName: Partial<Record<string, string>> = {
    ...textEdits,
    weightUnit: weightUnit && WEIGHT_UNIT_LABELS[weightUnit],
    paperSize: paperSize && PAPER_SIZE_LABELS[paperSize],
  };
  return Object.entries(CLINIC_FIELD_LABELS)
    .filter(([name]) => textByName[name] !== undefined)
    .map(([name, label]) => `${label}: ${textByName[name]}`)
    .join('\n');
}

/** Shows the user's clinic edits that were refused, and the values that their edits replaced. */
export function ClinicEditNotices(): ReactElement {
  const { clinic } = useAccount().repositories;
  const { refusedEdits, replacedValues } = useClinic();
  const { saveEdits } = useClinicRequests();
  const handleSaveError = useSaveErrorHandler('resolve clinic edits');
  const [refusedText, replacedText] = [refusedEdits, replacedValues].map(formatEdits);

  return (
    <>
      {refusedText !== '' && (
        <Notice
          tone="warning"
          title="Your clinic changes weren’t saved"
          message={`Only a veterinarian or the clinic’s creator can make them.\n${refusedText}`}
          action={{
            label: 'Dismiss',
            onPress: () => clinic.removePendingEdits(refusedEdits).catch(handleSaveError),
          }}
        />
      )}
      {replacedText !== '' && (
        <Notice
          tone="warning"
          icon="git-compare"
          title="Your clinic changes replaced others"
          message={`This was saved on another phone meanwhile.\n${replacedText}`}
          action={{
            label: 'Keep mine',
            onPress: () => clinic.dismissReplacedValues(replacedValues).catch(handleSaveError),
          }}
          secondaryAction={{
            label: 'Use theirs',
            onPress: () => saveEdits(replacedValues).catch(handleSaveError),
          }}
        />
      )}
    </>
  );
}
