/** What a build is told through the environment or `.env`. */
import { z } from 'zod';

/** The web app's address for its server: wherever the page came from. */
const SAME_ORIGIN = 'same-origin';

const SERVER_RULE = 'must be the server’s address, such as https://letcord.example';
const NUMBER_RULE = 'must be a whole number from 1';

const serverAddress = (protocol: RegExp): z.ZodType<string> =>
  z.url({ protocol, error: SERVER_RULE }).transform((url) => new URL(url).origin);

const debugSettings = z.object({
  LETCORD_API_URL: serverAddress(/^https?$/).optional(),
  LETCORD_BUILD_NUMBER: z.coerce
    .number(NUMBER_RULE)
    .int(NUMBER_RULE)
    .min(1, NUMBER_RULE)
    .default(1),
  LETCORD_ANDROID_MAPS_KEY: z.string().optional(),
  LETCORD_BUGSNAG_KEY: z.string().optional(),
});

// Both systems refuse a release build's plain http.
const releaseSettings = debugSettings.extend({ LETCORD_API_URL: serverAddress(/^https$/) });

export type BuildSettings = z.output<typeof debugSettings>;

/**
 * Xcode and Gradle read the configuration again in every build, and don't say what kind it is.
 * So a build counts as a release unless Expo's command marked it as one for development.
 */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const given = Object.entries(environment).filter(([, value]) => value && value !== SAME_ORIGIN);
  const findsOwnServer =
    environment.NODE_ENV === 'development' || environment.LETCORD_API_URL === SAME_ORIGIN;
  const schema = findsOwnServer ? debugSettings : releaseSettings;
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join()} ${message}`);
  throw new Error(`Letcord can’t be built until these are set in .env:\n${problems.join('\n')}`);
}
