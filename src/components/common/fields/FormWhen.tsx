/** A day or time field bound to a form. */
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import WhenField from './WhenField';
import type { WhenFieldProps } from './whenFieldProps';

interface Props<Values extends FieldValues, Output> extends Omit<
  WhenFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export default function FormWhen<Values extends FieldValues, Output>({
  control,
  name,
  ...when
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <WhenField
      {...when}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
