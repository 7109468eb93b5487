// Checks what can be checked of the phone builds without the SDKs.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const { join } = require('node:path');
const { getConfig } = require('expo/config');
const { APP, expo, withScratch } = require('./expo');
const { checkAndroid } = require('./phone/android');
const { read } = require('./phone/files');
const { checkIos } = require('./phone/ios');

const RELEASE = {
  APP_PROFILE: 'production',
  APP_ID: 'example.transit.check',
  EXPO_PUBLIC_BACKEND_URL: 'https://transit.example',
  GOOGLE_MAPS_API_KEY: 'maps-key-for-the-check',
  APP_BUILD_NUMBER: '207',
  EAS_PROJECT_ID: '0f8fad5b-d9cb-469f-a165-70867728950e',
  EAS_OWNER: 'example-transit',
  EAS_SLUG: 'rider-app',
};

function checkAddressIsRequired(scratch) {
  const refusal = /https address of your backend/;
  const plain = {
    EXPO_PUBLIC_BACKEND_URL: 'http://transit.example',
  };
  assert.throws(() => expo(['config'], { env: plain }), refusal);

  const asGradleDoes = [
    ...['export:embed', '--platform', 'android', '--dev', 'false'],
    ...['--bundle-output', join(scratch, 'refused.bundle')],
  ];
  const unset = { APP_PROFILE: '', EXPO_PUBLIC_BACKEND_URL: '' };
  assert.throws(() => expo(asGradleDoes, { env: unset }), refusal);
}

function checkBundles(scratch) {
  // Hermes's compiler ships for Linux on x64 only.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  expo([
    ...['export', '--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', scratch, ...(compiles ? [] : ['--no-bytecode'])],
  ]);
  const { fileMetadata } = JSON.parse(read(scratch, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundle = fs.readFileSync(
      join(scratch, fileMetadata[platform].bundle),
    );
    assert(
      bundle.includes(RELEASE.EXPO_PUBLIC_BACKEND_URL),
      `The ${platform} bundle lacks the backend's address`,
    );
    const fonts = fileMetadata[platform].assets.filter(
      ({ ext }) => ext === 'ttf',
    );
    assert.equal(fonts.length, 2, `On ${platform}, only Inter's two may ship`);
    console.log(`  ${platform}: ${(bundle.length / 1e6).toFixed(1)} MB`);
  }
}

function checkEas() {
  const { owner, slug, extra } = getConfig(APP).exp;
  assert.deepEqual(
    [extra.eas.projectId, owner, slug],
    [RELEASE.EAS_PROJECT_ID, RELEASE.EAS_OWNER, RELEASE.EAS_SLUG],
  );
  // Otherwise EAS ignores APP_BUILD_NUMBER, or tries to rewrite the config.
  const eas = read(APP, 'eas.json');
  assert.equal(JSON.parse(eas).cli.appVersionSource, 'local');
  assert.doesNotMatch(eas, /autoIncrement/);
}

function checkNativeProjects(scratch) {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(join(APP, name), join(scratch, name), { recursive: true });
  }
  expo(['prebuild', '--no-install'], { cwd: scratch });
  checkAndroid(join(scratch, 'android'), RELEASE);
  checkIos(join(scratch, 'ios'), RELEASE);
}

async function main() {
  Object.assign(process.env, RELEASE);
  for (const [title, check] of [
    ['A release needs an https address', checkAddressIsRequired],
    ['EAS finds its project', checkEas],
    ['The native projects have the right settings', checkNativeProjects],
    ['The iOS and Android bundles build', checkBundles],
  ]) {
    console.log(title);
    await withScratch(check);
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
