const { cpSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

// Expo reads the page's template only from inside the project.
cpSync(`${__dirname}/../app/public`, `${__dirname}/public`, { recursive: true });

module.exports = withNativewind(getDefaultConfig(__dirname), { disableTypeScriptGeneration: true });
