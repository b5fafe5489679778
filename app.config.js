/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'つたえ手帳',
  slug: 'tsutae',
  scheme: 'tsutae',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  plugins: ['expo-router'],
};
