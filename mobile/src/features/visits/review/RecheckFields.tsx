import { addToDate } from '@thrum/core/assessment';
import { AWAITING_IMAGING_LABEL } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { DueDateControl } from '@/components/molecules/DueDateControl';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { formatDate } from '@/formatting/dates';
import { useServices } from '@/store/contexts';
import type { RecheckChoice } from './recheckChoice';

const MAX_INTERVAL = { years: 5 };

interface RecheckFieldsProps {
  visitDate: string;
  value: RecheckChoice;
  /** Says where the date comes from. */
  hint?: string;
  onChange: (value: RecheckChoice) => void;
}

export function RecheckFields({
  visitDate,
  value,
  hint,
  onChange,
}: RecheckFieldsProps): ReactElement {
  const { DatePicker } = useServices();
  const picker = useDialogControl();
  const { dueDate, isAwaitingImaging } = value;
  const minimumDate = addToDate(visitDate, { days: 1 });

  return (
    <Section label="Recheck">
      <DueDateControl
        label="Recheck"
        startDate={visitDate}
        value={dueDate}
        onChange={(date) => onChange({ ...value, dueDate: date })}
      />
      <View>
        <ListRow
          size="compact"
          icon="calendar-outline"
          title={dueDate === null ? 'Choose a date' : formatDate(dueDate)}
          value={hint}
          onPress={picker.open}
        />
        <SwitchRow
          label={AWAITING_IMAGING_LABEL}
          subtitle="Stays listed until a test or diagnosis is added"
          value={isAwaitingImaging}
          onChange={(isOn) => onChange({ ...value, isAwaitingImaging: isOn })}
        />
      </View>
      {picker.isOpen && (
        <DatePicker
          title="Recheck date"
          initialDate={dueDate ?? minimumDate}
          minimumDate={minimumDate}
          maximumDate={addToDate(visitDate, MAX_INTERVAL)}
          onPick={(date) => {
            picker.close();
            onChange({ ...value, dueDate: date });
          }}
          onCancel={picker.close}
        />
      )}
    </Section>
  );
}
