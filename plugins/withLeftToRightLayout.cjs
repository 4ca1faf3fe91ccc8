const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The interface is English, so a phone set to Persian must not mirror it.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
