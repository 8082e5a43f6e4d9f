/** A city field bound to a form, which holds only the city's id. */
import type { City } from '@core/api/cities';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import CityField from './CityField';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label?: string;
  initial?: City;
}

export default function FormCity<Values extends FieldValues, Output>({
  control,
  name,
  label,
  initial,
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [city, setCity] = useState(initial);
  return (
    <CityField
      label={label}
      value={city}
      error={fieldState.error?.message}
      onChange={(picked) => {
        setCity(picked);
        field.onChange(picked.id);
      }}
    />
  );
}
