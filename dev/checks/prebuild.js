const fs = require('node:fs');
const path = require('node:path');

const { createTemporaryDirectory, PROJECT_ROOT, runExpoCommand } = require('./expoCli');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Runs `expo prebuild` in a copy of the project, and returns the directory of its output. */
function prebuildPlatform(platform) {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpoCommand('cli', ['prebuild', '--no-install', '--platform', platform], directory);
  return path.join(directory, platform);
}

function readAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoCommand('autolinking', args, PROJECT_ROOT));
}

/** Returns what Gradle or CocoaPods links: Expo modules and React Native libraries, by name. */
function resolveLinkedPackages(platform) {
  // The Podfile resolves Expo modules for "apple", and React Native libraries for "ios".
  const { modules } = readAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = readAutolinking('react-native-config', platform);
  return new Map([
    ...Object.entries(dependencies).filter(([, library]) => library.platforms[platform]),
    ...modules.map((expoModule) => [expoModule.packageName, expoModule]),
  ]);
}

module.exports = { prebuildPlatform, resolveLinkedPackages };
