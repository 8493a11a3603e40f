import { getDisplayedResult } from '@thrum/core/clinical';
import type { Analysis, AnalysisInputs } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { AdjustSheet } from './AdjustSheet';

interface AdjustButtonProps {
  visitId: string;
  analysis: Analysis;
  inputs: AnalysisInputs;
}

export function AdjustButton(sheetProps: AdjustButtonProps): ReactElement {
  const sheet = useDialogControl();
  const isGraded = getDisplayedResult(sheetProps.analysis) !== null;
  return (
    <>
      <Button
        variant="secondary"
        label={isGraded ? 'Adjust' : 'Grade by ear'}
        icon={isGraded ? 'options-outline' : undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && <AdjustSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}
