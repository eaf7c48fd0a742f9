const { expo } = require('../mobile/app.json');

const APPLICATION_ID = `${expo.android.package}.dev`;

/** The app's own configuration, installable beside it and with a browser preview. */
module.exports = {
  ...expo,
  name: `${expo.name} Dev`,
  slug: `${expo.slug}-dev`,
  // The Korean name and Google's redirect scheme belong to the production app.
  locales: {},
  scheme: 'yukgak',
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...expo.android, package: APPLICATION_ID },
  web: { name: expo.name, favicon: expo.icon },
};
