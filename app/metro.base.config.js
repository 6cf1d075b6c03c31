const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // An export writes these settings into the code, and Metro's cache would keep the old ones.
  config.cacheVersion += [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join(
    '',
  );
  // On the website a module runs when it is first used, which shortens the first load.
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
  });
  // The CommonJS build of react-native-css runs all of react-native-web at launch; its ES build does not.
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      platform === 'web' && name.startsWith('react-native-css/components/')
        ? { ...context, isESMImport: true }
        : context,
      name,
      platform,
    );
  return withNativewind(config, { disableTypeScriptGeneration: true });
};
