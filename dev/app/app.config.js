const buildAppConfig = require('../../app.config');

const config = buildAppConfig({ root: '../..' });

// The emulators and Metro use plain HTTP, which the production configuration forbids.
module.exports = {
  ...config,
  name: 'Stepwell Dev',
  platforms: [...config.platforms, 'web'],
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: { ...config.android, package: `${config.android.package}.dev` },
  plugins: config.plugins.filter(([name]) => name !== 'expo-build-properties'),
};
