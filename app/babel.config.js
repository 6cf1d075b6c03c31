const isPhoneRelease = (caller) =>
  caller?.isDev === false && ['ios', 'android'].includes(caller.platform);

module.exports = (api) => {
  // The website calls the server that sent it, but a phone has to be told where that is.
  if (api.caller(isPhoneRelease) && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      "A phone release needs the server's https:// address as EXPO_PUBLIC_API_URL. " +
        'Put it in app/.env, then run expo prebuild again.',
    );
  }
  return { presets: ['babel-preset-expo'] };
};
