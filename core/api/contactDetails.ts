import { z } from 'zod';
import { tError } from '../language';
import { email } from './accounts';
import { line } from './fields';

/** How to reach a court's manager or an event's organiser. One of the two may be empty. */
export const contact = z.object({ phone: z.string(), email: z.string() });
export type Contact = z.infer<typeof contact>;

export const NO_CONTACT: Contact = { phone: '', email: '' };

/** As typed. The server reads the number with `readContact`. */
export const contactForm = z
  .object({
    phone: line(40),
    email: line(254)
      .toLowerCase()
      .refine(
        (typed) => !typed || email.safeParse(typed).success,
        tError('Check this e-mail address.'),
      ),
  })
  .refine((typed) => typed.phone || typed.email, {
    path: ['phone'],
    ...tError('Give a phone number or an e-mail address.'),
  });
