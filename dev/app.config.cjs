const app = require('@fernhour/app/app.config');

module.exports = {
  ...app,
  // The launcher's link scheme comes from the slug, and must not also open an installed release.
  slug: `${app.slug}-dev`,
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
};
