const { withDangerousMod } = require('expo/config-plugins');

const stop = (problem) => {
  throw new Error(`${problem} See docs/your-village.md.`);
};

/**
 * Xcode and Gradle both bundle a release with `expo export:embed --dev false`. Checking then,
 * rather than at prebuild, sees the settings that end up in the app.
 */
function checkRelease(command, env) {
  if (!/ export:embed .*--dev false/.test(command)) return;
  if (!URL.canParse(env.API_URL) || new URL(env.API_URL).protocol !== 'https:') {
    stop("A release needs API_URL to be your server's https:// address.");
  }
  if (!env.GOOGLE_WEB_CLIENT_ID) stop('A release needs GOOGLE_WEB_CLIENT_ID for sign-in.');
  if (command.includes('--platform ios') && !env.GOOGLE_IOS_CLIENT_ID) {
    stop('An iOS release needs GOOGLE_IOS_CLIENT_ID for sign-in.');
  }
}

/** A config plugin. Its kind of mod runs only while the Android project is being written. */
const withMapsKeyCheck = (config, { mapsKey }) =>
  withDangerousMod(config, [
    'android',
    (androidConfig) => {
      if (!mapsKey) stop('The Android app needs GOOGLE_MAPS_API_KEY to show its maps.');
      return androidConfig;
    },
  ]);

module.exports = { checkRelease, withMapsKeyCheck };
