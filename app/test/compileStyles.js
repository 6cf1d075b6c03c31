// Prints global.css as a release build gives it to a browser and to a phone.
const { readFileSync } = require('node:fs');
const { compile } = require('react-native-css/compiler');
const { projectRoot, transformer, transformerPath } = require('../metro.config');

const options = { platform: 'web', type: 'module', dev: false, minify: true };

require(transformerPath)
  .transform(transformer, projectRoot, 'global.css', readFileSync('global.css'), options)
  .then(({ output }) => {
    const css = output[0].data.css.code.toString();
    console.log(JSON.stringify({ css, sheet: compile(css).stylesheet() }));
  });
