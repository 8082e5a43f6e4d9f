import type { PurchaseCheck } from './club/membership/purchaseCheck';
import type { ForecastSource } from './courts/forecast/source';
import type { Mailer } from './delivery/mail';
import type { SmsSender } from './delivery/sms';

/** The outside world, as an entry point hands it in. */
export interface Parts {
  clock: () => Date;
  /** Asked at the start of each real minute. */
  isSweepDue: () => boolean;
  mailer: Mailer;
  sms?: SmsSender;
  forecasts?: ForecastSource;
  /** Without one the server accepts no purchase. */
  checkPurchase?: PurchaseCheck;
}
