const APP_ID = process.env.APP_ID || 'com.example.profilechat';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const IOS_PUSH = process.env.IOS_PUSH || 'on';
const LARGEST_VERSION_CODE = 2_100_000_000;

if (!/^[1-9]\d*$/.test(BUILD_NUMBER) || Number(BUILD_NUMBER) > LARGEST_VERSION_CODE) {
  throw new Error(
    `BUILD_NUMBER must be a whole number from 1 to ${LARGEST_VERSION_CODE}, not "${BUILD_NUMBER}".`,
  );
}
if (!['on', 'off'].includes(IOS_PUSH)) {
  throw new Error(`IOS_PUSH must be on or off, not "${IOS_PUSH}".`);
}

module.exports = {
  name: 'Profile Chat',
  slug: 'profile-chat',
  scheme: 'profilechat',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    // An iPad app must rotate and resize, and the layer that blocks captures keeps its first size.
    supportsTablet: false,
    infoPlist: {
      // Unsent messages are kept there.
      RCTAsyncStorageExcludeFromBackup: true,
      // Plain HTTP reaches only a server on the local network, such as the demo.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#2563EB',
    },
    allowBackup: false,
    // Libraries ask for these; the system photo picker, capture blocking and push need none of them.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  locales: {
    ko: {
      ios: {
        CFBundleDisplayName: '프로필챗',
        NSPhotoLibraryUsageDescription: '프로필, 게시글, 채팅에 올릴 사진을 골라요.',
        NSCameraUsageDescription: '프로필, 게시글, 채팅에 올릴 사진을 찍어요.',
      },
      android: { app_name: '프로필챗' },
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    // The first in the list has the last word.
    ...(IOS_PUSH === 'off' ? ['./plugins/withoutPush'] : []),
    './plugins/withSourceMap',
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo.png',
        imageWidth: 112,
        backgroundColor: '#F0F4F9',
        dark: { backgroundColor: '#0B1220' },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your profile, posts and chats.',
        cameraPermission: 'Take photos for your profile, posts and chats.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        defaultChannel: 'messages',
        color: '#2563EB',
      },
    ],
    // Android 12 copies an app to a new phone despite `allowBackup`. These rules leave out its
    // files, its databases and the secure store.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
  ],
};
