const assert = require('node:assert/strict');
const fs = require('node:fs');
const { dirname, join } = require('node:path');
const { captures, colorsAcross, read, readPng, unescaped } = require('./files');

// The first is the development client's, and is stripped from releases. The
// last is never asked, but the App Store refuses expo-location without it.
const USAGE_TEXTS = ['LocalNetwork', 'LocationWhenInUse', 'Motion'];

const DECLARED_APIS = [
  'DiskSpace',
  'FileTimestamp',
  'SystemBootTime',
  'UserDefaults',
];

const valuesOf = (plist, key) =>
  captures(plist, new RegExp(`<key>${key}</key>\\s*<string>(.*)<`, 'g'));

/** Expo's scene delegate opens the window, and hands links to the app's. */
function checkScene(plist, appDelegate) {
  const [name] = valuesOf(plist, 'UISceneDelegateClassName');
  const expo = dirname(require.resolve('expo/package.json'));
  const scene = read(expo, 'ios/AppDelegates/ExpoAppSceneDelegate.swift');
  assert(scene.includes(`@objc(${name})`), 'No scene delegate');
  assert.match(
    appDelegate,
    /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
  );
  assert.doesNotMatch(appDelegate, /UIWindow\(|startReactNative/);
  // Links to a closed app, and to a running one.
  assert.match(scene, /connectionOptions\.urlContexts/);
  assert.match(scene, /openURLContexts/);
  assert.match(appDelegate, /super\.application\(app, open: url/);
}

function checkIcons(assets, { ground, ink }) {
  const icon = readPng(assets, 'AppIcon.appiconset/App-Icon-1024x1024@1x.png');
  assert(!icon.alpha, 'The App Store refuses an icon with an alpha channel');
  const splash = readPng(assets, 'SplashScreenLogo.imageset/image@3x.png');
  for (const picture of [icon, splash]) {
    assert.deepEqual(colorsAcross(picture, 5, 50), [ground, ink]);
  }
}

/** Checks a generated Xcode project against the settings that made it. */
function checkIos(project, env, brand) {
  const xcodeproj = fs
    .readdirSync(project)
    .find((name) => name.endsWith('.xcodeproj'));
  const target = join(project, xcodeproj.replace('.xcodeproj', ''));
  const plist = read(target, 'Info.plist');
  assert.deepEqual(
    captures(plist, /<key>NS(\w+)UsageDescription</g),
    USAGE_TEXTS,
  );
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, 'A stock usage text');
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.deepEqual(valuesOf(plist, 'CFBundleVersion'), [env.APP_BUILD_NUMBER]);
  checkScene(plist, read(target, 'AppDelegate.swift'));

  const xcode = read(project, xcodeproj, 'project.pbxproj');
  assert(xcode.includes(env.APP_ID), 'No bundle identifier');
  assert.match(xcode, /PrivacyInfo\.xcprivacy in Resources/);
  assert.deepEqual(
    captures(read(target, 'PrivacyInfo.xcprivacy'), /APICategory(\w+)/g),
    DECLARED_APIS,
  );
  assert.deepEqual(valuesOf(plist, 'CFBundleDisplayName').map(unescaped), [
    brand.name,
  ]);
  const schemes = captures(plist, /CFBundleURLSchemes<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(
    captures(schemes.join(), /<string>(.*)</g),
    [env.APP_ID, brand.scheme].sort(),
  );
  checkIcons(join(target, 'Images.xcassets'), brand);
}

module.exports = { checkIos };
