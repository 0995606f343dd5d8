// Validates the environment variables that a release build requires.
import * as v from 'valibot';

/** The characters that the App Store or Google Play allows in a product id. */
const PRODUCT_ID_LIST = /^[\w.-]+(\s*,\s*[\w.-]+)*\s*,?$/;
const APPLE_TEAM_ID = /^[A-Z0-9]{10}$/;

const SETTING = v.pipe(
  v.string('is not set'),
  v.nonEmpty('is not set'),
  v.check((value) => value === value.trim(), 'has leading or trailing whitespace'),
);
const HTTPS_URL = v.pipe(
  SETTING,
  v.regex(/^https:\/\//i, 'must start with https://'),
  v.url('is not a valid URL'),
);

const SCHEMAS_BY_SETTING = {
  EXPO_PUBLIC_AUDIO_HOST: v.pipe(
    HTTPS_URL,
    v.regex(/^[^?#]*$/, 'must have no query or fragment, because file paths are appended to it'),
  ),
  EXPO_PUBLIC_PREMIUM_PRODUCT_IDS: v.pipe(
    SETTING,
    v.regex(PRODUCT_ID_LIST, 'must be a comma-separated list of product ids'),
  ),
  EXPO_PUBLIC_TERMS_URL: HTTPS_URL,
  EXPO_PUBLIC_PRIVACY_URL: HTTPS_URL,
  APPLE_TEAM_ID: v.pipe(SETTING, v.regex(APPLE_TEAM_ID, 'must be 10 uppercase letters or digits')),
};

/** Returns one message for each missing or invalid variable in `environment`. */
export function findSettingErrors(environment: Record<string, string | undefined>): string[] {
  return Object.entries(SCHEMAS_BY_SETTING).flatMap(([name, schema]) => {
    const result = v.safeParse(schema, environment[name]);
    return result.success ? [] : [`${name} ${result.issues[0].message}.`];
  });
}
