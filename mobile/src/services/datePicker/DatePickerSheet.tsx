import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/atoms/Button';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { BottomSheet } from '@/components/organisms/BottomSheet';

interface DatePickerSheetProps {
  title: string;
  initialDate: string;
  /** Receives null for Clear. */
  onPick: (date: string | null) => void;
  onCancel: () => void;
  renderControl: (date: string, setDate: (date: string) => void) => ReactNode;
}

/** Holds an inline date control, whose value counts only once Done is pressed. */
export function DatePickerSheet({
  title,
  initialDate,
  onPick,
  onCancel,
  renderControl,
}: DatePickerSheetProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const footer = (
    <ButtonRow>
      <Button label="Clear" variant="secondary" size="large" onPress={() => onPick(null)} />
      <Button label="Done" onPress={() => onPick(date)} />
    </ButtonRow>
  );

  return (
    <BottomSheet title={title} onClose={onCancel} footer={footer}>
      {renderControl(date, setDate)}
    </BottomSheet>
  );
}
