import { cachedByPlace } from './courts/forecast/cachedByPlace';
import { openMeteo } from './courts/forecast/openMeteo';
import { smtpMailer } from './delivery/mail';
import { gatewaySms } from './delivery/sms';
import type { Parts } from './parts';
import type { Settings } from './settings';

/** The outside parts that the settings name. */
export function realParts(settings: Settings): Parts {
  return {
    clock: () => new Date(),
    isSweepDue: () => true,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_GATEWAY_URL
      ? gatewaySms(settings.SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN)
      : undefined,
    forecasts: settings.FORECAST_URL ? cachedByPlace(openMeteo(settings.FORECAST_URL)) : undefined,
  };
}
