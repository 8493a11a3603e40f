import { getDisplayedResult } from '@thrum/core/clinical';
import type { Analysis, AnalysisInputs } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { AdjustSheet } from './AdjustSheet';

interface AdjustButtonProps {
  visitId: string;
  analysis: Analysis;
  inputs: AnalysisInputs;
}

export function AdjustButton(sheetProps: AdjustButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isGraded = getDisplayedResult(sheetProps.analysis) !== null;
  return (
    <>
      <Button
        variant="secondary"
        label={isGraded ? 'Adjust' : 'Grade by ear'}
        icon={isGraded ? 'options-outline' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AdjustSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
