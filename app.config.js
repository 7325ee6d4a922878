const path = require('node:path');
const { version } = require('./package.json');
const { checkRelease, withMapsKeyCheck } = require('./phone/config/checks');
const purposes = require('./phone/config/purposes.json');
const { dark, light } = require('./utils/palette');

const { env } = process;

// Google's plugin also prepares the Podfile, so a development build needs it without a client id.
const googleUrlScheme = () =>
  (env.GOOGLE_IOS_CLIENT_ID || 'unset.apps.googleusercontent.com').split('.').reverse().join('.');

// Each `false` removes a permission that the plugin would add and the app does not use.
const permissionPlugins = [
  [
    'expo-calendar',
    {
      calendarPermission: purposes.en.NSCalendarsUsageDescription,
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: false,
      remindersPermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: purposes.en.NSCameraUsageDescription,
      photosPermission: purposes.en.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: purposes.en.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

module.exports = ({ projectRoot }) => {
  checkRelease(process.argv.join(' '), env);

  // Expo wants paths from the project's root, and dev/ is a root of its own.
  const asset = (name) => path.relative(projectRoot, path.join(__dirname, 'assets/images', name));
  const appId = env.APP_ID || 'org.villagecivic.app';
  const buildNumber = env.BUILD_NUMBER || '1';
  const mapsKey = env.GOOGLE_MAPS_API_KEY;

  return {
    name: 'Village Civic',
    slug: 'village-civic',
    scheme: 'villagecivic',
    version,
    icon: asset('icon.png'),
    userInterfaceStyle: 'automatic',
    primaryColor: light.primary,
    updates: { enabled: false },
    experiments: { reactCompiler: true },
    locales: { en: { ios: purposes.en }, fr: { ios: purposes.fr } },
    extra: {
      apiUrl: env.API_URL?.replace(/\/+$/, ''),
      googleWebClientId: env.GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: env.GOOGLE_IOS_CLIENT_ID,
      hasMapsKey: Boolean(mapsKey),
    },
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      appleTeamId: env.APPLE_TEAM_ID,
      usesAppleSignIn: true,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      googleServicesFile: env.GOOGLE_SERVICES_FILE,
      // A transfer to a new phone ignores this, and follows expo-secure-store's rules instead,
      // which leave out the session, AsyncStorage and our files.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        monochromeImage: asset('monochrome-icon.png'),
        backgroundColor: light.primary,
      },
      // WRITE_EXTERNAL_STORAGE stays: up to Android 9 the camera does not open without it.
      blockedPermissions: [
        'android.permission.READ_CALENDAR',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_CALENDAR',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-apple-authentication',
      ...permissionPlugins,
      ['expo-localization', { supportedLocales: Object.keys(purposes) }],
      [
        'expo-notifications',
        { icon: asset('notification-icon.png'), color: light.primary, defaultChannel: 'alerts' },
      ],
      [
        'expo-splash-screen',
        {
          image: asset('splash-light.png'),
          imageWidth: 160,
          backgroundColor: light.background,
          dark: { image: asset('splash-dark.png'), backgroundColor: dark.background },
        },
      ],
      ['react-native-nitro-google-signin', { iosUrlScheme: googleUrlScheme() }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
      [withMapsKeyCheck, { mapsKey }],
    ],
  };
};
