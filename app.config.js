// `brand` and `primary` of src/constants/theme.ts.
const BRAND_COLOR = '#22364F';
const PRIMARY_COLOR = '#1F7A5A';

const APPLICATION_ID = 'jp.tsutae.app';

const cameraPermission = 'お薬のQRコードの読み取りと、食事の写真の撮影にカメラを使います。';
const photosPermission = '食事の写真や、お薬のQRコードの写真を選ぶために使います。';
const calendarPermission =
  '通院の予定をカレンダーに追加し、変更や取り消しを反映するために使います。';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'つたえ手帳',
  slug: 'tsutae',
  scheme: 'tsutae',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    userInterfaceStyle: 'light',
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ja',
      CFBundleLocalizations: ['ja'],
      // A development build reaches Metro and the dev server over HTTP on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The project template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-calendar', { calendarPermission, remindersPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: PRIMARY_COLOR }],
    // Its backup rules also keep the diary out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['./plugins/withAsyncStorageLimit', { megabytes: 512 }],
    './plugins/withAndroidLightTheme',
  ],
};
