const APP_ID = process.env.APP_ID ?? 'com.example.profilechat';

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
    supportsTablet: true,
    infoPlist: {
      // Plain HTTP reaches only a server on the local network, such as the demo.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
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
    ['expo-notifications', { defaultChannel: 'messages', color: '#2563EB' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};
