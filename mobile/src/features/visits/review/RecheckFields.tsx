import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { formatDate } from '@/formatting/dates';
import { useServices } from '@/store/contexts';
import { getDueDate, type RecheckChoice } from './recheckChoice';

const MONTH_OPTIONS = ['0', '1', '3', '6', '12'] as const;
const MONTH_LABELS = { 0: 'None', 1: '1 mo', 3: '3 mo', 6: '6 mo', 12: '12 mo' };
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
  const minimumDate = getDueDate(visitDate, { days: 1 });
  const getOptionDate = (months: string): string | null =>
    months === '0' ? null : getDueDate(visitDate, { months: Number(months) });

  return (
    <Section label="Recheck">
      <SegmentedControl
        label="Recheck"
        options={MONTH_OPTIONS}
        optionLabels={MONTH_LABELS}
        value={MONTH_OPTIONS.find((months) => getOptionDate(months) === dueDate) ?? null}
        onChange={(months) => onChange({ ...value, dueDate: getOptionDate(months) })}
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
          label="Awaiting imaging"
          subtitle="Stays listed until a test result is added"
          value={isAwaitingImaging}
          onChange={(isOn) => onChange({ ...value, isAwaitingImaging: isOn })}
        />
      </View>
      {picker.isOpen && (
        <DatePicker
          title="Recheck date"
          initialDate={dueDate ?? minimumDate}
          minimumDate={minimumDate}
          maximumDate={getDueDate(visitDate, MAX_INTERVAL)}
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
