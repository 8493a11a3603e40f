import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from './ListCard';
import { RadioRow } from './RadioRow';
import { Section } from './Section';

interface RadioListProps<TValue extends string> {
  label: string;
  options: readonly TValue[];
  optionLabels: Record<TValue, string>;
  value: TValue;
  onChange: (value: TValue) => unknown;
}

export function RadioList<TValue extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: RadioListProps<TValue>): ReactElement {
  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label}>
        <ListCard>
          {options.map((option) => (
            <RadioRow
              key={option}
              size="compact"
              title={optionLabels[option]}
              isSelected={option === value}
              onPress={() => onChange(option)}
            />
          ))}
        </ListCard>
      </View>
    </Section>
  );
}
