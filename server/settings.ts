import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/ });
const origin = webAddress.transform((url) => new URL(url).origin);
const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(
    /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
    'must be SHA-256 fingerprints: 32 pairs such as 14:6D:E9',
  );

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_CONNECTIONS: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: origin,
  OTHER_WEB_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXIES: commaList.default([]),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  WEB_ROOT: z.string().default('dist/web'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  OPERATOR_EMAIL: z.email(),
  SMS_GATEWAY_URL: webAddress.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  FORECAST_URL: webAddress.optional(),
  FORECAST_CREDIT: z.string().default(''),
  MAP_TILES_URL: z
    .string()
    .regex(/^https?:\/\//, 'must start with https://')
    .optional(),
  MAP_TILES_CREDIT: z.string().default(''),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: commaList.pipe(z.array(fingerprint)).optional(),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws one message that names every missing or wrong setting, and none of their values. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  // An operator is better served by the validator's exact words than by the ones that users get.
  const { data, error } = settingsSchema.safeParse(given, { error: z.locales.en().localeError });
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in given ? message : 'is not set'}`;
  });
  throw new Error(`Letcord can’t start until these settings are fixed:\n${problems.join('\n')}`);
}
