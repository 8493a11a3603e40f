import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { IconButton } from '@/components/atoms/IconButton';
import { FormTextField } from '@/components/molecules/FormTextField';

export const WRONG_PASSWORD_MESSAGE = 'That isn’t your current password';

interface PasswordFieldProps<TValues extends FieldValues> {
  control: Control<TValues>;
  name: FieldPath<TValues>;
  label: string;
  hint?: string;
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<TValues extends FieldValues>(
  props: PasswordFieldProps<TValues>,
): ReactElement {
  const [isMasked, setIsMasked] = useState(true);
  return (
    <FormTextField
      {...props}
      secureTextEntry={isMasked}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
          label={`${isMasked ? 'Show' : 'Hide'} ${props.label.toLowerCase()}`}
          color="textSecondary"
          onPress={() => setIsMasked(!isMasked)}
        />
      }
    />
  );
}
