const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlFile = require('./withAndroidXmlFile');

const RESOURCE_NAME = 'data_extraction_rules';
/** Android applies a rule to its own domain only, so `root` does not cover the others. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` stops cloud backup but not device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const configWithRules = withAndroidXmlFile(config, {
    relativePath: `main/res/xml/${RESOURCE_NAME}.xml`,
    xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
  });

  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
