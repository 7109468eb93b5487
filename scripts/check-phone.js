// Checks what can be checked of the phone builds without the SDKs.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const { join } = require('node:path');
const { Resvg } = require('@resvg/resvg-js');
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

/** `ink` is the middle of the icon, whose mark may be one solid shape. */
const OWN_BRAND = {
  name: 'Offline Transit',
  scheme: 'offlinetransit',
  ground: '#53C46C',
  ink: '#06230E',
  isSolid: false,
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

/** Generates both projects, and checks them for the brand that `env` gives. */
function checkNativeProjects(scratch, env = {}, brand = OWN_BRAND) {
  for (const name of ['app.config.ts', 'package.json']) {
    fs.cpSync(join(APP, name), join(scratch, name));
  }
  fs.symlinkSync(join(APP, 'plugins'), join(scratch, 'plugins'), 'junction');
  expo(['prebuild', '--no-install'], { cwd: scratch, env });
  checkAndroid(join(scratch, 'android'), RELEASE, brand);
  checkIos(join(scratch, 'ios'), RELEASE, brand);
}

function checkBrandedProjects(scratch) {
  // A white disc on nothing, which belongs on the brand's colour.
  const logo = new Resvg(
    '<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512"><circle cx="256" cy="256" r="256" fill="#FFF"/></svg>',
  );
  fs.writeFileSync(join(scratch, 'logo.png'), logo.render().asPng());
  const env = {
    APP_NAME: "Tram & Bus d'Été",
    APP_SCHEME: 'trambus',
    APP_COLOR: '002060',
    APP_ICON: 'logo.png',
  };
  checkNativeProjects(scratch, env, {
    name: env.APP_NAME,
    scheme: env.APP_SCHEME,
    ground: '#002060',
    ink: '#FFFFFF',
    isSolid: true,
  });
}

async function main() {
  Object.assign(process.env, RELEASE);
  for (const [title, check] of [
    ['A release needs an https address', checkAddressIsRequired],
    ['EAS finds its project', checkEas],
    ['The native projects have the right settings', checkNativeProjects],
    ["They take an agency's brand", checkBrandedProjects],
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
