const assert = require('node:assert/strict');
const fs = require('node:fs');
const { join, resolve } = require('node:path');
const { APP } = require('../expo');
const { captures, read } = require('./files');

const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];

/** Checks a generated Android project against the settings that made it. */
function checkAndroid(project, env) {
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

module.exports = { checkAndroid };
