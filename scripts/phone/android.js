const assert = require('node:assert/strict');
const fs = require('node:fs');
const { join, resolve } = require('node:path');
const { APP } = require('../expo');
const { captures, colorsAcross, read, readPng, unescaped } = require('./files');

const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

function checkIcons(res, { ground, ink, isSolid }) {
  const colors = read(res, 'values/colors.xml').toUpperCase();
  assert.deepEqual(captures(colors, /"ICONBACKGROUND">(.*)</g), [ground]);
  // Expo names its PNGs .webp.
  const launcher = readPng(res, 'mipmap-xxxhdpi/ic_launcher_foreground.webp');
  assert.deepEqual(colorsAcross(launcher, 20, 50), [null, ink]);
  const splash = readPng(res, 'drawable-xxxhdpi/splashscreen_logo.png');
  assert.deepEqual(colorsAcross(splash, 31, 50), [ground, ink]);
  const status = readPng(res, 'drawable-xxxhdpi/notification_icon.png');
  assert.deepEqual(colorsAcross(status, 0, 10, 50).map(Boolean), [
    false,
    isSolid,
    true,
  ]);
}

/** Checks a generated Android project against the settings that made it. */
function checkAndroid(project, env, brand) {
  const manifest = read(project, 'app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    captures(manifest, /<uses-permission android:name="[^"]*\.(\w+)"\/>/g),
    PERMISSIONS,
  );
  assert(manifest.includes(env.GOOGLE_MAPS_API_KEY), 'No maps key');
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  const gradle = read(project, 'app/build.gradle');
  assert(gradle.includes(env.APP_ID), 'No id');
  assert.deepEqual(captures(gradle, /versionCode (\d+)/g), [
    env.APP_BUILD_NUMBER,
  ]);

  const res = join(project, 'app/src/main/res');
  const strings = read(res, 'values/strings.xml');
  assert.match(strings, /supportsRTL"[^>]*>false</);
  assert.deepEqual(captures(strings, /"app_name">(.*)</g).map(unescaped), [
    brand.name,
  ]);
  const [, application] = manifest.split('<application');
  assert.deepEqual(captures(application, /android:scheme="(.*?)"/g), [
    brand.scheme,
  ]);
  checkIcons(res, brand);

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

module.exports = { checkAndroid };
