import type { Parts } from '@server/parts';
import { realParts } from '@server/realParts';
import { readSettings } from '@server/settings';
import { startServer, type RunningServer } from '@server/start';
import type { Inbox } from './inbox';
import { localForecastParts } from './localForecastParts';
import { localPurchaseParts } from './localPurchaseParts';

/** The settings that a server needs and that nobody on their own machine cares about. */
export const LOCAL_SETTINGS = {
  MAIL_FROM: 'Letcord <hello@letcord.test>',
  OPERATOR_NAME: 'Letcord (local)',
  OPERATOR_ADDRESS: '1 Baseline Road, Lisbon',
  OPERATOR_EMAIL: 'hello@letcord.test',
  LOG_LEVEL: 'warn',
  REQUESTS_PER_MINUTE: '10000000',
};

/** The real server, with local stand-ins handed in for the outside world. */
export function startLocalServer(
  environment: Record<string, string | undefined>,
  inbox: Inbox,
  parts: Partial<Parts> = {},
): Promise<RunningServer> {
  const settings = readSettings({ ...LOCAL_SETTINGS, ...environment, SMTP_URL: inbox.smtpUrl });
  const real = realParts(settings);
  return startServer(settings, {
    ...real,
    sms: inbox.sms,
    ...localForecastParts(settings, parts.clock ?? real.clock),
    ...localPurchaseParts,
    ...parts,
  });
}
