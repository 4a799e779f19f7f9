/** Asserts the iOS project that `expo prebuild` generates. Run with `npm run check:native`. */
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');
const plist = require('@expo/plist').default;

const { prebuildPlatform, resolveLinkedPackages } = require('./prebuild');

const USAGE_TEXT_KEYS = [
  'NFCReaderUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
];
/** An iPhone in Montenegro is set to one of these more often than to cnr. */
const MONTENEGRIN_LOCALES = ['cnr', 'sr', 'sr-Latn', 'bs', 'hr'];

const projectDirectory = prebuildPlatform('ios');
const linkedPackages = resolveLinkedPackages('ios');

function readText(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, 'Tapija', relativePath), 'utf8');
}

function readUsageTexts(locale) {
  const lines = readText(`Supporting/${locale}.lproj/InfoPlist.strings`).matchAll(
    /(\w+) = "(.+)";/g,
  );
  return Object.fromEntries([...lines].map(([, key, text]) => [key, text]));
}

function getPodspecPaths(library) {
  if (!library.pods) return library.platforms.ios.podspecPath;
  return library.pods.map((pod) => path.join(pod.podspecDir, `${pod.podName}.podspec`));
}

const infoPlist = plist.parse(readText('Info.plist'));

describe('iOS NFC', () => {
  it('lists the root, Generic, ECC-eID and ICAO applications', () => {
    assert.deepEqual(
      infoPlist['com.apple.developer.nfc.readersession.iso7816.select-identifiers'],
      [
        'F0496173456363526F6F74',
        'E828BD080FD25047656E65726963',
        'E828BD080FD2504543432D654944',
        'A0000002471001',
      ],
    );
  });

  it('has the TAG entitlement and no other', () => {
    assert.deepEqual(
      { ...plist.parse(readText('Tapija.entitlements')) },
      { 'com.apple.developer.nfc.readersession.formats': ['TAG'] },
    );
  });

  it('requires neither NFC nor a camera', () => {
    assert.deepEqual(infoPlist.UIRequiredDeviceCapabilities, ['arm64']);
  });
});

describe('iOS usage texts', () => {
  it('asks for NFC, the camera and Face ID, and in English by default', () => {
    const texts = Object.entries(infoPlist).filter(
      // expo-dev-launcher adds this key, with a build phase that removes it from a release.
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    assert.deepEqual(Object.fromEntries(texts), readUsageTexts('en'));
    assert.deepEqual(Object.keys(readUsageTexts('en')), USAGE_TEXT_KEYS);
  });

  for (const locale of MONTENEGRIN_LOCALES) {
    it(`translates every text for ${locale}`, () => {
      const texts = readUsageTexts(locale);
      assert.deepEqual(Object.keys(texts), USAGE_TEXT_KEYS);
      for (const key of USAGE_TEXT_KEYS) assert.notEqual(texts[key], infoPlist[key]);
    });
  }
});

describe('iOS files', () => {
  it('opens PDFs', () => {
    const contentTypes = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
    assert.deepEqual(contentTypes, ['com.adobe.pdf']);
  });

  it("receives a copy, never the user's original", () => {
    assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
  });

  it('hides its documents from the Files app, where the app lock does not apply', () => {
    assert.equal(infoPlist.UIFileSharingEnabled, undefined);
  });

  it('excludes the history and settings from backups', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  });

  it('links the local module, which excludes the documents from backups', () => {
    assert.equal(linkedPackages.get('tapija-system').modules[0].class, 'TapijaSystemModule');
  });
});

describe('iOS build', () => {
  it('is named Tapija, dark and portrait', () => {
    assert.equal(infoPlist.CFBundleDisplayName, 'Tapija');
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark');
    for (const name of infoPlist.UISupportedInterfaceOrientations) assert.match(name, /Portrait/);
  });

  it('has an icon and a splash image', () => {
    assert.match(readText('Images.xcassets/AppIcon.appiconset/Contents.json'), /App-Icon.*\.png/);
    assert.match(readText('SplashScreen.storyboard'), /image="SplashScreenLogo"/);
  });

  it('links its own scanner libraries and not those of Android', () => {
    const scannerPackages = [...linkedPackages.keys()].filter((name) =>
      /camera|text-extractor|image/.test(name),
    );
    assert.deepEqual(scannerPackages.sort(), [
      'expo-camera',
      'expo-image-manipulator',
      'expo-text-extractor',
    ]);
  });

  it('links no pod that depends on ML Kit', () => {
    const podspecPaths = [...linkedPackages.values()].flatMap(getPodspecPaths);
    assert.deepEqual(
      podspecPaths.filter((podspecPath) => /MLKit/i.test(fs.readFileSync(podspecPath, 'utf8'))),
      [],
    );
  });
});
