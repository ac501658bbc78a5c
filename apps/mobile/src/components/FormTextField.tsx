import type { ComponentProps } from 'react';
import {
  Controller,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import TextField from './TextField';

interface Props<Values extends FieldValues, Output> extends ComponentProps<
  typeof TextField
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
