import assert from 'node:assert/strict';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOST, matches, read, ROOT, run } from './run';

const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BILLING',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const DEV_CLIENT = /^expo-(dev-.+|json-utils|manifests|updates-interface)$/;

function linkedModules(project: string, platform: string): string[] {
  const ask = (question: string): unknown =>
    JSON.parse(run(project, ['expo-modules-autolinking', question, '-p', platform, '--json']));
  const { modules } = ask('resolve') as { modules: { packageName: string }[] };
  const { dependencies } = ask('react-native-config') as { dependencies: object };
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)].sort();
}

export function checkLinkedModules(): void {
  for (const platform of ['ios', 'android']) {
    const shared = linkedModules('dev', platform).filter((name) => !DEV_CLIENT.test(name));
    assert.deepEqual(linkedModules('app', platform), shared);
  }
}

function checkIos(folder: string) {
  const plist = read(folder, 'Fernhour/Info.plist').replace(/\s/g, '');
  assert.match(plist, /UIBackgroundModes<\/key><array><string>audio<\/string><\/array>/);
  assert.match(plist, /CFBundleURLSchemes<\/key><array><string>fernhour</);
  // Expo adds the local network for its launcher, with a step that takes it out of a release.
  assert.deepEqual(matches(plist, /<key>NS(?!LocalNetwork)(\w+)UsageDescription/g), []);
  assert.match(read(folder, 'Fernhour/Fernhour.entitlements'), new RegExp(`applinks:${HOST}`));
}

function checkAndroid(folder: string) {
  // Libraries that Gradle downloads have manifests too, which only a real build can show.
  const manifest = linkedModules('app', 'android')
    .map((name) => join(ROOT, 'node_modules', name, 'android'))
    .concat(join(folder, 'app'))
    .map((module) => join(module, 'src/main/AndroidManifest.xml'))
    .flatMap((path) => (existsSync(path) ? read(path) : []))
    .join('');
  const asked = matches(manifest, /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g);
  const removed = matches(manifest, /\.(\w+)" tools:node="remove"/g);
  assert.deepEqual(
    [...new Set(asked)].filter((name) => !removed.includes(name)).sort(),
    PERMISSIONS,
  );

  const players = matches(manifest, /<service android:name="[\w.]+\.(\w+)"[^>]+"mediaPlayback"/g);
  assert.deepEqual(players, ['MusicService']);
  assert.match(manifest, /expo\.modules\.notifications\.default_notification_icon/);
  assert.match(manifest, /android:scheme="fernhour"/);
  const links = matches(manifest, new RegExp(`host="${HOST}" android:pathPrefix="(.+?)"`, 'g'));
  assert.deepEqual(links, ['/item/', '/recipe/']);
  assert.match(read(folder, 'app/build.gradle'), /^dependencies \{\n.+media3-ui/m);
}

/** Generates the projects from a copy of the app's manifest, since prebuild may rewrite it. */
export function checkNativeProjects(out: string): void {
  const { dependencies } = JSON.parse(read(ROOT, 'app/package.json')) as { dependencies: object };
  mkdirSync(out);
  writeFileSync(join(out, 'package.json'), JSON.stringify({ dependencies }));
  writeFileSync(join(out, 'app.config.js'), "module.exports = require('@fernhour/app/app.config')");
  run(out, ['expo', 'prebuild', '--no-install']);
  checkIos(join(out, 'ios'));
  checkAndroid(join(out, 'android'));
}
