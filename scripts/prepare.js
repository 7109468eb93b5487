// Builds the package for `npm pack` and for an install from a git URL. An
// install inside the checkout skips it: `npm start` builds what it needs.
const { join, relative } = require('node:path');

const command = process.env.npm_command;
const startedIn = process.env.INIT_CWD ?? '.';
const insideCheckout = !relative(join(__dirname, '..'), startedIn).startsWith(
  '..',
);

if (!(['ci', 'install'].includes(command) && insideCheckout)) {
  require('./install');
  const { bundleCli, bundleWeb } = require('./bundle');
  bundleWeb();
  void bundleCli();
}
