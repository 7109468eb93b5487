// Runs `offline-transit` from a checkout, first installing and building what
// the command needs. Only the command itself writes to standard output.
require('./install');
const { bundleCli, bundleWeb } = require('./bundle');

async function run() {
  const [command, ...options] = process.argv.slice(2);
  if (command === 'serve' && !options.includes('--help')) bundleWeb();
  process.argv[1] = await bundleCli();
  // npm moves to the checkout's root, but paths mean what they did when typed.
  process.chdir(process.env.INIT_CWD ?? '.');
  require(process.argv[1]);
}

run().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
