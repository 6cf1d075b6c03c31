const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');

/** Importing global.css in a test gives components their real styles. It exports `css` and `sheet`. */
module.exports = {
  // The result depends on the classes in every source file.
  getCacheKey: () => randomUUID(),
  process(_source, _path, { config }) {
    const script = require.resolve('./compileStyles');
    const compiled = execFileSync(process.execPath, [script], { cwd: config.rootDir });
    return {
      code: `module.exports = ${compiled};
        require('react-native-css/native').StyleCollection.inject(module.exports.sheet);`,
    };
  },
};
