const resolve = require('react-native-worklets/jest/resolver');

const REACT_NATIVE = require.resolve('react-native');
const UNSTYLED =
  /node_modules.(react-native(-css)?|@react-native|jest-expo|@testing-library)([\\/]|$)/;

/** As in Metro, the app and its libraries get React Native's components with `className` added. */
module.exports = (request, options) => {
  const path = resolve(request, options);
  return path === REACT_NATIVE && !UNSTYLED.test(options.basedir)
    ? resolve('react-native-css/components', options)
    : path;
};
