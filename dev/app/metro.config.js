const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The dev server listens on `PORT`, and Expo passes only `EXPO_PUBLIC_` variables to the app.
process.env.EXPO_PUBLIC_DEV_SERVER_PORT = process.env.PORT || '3000';

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
};
