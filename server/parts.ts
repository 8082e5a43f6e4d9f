import type { Mailer } from './delivery/mail';
import type { SmsSender } from './delivery/sms';

/** The outside world, as an entry point hands it in. An area adds the parts that only it uses. */
export interface Parts {
  clock: () => Date;
  mailer: Mailer;
  sms?: SmsSender;
}
