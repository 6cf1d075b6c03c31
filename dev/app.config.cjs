const app = require('@fernhour/app/app.config');

module.exports = {
  ...app,
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
};
