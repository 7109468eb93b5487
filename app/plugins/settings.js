// The phone app's build-time settings, which docs/phone-app.md lists.
const { z } = require('zod');

/** Google Play's highest version code. */
const LAST_BUILD = 2_100_000_000;

const matching = (pattern, wanted) => z.string().regex(pattern, wanted);

const SETTINGS = z.object({
  APP_ID: z.string().default('org.offlinetransit.app'),
  APP_NAME: matching(
    /^.{1,30}$/u,
    'one line of at most 30 characters',
  ).optional(),
  APP_SCHEME: matching(
    /^(?!https?$)[a-z][a-z\d.+-]*$/,
    'a word of your own in small letters, with no ://',
  ).optional(),
  // These two are checked as they are drawn.
  APP_COLOR: z.string().optional(),
  APP_ICON: z.string().optional(),
  APP_BUILD_NUMBER: z
    .string()
    .refine(
      (text) => /^[1-9]\d*$/.test(text) && Number(text) <= LAST_BUILD,
      `a whole number from 1 to ${LAST_BUILD}`,
    )
    .default('1'),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  EAS_PROJECT_ID: z.guid("the project's UUID").optional(),
  EAS_OWNER: matching(/^[\w.-]+$/, "an account's name, with no @").optional(),
  EAS_SLUG: matching(/^[\w-]+$/, 'letters, digits, - and _').default(
    'offline-transit',
  ),
});

/** An empty variable counts as unset. Throws, naming each that is wrong. */
function readSettings(env) {
  const given = Object.fromEntries(
    Object.keys(SETTINGS.shape).map((key) => [
      key,
      env[key]?.trim() || undefined,
    ]),
  );
  const { data, error } = SETTINGS.safeParse(given);
  if (data?.APP_NAME && !data.APP_SCHEME) {
    throw new Error(
      "Set APP_SCHEME beside APP_NAME, or your links may open another agency's app.",
    );
  }
  if (data) return data;
  const faults = error.issues.map(
    ({ path: [key], message }) =>
      `${key} must be ${message}, not "${given[key]}".`,
  );
  throw new Error(faults.join('\n'));
}

module.exports = { readSettings };
