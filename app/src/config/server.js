/** Set when the app is bundled; see docs/phone-builds.md. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:4000').replace(
  /\/$/,
  '',
);
