const {existsSync} = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/Hullkeep/GoogleService-Info.plist',
};

// Firebase's build steps fail without its configuration file. A null entry
// turns off autolinking for that platform.
const unlinkedPlatforms = {};
for (const [platform, configPath] of Object.entries(FIREBASE_CONFIG_PATHS)) {
  if (!existsSync(path.join(__dirname, configPath))) {
    unlinkedPlatforms[platform] = null;
  }
}

module.exports = {
  dependencies: {
    '@react-native-firebase/app': {platforms: unlinkedPlatforms},
    '@react-native-firebase/crashlytics': {platforms: unlinkedPlatforms},
  },
};
