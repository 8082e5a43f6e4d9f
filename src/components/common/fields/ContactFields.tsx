/** The phone and e-mail of a form that has a `contactForm` under the name `contact`. */
import type { Contact } from '@core/api/contactDetails';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { get, useFormState, type Control, type Path } from 'react-hook-form';
import Column from '../Column';
import FieldMessage from './FieldMessage';
import FormText from './FormText';

interface Props<Values extends { contact: Contact }, Output> {
  control: Control<Values, unknown, Output>;
}

export default function ContactFields<Values extends { contact: Contact }, Output>({
  control,
}: Props<Values, Output>): ReactNode {
  const { errors } = useFormState({ control });
  return (
    <>
      <Column>
        <FormText
          control={control}
          name={'contact.phone' as Path<Values>}
          label={t('Phone')}
          inputMode="tel"
          autoComplete="tel"
        />
        {/* The server's refusal of a number is set on the contact as a whole. */}
        <FieldMessage error={get(errors, 'contact.message')} />
      </Column>
      <FormText
        control={control}
        name={'contact.email' as Path<Values>}
        label={t('E-mail')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
    </>
  );
}
