const { version } = require('../package.json');

module.exports = {
  name: 'Injection Diary',
  slug: 'injection-diary',
  version,
  scheme: 'injectiondiary',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
