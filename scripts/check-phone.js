// Checks what can be checked of the phone builds without the SDKs.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const { join, resolve } = require('node:path');
const { APP, expo, withScratch } = require('./expo');

const RELEASE = {
  APP_PROFILE: 'production',
  APP_ID: 'example.transit.check',
  EXPO_PUBLIC_BACKEND_URL: 'https://transit.example',
  GOOGLE_MAPS_API_KEY: 'maps-key-for-the-check',
};

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

// The second is the development client's, and is stripped from releases.
const IOS_PERMISSIONS = ['LocationWhenInUse', 'LocalNetwork'];

const read = (...path) => fs.readFileSync(join(...path), 'utf8');
const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), (match) => match[1]).sort();

function checkAddressIsRequired(scratch) {
  const refusal = /https address of your backend/;
  const plain = {
    ...RELEASE,
    EXPO_PUBLIC_BACKEND_URL: 'http://transit.example',
  };
  assert.throws(() => expo(['config'], { env: plain }), refusal);

  const asGradleDoes = [
    ...['export:embed', '--platform', 'android', '--dev', 'false'],
    ...['--bundle-output', join(scratch, 'refused.bundle')],
  ];
  const unset = { EXPO_PUBLIC_BACKEND_URL: '' };
  assert.throws(() => expo(asGradleDoes, { env: unset }), refusal);
}

function checkBundles(scratch) {
  // Hermes's compiler ships for Linux on x64 only.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  expo(
    [
      ...['export', '--platform', 'ios', '--platform', 'android'],
      ...['--output-dir', scratch, ...(compiles ? [] : ['--no-bytecode'])],
    ],
    { env: RELEASE },
  );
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

function checkAndroid(project) {
  const manifest = read(project, 'app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    captures(manifest, /<uses-permission android:name="[^"]*\.(\w+)"\/>/g),
    ANDROID_PERMISSIONS,
  );
  assert(manifest.includes(RELEASE.GOOGLE_MAPS_API_KEY), 'No maps key');
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert(read(project, 'app/build.gradle').includes(RELEASE.APP_ID), 'No id');

  const res = join(project, 'app/src/main/res');
  assert(
    fs.existsSync(join(res, 'drawable-xxxhdpi/notification_icon.png')),
    'No notification icon',
  );
  assert.match(read(res, 'values/strings.xml'), /supportsRTL"[^>]*>false</);

  const [repos] = captures(
    read(project, 'gradle.properties'),
    /^android\.extraMavenRepos=(.*)$/gm,
  );
  const notifee = resolve(APP, 'android/app', JSON.parse(repos)[0].url);
  assert(
    fs.existsSync(join(notifee, 'app/notifee/core')),
    `Notifee's Maven repository is not at ${notifee}`,
  );
}

function checkIos(project) {
  const plist = read(project, 'OfflineTransit/Info.plist');
  assert.deepEqual(
    captures(plist, /<key>NS(\w+)UsageDescription</g),
    [...IOS_PERMISSIONS].sort(),
  );
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  const xcode = read(project, 'OfflineTransit.xcodeproj/project.pbxproj');
  assert(xcode.includes(RELEASE.APP_ID), 'No bundle identifier');
}

function checkNativeProjects(scratch) {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(join(APP, name), join(scratch, name), { recursive: true });
  }
  expo(['prebuild', '--no-install'], { cwd: scratch, env: RELEASE });
  checkAndroid(join(scratch, 'android'));
  checkIos(join(scratch, 'ios'));
}

async function main() {
  for (const [title, check] of [
    ['A release needs an https address', checkAddressIsRequired],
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
