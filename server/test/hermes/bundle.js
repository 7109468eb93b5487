// Prints replay.ts as one script, each module through the app's Babel config.
const { join } = require('node:path');
const { transformFileAsync } = require('@babel/core');
const { build } = require('esbuild');

const APP = join(__dirname, '../../../app');

/** All that the queries use of the phone's Hermes which this older one lacks. */
const SHIM = `Object.defineProperty(Array.prototype, 'at', {
  value: function (index) { return this[index < 0 ? this.length + index : index]; },
});`;

const babel = {
  name: 'babel',
  setup: (bundler) =>
    bundler.onLoad({ filter: /\.[cm]?[jt]s$/ }, async ({ path }) => {
      const { code } = await transformFileAsync(path, {
        cwd: APP,
        envName: 'production',
        // With no engine named, the preset also lowers the syntax that came
        // after Hermes 0.12, such as classes.
        caller: { name: 'metro', platform: 'android', supportsStaticESM: true },
      });
      return { contents: code };
    }),
};

build({
  entryPoints: [join(__dirname, 'replay.ts')],
  bundle: true,
  conditions: ['react-native'],
  banner: { js: SHIM },
  plugins: [babel],
}).catch(() => process.exit(1));
