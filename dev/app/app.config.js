const { name, slug, scheme, version, platforms, android } = require('../../app.config');

// The development build is made from the root config, so its icons and native plugins are omitted.
module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: [...platforms, 'web'],
  android: { package: android.package },
  web: { lang: 'ja' },
  plugins: ['expo-router'],
};
