/** Asserts the Android project that `expo prebuild` generates. Run with `npm run check:native`. */
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');
const { XML } = require('expo/config-plugins');

const { prebuildPlatform, resolveLinkedPackages } = require('./prebuild');

const RELEASE_PERMISSIONS = [
  'CAMERA',
  // expo-screen-capture registers a callback at start, which throws without it on Android 14.
  'DETECT_SCREEN_CAPTURE',
  'NFC',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];
/** Declared by ML Kit's Maven dependencies, whose manifests exist only in a Gradle build. */
const MAVEN_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];

const projectDirectory = prebuildPlatform('android');
const linkedPackages = resolveLinkedPackages('android');

function readText(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readAppXml(relativePath) {
  return XML.parseXMLAsync(readText(`app/src/${relativePath}`));
}

async function readAppManifest(sourceSet = 'main') {
  return (await readAppXml(`${sourceSet}/AndroidManifest.xml`)).manifest;
}

function getNames(elements = []) {
  return elements.map((element) => element.$['android:name']);
}

/** Every manifest of every linked library, but those that only debug builds and tests merge. */
function readLibraryManifests() {
  const sourceDirectories = [...linkedPackages.values()]
    .flatMap((library) => library.projects ?? library.platforms.android)
    .map((project) => path.join(project.sourceDir, 'src'));
  const manifestPaths = sourceDirectories
    .flatMap((directory) => ['main', 'release'].map((name) => path.join(directory, name)))
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) =>
      fs
        .readdirSync(directory)
        .filter((fileName) => /^AndroidManifest.*\.xml$/.test(fileName))
        .map((fileName) => path.join(directory, fileName)),
    );
  return Promise.all(
    manifestPaths.map(async (filePath) => (await XML.readXMLAsync({ path: filePath })).manifest),
  );
}

/** Applies `tools:node="remove"` as the manifest merger does; a later manifest has priority. */
async function mergePermissions(buildType) {
  const manifests = [
    ...(await readLibraryManifests()),
    await readAppManifest(),
    await readAppManifest(buildType),
  ];
  const permissions = new Set(MAVEN_PERMISSIONS);
  for (const { $: attributes } of manifests.flatMap((item) => item['uses-permission'] ?? [])) {
    const name = attributes['android:name'].replace('android.permission.', '');
    if (attributes['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

async function readMainActivity() {
  return (await readAppManifest()).application[0].activity[0];
}

describe('Android permissions and hardware', () => {
  it('gives a release build only the permissions that the app uses', async () => {
    assert.deepEqual(await mergePermissions('release'), RELEASE_PERMISSIONS);
  });

  it('keeps INTERNET in a debug build, for Metro', async () => {
    assert.ok((await mergePermissions('debug')).includes('INTERNET'));
  });

  it('declares NFC and the camera', async () => {
    assert.deepEqual(getNames((await readAppManifest())['uses-feature']), [
      'android.hardware.nfc',
      'android.hardware.camera',
      'android.hardware.camera.autofocus',
    ]);
  });

  it('requires no hardware, in the app or in a library', async () => {
    const requiredFeatures = [await readAppManifest(), ...(await readLibraryManifests())]
      .flatMap((manifest) => manifest['uses-feature'] ?? [])
      .filter((feature) => feature.$['android:required'] !== 'false');
    assert.deepEqual(getNames(requiredFeatures), []);
  });
});

describe('Android backup', () => {
  it('is off, and names the extraction rules', async () => {
    const attributes = (await readAppManifest()).application[0].$;
    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    it(`excludes every storage domain from ${section}`, async () => {
      const rules = await readAppXml('main/res/xml/data_extraction_rules.xml');
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
      assert.deepEqual(rules['data-extraction-rules'][section], [
        { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
      ]);
    });
  }
});

describe('Android activity', () => {
  it('opens and receives PDFs', async () => {
    const pdfFilters = (await readMainActivity())['intent-filter']
      .filter((filter) => filter.data?.[0].$['android:mimeType'] === 'application/pdf')
      .map((filter) => [
        ...getNames(filter.action),
        ...getNames(filter.category),
        ...filter.data.flatMap((data) => data.$['android:scheme'] ?? []),
      ]);
    assert.deepEqual(pdfFilters, [
      ['android.intent.action.VIEW', 'android.intent.category.DEFAULT', 'content'],
      ['android.intent.action.SEND', 'android.intent.category.DEFAULT'],
      ['android.intent.action.SEND_MULTIPLE', 'android.intent.category.DEFAULT'],
    ]);
  });

  it('leaves a SEND intent intact, which the config plugin of expo-sharing would rewrite', () => {
    assert.doesNotMatch(readText('app/src/main/res/values/strings.xml'), /share_into_scheme/);
  });

  it('has one instance, so an incoming file cannot start one outside the app lock', async () => {
    assert.equal((await readMainActivity()).$['android:launchMode'], 'singleTask');
  });

  it('is named Tapija, dark and portrait', async () => {
    const strings = readText('app/src/main/res/values/strings.xml');
    assert.match(strings, /"app_name">Tapija</);
    assert.match(strings, /"expo_system_ui_user_interface_style"[^>]*>dark</);
    assert.equal((await readMainActivity()).$['android:screenOrientation'], 'portrait');
  });

  it('has an adaptive icon with a monochrome layer, and a splash, on the accent', () => {
    const colors = readText('app/src/main/res/values/colors.xml');
    assert.match(readText('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
    assert.match(colors, /"iconBackground">#FFE66C</);
    assert.match(colors, /"splashscreen_background">#FFE66C</);
  });
});

describe('Android build', () => {
  it('picks one copy of the C++ runtime, which the PDF view also ships', () => {
    assert.match(readText('gradle.properties'), /pickFirsts=\*\*\/libc\+\+_shared\.so$/m);
  });

  it('has the minimum API level that the text recogniser needs', () => {
    assert.match(readText('gradle.properties'), /^android\.minSdkVersion=26$/m);
  });

  it("bundles ML Kit's model, which a release could not download", () => {
    const { sourceDir } = linkedPackages.get('react-native-vision-camera-ocr-plus').platforms
      .android;
    const gradleScript = fs.readFileSync(path.join(sourceDir, 'build.gradle'), 'utf8');
    assert.match(gradleScript, /implementation "com\.google\.mlkit:text-recognition:/);
  });

  it('links its own scanner libraries and not those of iOS', () => {
    const scannerPackages = [...linkedPackages.keys()].filter((name) =>
      /camera|text-extractor|image/.test(name),
    );
    assert.deepEqual(scannerPackages.sort(), [
      'react-native-nitro-image',
      'react-native-vision-camera',
      'react-native-vision-camera-ocr-plus',
      'react-native-vision-camera-worklets',
    ]);
  });

  it('links the local module with its activity listeners', () => {
    const [project] = linkedPackages.get('tapija-system').projects;
    assert.equal(project.modules[0].classifier, 'me.tapija.system.TapijaSystemModule');
    assert.deepEqual(project.packages, ['me.tapija.system.TapijaSystemPackage']);
  });
});
