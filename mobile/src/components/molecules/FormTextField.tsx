import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type BoundProps = 'ref' | 'value' | 'onChangeText' | 'error';

interface FormTextFieldProps<TInput extends FieldValues, TOutput> extends Omit<
  TextFieldProps,
  BoundProps
> {
  control: Control<TInput, unknown, TOutput>;
  /** The path of a string field. */
  name: FieldPath<TInput>;
}

export function FormTextField<TInput extends FieldValues, TOutput>({
  control,
  name,
  onBlur,
  ...textFieldProps
}: FormTextFieldProps<TInput, TOutput>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={(event) => {
            field.onBlur();
            onBlur?.(event);
          }}
        />
      )}
    />
  );
}
