const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Keeps the date and time dialogs light in the system's dark mode, and gives them and the text
 * cursor the config's `primaryColor`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    const parent = AndroidConfig.Styles.getAppThemeGroup();
    const styles = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent,
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    AndroidConfig.Styles.getStyleParent(styles, parent).$.parent =
      'Theme.AppCompat.Light.NoActionBar';
    stylesConfig.modResults = styles;
    return stylesConfig;
  });
