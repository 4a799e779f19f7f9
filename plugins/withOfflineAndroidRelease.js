const withAndroidXmlFile = require('./withAndroidXmlFile');

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'];

/**
 * Removes the network permissions from release builds, whichever library declares them.
 * `android.blockedPermissions` would remove them from debug builds too, which need Metro.
 */
module.exports = function withOfflineAndroidRelease(config) {
  const manifest = {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    })),
  };
  return withAndroidXmlFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    xml: { manifest },
  });
};
